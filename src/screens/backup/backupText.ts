import type { Translate } from '@/i18n/translator';
import type { BackupOmissions } from '@/models/backup';
import type { Mare } from '@/models/mare';

const MAX_LISTED_NAME_COUNT = 6;

/** Returns an empty string when the backup is complete. */
export function formatOmissions(t: Translate, omissions: BackupOmissions): string {
  const { missingPhotoCount, unreadableRecordCount } = omissions;
  const sentences = [
    unreadableRecordCount > 0 && t('backup.omissions.records', { count: unreadableRecordCount }),
    missingPhotoCount > 0 && t('backup.omissions.photos', { count: missingPhotoCount }),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function formatMareNames(t: Translate, mares: readonly Mare[]): string {
  const names = mares
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map((mare) => mare.name)
    .join(', ');
  const remainingCount = mares.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0 ? t('backup.import.moreMares', { names, remainingCount }) : names;
}
