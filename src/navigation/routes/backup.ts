export type BackupRoutes = {
  Backup: undefined;
  /** `file` is the temporary copy that the picker made. The screen deletes it. */
  ImportBackup: { file: { uri: string; name: string; byteCount: number } };
};
