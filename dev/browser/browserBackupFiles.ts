import type { BackupFiles } from '@/services/backupFiles';

export const browserBackupFiles: BackupFiles = {};
