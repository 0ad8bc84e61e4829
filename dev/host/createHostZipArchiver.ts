import type { ZipArchiver } from '@/services/zipArchiver'

export function createHostZipArchiver(): ZipArchiver {
  return { getUncompressedSize: async () => 0 }
}
