import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useAppState } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { countDaysBetween, toIsoDate } from '@/models/dates';

/** Says "created", never "saved": the share sheet does not report what became of the file. */
export function BackupStatus(): ReactNode {
  const { t, formatDateTime, formatDayOffset } = useTranslation();
  const today = useToday();
  const hasMares = useAppState((state) => state.mares.length > 0);
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);

  if (!hasMares || lastBackupAt === undefined) {
    const status = hasMares ? 'none' : 'empty';
    return (
      <EmptyState
        figure="mareAndFoal"
        icon="cellphone-arrow-down"
        title={t(`backup.status.${status}Title`)}
        message={t(`backup.status.${status}Message`)}
      />
    );
  }

  const day = formatDayOffset(countDaysBetween(today, toIsoDate(lastBackupAt)));
  return (
    <EmptyState
      figure="mareAndFoal"
      icon="shield-check-outline"
      title={t('backup.status.createdTitle', { day })}
      message={t('backup.status.createdMessage', { time: formatDateTime(lastBackupAt) })}
    />
  );
}
