import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/form/ChipGroup';
import { Field } from '@/components/form/Field';
import { useTranslation } from '@/i18n/TranslationContext';
import { NOTIFICATION_OFFSETS, type NotificationOffset } from '@/models/checkEvents';

interface OffsetChipsProps {
  readonly offsets: readonly NotificationOffset[];
  readonly hint: string;
  readonly onToggle: (offset: NotificationOffset) => void;
}

export function OffsetChips({ offsets, hint, onToggle }: OffsetChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('notifications.offsets.label')} hint={hint}>
      <ChipGroup
        role="checkbox"
        label={t('notifications.offsets.label')}
        options={NOTIFICATION_OFFSETS}
        getLabel={(count) => t('common.dayCount', { count })}
        selectedOptions={offsets}
        onPress={onToggle}
      />
    </Field>
  );
}
