/** Every `path` is relative to the app's document directory, whose location changes on iOS. */
export interface FileStore {
  readonly getUri: (path: string) => string;
  /** Copies the file at `sourceUri` to `path`, creating parent directories. */
  readonly importFile: (sourceUri: string, path: string) => Promise<void>;
  readonly readBytes: (path: string) => Promise<Uint8Array<ArrayBuffer>>;
  /** Creates or replaces the file at `path`, creating parent directories. Not atomic. */
  readonly writeBytes: (path: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Returns the size in bytes, or 0 when the file is missing. */
  readonly getFileSize: (path: string) => Promise<number>;
  /** Deletes the directory with its contents. Does nothing when it is missing. */
  readonly deleteDirectory: (path: string) => Promise<void>;
  /** Does nothing when the file is missing. */
  readonly deleteFile: (path: string) => Promise<void>;
  /** Writes a temporary file for the share sheet and returns its URI. */
  readonly writeExport: (fileName: string, content: string) => Promise<string>;
  /** Moves the file at `sourceUri` to a temporary file named `fileName` and returns its URI. */
  readonly moveToExports: (sourceUri: string, fileName: string) => Promise<string>;
  /** Deletes all temporary export files. A receiving app may read one until the next launch. */
  readonly deleteExports: () => Promise<void>;
}
