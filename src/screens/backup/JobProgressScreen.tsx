import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { ProgressRing } from '@/components/ProgressRing';
import { Screen } from '@/components/Screen';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';
import { useTranslation } from '@/i18n/TranslationContext';
import type { BackupProgress } from '@/models/backup';

interface JobProgressScreenProps extends ScreenHeaderProps {
  readonly progress: BackupProgress;
  readonly onCancel: () => void;
}

/** Cancel is not in the footer, where the second tap of a double tap would land on it. */
export function JobProgressScreen({
  progress: { stage, percent },
  onCancel,
  ...headerProps
}: JobProgressScreenProps): ReactNode {
  const { t } = useTranslation();
  const stageLabel = t(`backup.progress.${stage}`);

  return (
    <Screen {...headerProps}>
      <Column gap="xl" align="center" justify="center" style={styles.content}>
        <Column
          accessible
          role="progressbar"
          aria-label={stageLabel}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <ProgressRing size={168} strokeWidth={12} fraction={percent / 100} color="primary">
            <AppText variant="title">{t('backup.progress.percent', { percent })}</AppText>
          </ProgressRing>
        </Column>
        <Column gap="sm">
          <AppText variant="heading" isCentered aria-live="polite">
            {stageLabel}
          </AppText>
          <AppText color="textMuted" isCentered>
            {t('backup.progress.hint')}
          </AppText>
        </Column>
        <Button
          variant="text"
          label={t('common.cancel')}
          isDisabled={stage === 'finishing'}
          onPress={onCancel}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
