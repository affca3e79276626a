export type BackupFiles = object;
