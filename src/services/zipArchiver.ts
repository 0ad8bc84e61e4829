export interface ZipArchiver {
  getUncompressedSize(archivePath: string): Promise<number>
}
