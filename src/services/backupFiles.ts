/** A temporary copy of the file that the user picked. */
export interface PickedFile {
  readonly uri: string;
  readonly name: string;
  readonly byteCount: number;
}

export interface ArchiveWriter {
  readonly writeBytes: (bytes: Uint8Array) => void;
  /** Returns the URI of the written file. */
  readonly close: () => string;
}

export interface BackupFiles {
  /** Whether the system's cloud backup of the app takes the photos as well as the records. */
  readonly hasPhotosInCloudBackup: boolean;
  /** Returns the SHA-256 of `bytes`, computed natively. */
  readonly computeDigest: (bytes: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>;
  /** Creates a temporary file for the share sheet. `FileStore.deleteExports` deletes it. */
  readonly createArchive: (fileName: string) => ArchiveWriter;
  /** Resolves with `undefined` when the user cancels. */
  readonly pickFile: () => Promise<PickedFile | undefined>;
  /** Reads `byteCount` bytes from `offset`. The range must lie inside the file. */
  readonly readRange: (
    uri: string,
    offset: number,
    byteCount: number,
  ) => Promise<Uint8Array<ArrayBuffer>>;
  /** Deletes a created archive or a picked copy. Does nothing when the file is missing. */
  readonly deleteFile: (uri: string) => Promise<void>;
  /**
   * Copies the file to a directory that the user picks, and resolves with `false` when the user
   * cancels. Absent on systems whose share sheet can save a file.
   */
  readonly saveToDirectory?: (uri: string) => Promise<boolean>;
}
