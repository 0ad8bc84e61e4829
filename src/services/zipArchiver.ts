import type { TaskOptions } from './task'

export interface ZipEntry {
  /** As the archive states it, so it can point anywhere. */
  path: string
  sizeBytes: number
}

/** Reads and writes ZIP files from disk to disk. Paths are absolute. */
export interface ZipArchiver {
  /** Stores the content of `directory`, without compression. */
  createArchive(directory: string, archivePath: string, options?: TaskOptions): Promise<void>
  /** Rejects when the file is not a ZIP archive. */
  listEntries(archivePath: string): Promise<ZipEntry[]>
  /** Creates no symbolic link. */
  extractArchive(archivePath: string, directory: string, options?: TaskOptions): Promise<void>
}
