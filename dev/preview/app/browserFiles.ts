import type { FileSystem } from '@/services/fileSystem'
import type { DocumentPicker, IncomingFile } from '@/services/userInterface'

const CHUNK_BYTE_COUNT = 4 * 1024 * 1024

const filesByUri = new Map<string, File>()

/** Gives `file` a URI that `copyDocument` accepts. */
export function registerFile(file: File): IncomingFile {
  const uri = `browser-file:${filesByUri.size}`
  filesByUri.set(uri, file)
  return { name: file.name, sizeBytes: file.size, uri }
}

/** Resolves to an empty list when the user cancels. */
export function chooseFiles(allowsMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: allowsMultiple,
  })
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])])
    input.click()
  })
}

export function createDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  return {
    pickDocuments: async (kind) => (await chooseFiles(kind === 'audio')).map(registerFile),
    async copyDocument({ uri }, destinationPath) {
      const file = filesByUri.get(uri)
      if (!file) return fileSystem.copyFile(uri, destinationPath)

      await fileSystem.writeText(destinationPath, '')
      for (let offset = 0; offset < file.size; offset += CHUNK_BYTE_COUNT) {
        const chunk = await file.slice(offset, offset + CHUNK_BYTE_COUNT).arrayBuffer()
        await fileSystem.appendBytes(destinationPath, new Uint8Array(chunk))
      }
    },
  }
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1)
}

export async function downloadFile(fileSystem: FileSystem, path: string): Promise<void> {
  const sizeBytes = await fileSystem.getFileSize(path)
  const chunks: Blob[] = []
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTE_COUNT) {
    const bytes = await fileSystem.readBytes(path, offset, CHUNK_BYTE_COUNT)
    chunks.push(new Blob([bytes as Uint8Array<ArrayBuffer>]))
  }
  const href = URL.createObjectURL(new Blob(chunks))
  Object.assign(document.createElement('a'), { href, download: getFileName(path) }).click()
  URL.revokeObjectURL(href)
}
