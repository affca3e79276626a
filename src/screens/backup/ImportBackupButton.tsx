import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useTranslation } from '@/i18n/TranslationContext';

import { useBackupPicker } from './useBackupPicker';

export function ImportBackupButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      size="small"
      isFlexible
      label={t('welcome.restoreBackup')}
      testID="backup-import-button"
      {...useBackupPicker()}
    />
  );
}
