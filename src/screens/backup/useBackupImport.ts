import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  deleteTemporaryFile,
  importBackup,
  type ImportPreview,
  previewImport,
} from '@/actions/backup';
import { useToast } from '@/components/Toast';
import { useAppContext } from '@/hooks/useAppContext';
import { getTranslator } from '@/i18n/translator';
import type { BackupProgress } from '@/models/backup';
import type { PickedFile } from '@/services/backupFiles';

import { useBackupJob } from './useBackupJob';

interface BackupImport {
  /** Present once the file has passed every check. */
  readonly preview: ImportPreview | undefined;
  readonly progress: BackupProgress | undefined;
  readonly errorMessage: string | undefined;
  readonly confirmImport: (preview: ImportPreview) => Promise<void>;
}

/** Checks `file` on mount and deletes it on unmount. */
export function useBackupImport(file: PickedFile): BackupImport {
  const context = useAppContext();
  const navigation = useNavigation();
  const showToast = useToast();
  const { progress, errorMessage, runJob } = useBackupJob();
  const [preview, setPreview] = useState<ImportPreview>();

  const checkFile = useEffectEvent(() =>
    runJob({
      action: async (options) => setPreview(await previewImport(context, file, options)),
      firstStage: 'openingFile',
      failureKey: 'backup.import.openFailed',
    }),
  );

  useEffect(() => {
    void checkFile();
    return () => void deleteTemporaryFile(context, file.uri);
  }, [context, file.uri]);

  function confirmImport({ backup }: ImportPreview): Promise<void> {
    return runJob({
      async action(options) {
        await importBackup(context, backup, options);
        navigation.reset({ index: 0, routes: [{ name: 'Tabs', params: { screen: 'Today' } }] });
        // The import has switched the app to the backup's language.
        const { t } = getTranslator(backup.data.settings.language);
        showToast({ message: t('backup.import.done') });
      },
      firstStage: 'restoringPhotos',
      failureKey: 'backup.import.failed',
    });
  }

  return { preview, progress, errorMessage, confirmImport };
}
