import {
  type BackupAction,
  createBackup,
  deleteTemporaryFile,
  saveBackup,
  shareBackup,
} from '@/actions/backup';
import { useToast } from '@/components/Toast';
import { useAppContext } from '@/hooks/useAppContext';
import { useConfirm } from '@/hooks/useConfirm';
import { useTranslation } from '@/i18n/TranslationContext';
import type { BackupOmissions } from '@/models/backup';

import { formatOmissions } from './backupText';

export type ExportDestination = 'shareSheet' | 'directory';

/** Returns a function that builds the export action. An incomplete backup needs confirmation. */
export function useExportAction(): (destination: ExportDestination) => BackupAction {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const context = useAppContext();
  const showToast = useToast();

  async function confirmOmissions(omissions: BackupOmissions): Promise<boolean> {
    const message = formatOmissions(t, omissions);
    if (message === '') return true;
    return requestConfirmation({
      title: t('backup.omissions.title'),
      message,
      confirmLabel: t('backup.export.continueIncomplete'),
    });
  }

  return (destination) => async (options) => {
    const backup = await createBackup(context, options);
    options.onProgress?.({ stage: 'finishing', percent: 100 });
    if (!(await confirmOmissions(backup.omissions))) {
      await deleteTemporaryFile(context, backup.uri);
    } else if (destination === 'shareSheet') {
      await shareBackup(context, backup);
    } else if (await saveBackup(context, backup)) {
      showToast({ message: t('backup.export.saved') });
    }
  };
}
