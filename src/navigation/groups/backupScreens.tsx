import { BackupScreen } from '@/screens/backup/BackupScreen';
import { ImportBackupScreen } from '@/screens/backup/ImportBackupScreen';

import { Stack } from '../Stack';

export const backupScreens = (
  <>
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="ImportBackup" component={ImportBackupScreen} />
  </>
);
