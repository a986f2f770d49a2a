/**
 * Files in the app's data directory, which is excluded from system backups. Every path is
 * relative to that directory, because its absolute location changes between iOS updates.
 */
export interface FileStore {
  /** Returns the `file://` URI of `path`. */
  getUri(path: string): string;
  /** Creates missing parent directories too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of files and directories; empty when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  hasFile(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  readText(path: string): Promise<string>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Truncates before it writes, so it is not atomic. The parent directory must exist. */
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file when it does not exist. The parent directory must exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Atomic. `destinationPath` must not exist, and its parent directory must. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
}
