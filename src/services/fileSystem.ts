export interface DirectoryEntry {
  name: string
  isDirectory: boolean
  sizeBytes: number
}

/** Paths are absolute. Calls reject with a `ServiceError`, such as `disk-full` or `file-not-found`. */
export interface FileSystem {
  /** Holds the originals. The system never purges it. */
  readonly dataDirectory: string
  /** On the same volume as `dataDirectory`. The system may purge it, and does not back it up. */
  readonly cacheDirectory: string

  hasFile(path: string): Promise<boolean>
  getFileSize(path: string): Promise<number>
  getFreeSpaceBytes(): Promise<number>
  /** Returns an empty list for a missing directory. */
  listDirectory(path: string): Promise<DirectoryEntry[]>
  /** Creates missing parents, and accepts an existing directory. */
  createDirectory(path: string): Promise<void>
  /** Deletes a file or a whole directory, and accepts a missing path. */
  deletePath(path: string): Promise<void>
  copyFile(sourcePath: string, destinationPath: string): Promise<void>
  /** Renames atomically, and replaces an existing destination. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>
  /** Returns once the file's content is on the storage medium. */
  flushFile(path: string): Promise<void>
  /** Returns the SHA-256 digest as lower-case hexadecimal. */
  hashFile(path: string): Promise<string>
  readText(path: string): Promise<string>
  writeText(path: string, text: string): Promise<void>
  /** Returns fewer than `byteCount` bytes only at the end of the file. May return a view of `buffer`. */
  readBytes(
    path: string,
    offsetBytes: number,
    byteCount: number,
    buffer?: ArrayBuffer
  ): Promise<Uint8Array>
  /** Creates the file when it is missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>
}
