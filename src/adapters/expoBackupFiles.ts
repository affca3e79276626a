import type { BackupFiles } from '@/services/backupFiles';

export const expoBackupFiles: BackupFiles = {};
