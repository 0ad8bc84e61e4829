import { copyFile, moveFile } from '@dr.pogodin/react-native-fs'
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker'
import { Platform } from 'react-native'
import { rethrowAsServiceError } from '@/services/translateNativeError'
import type { DocumentPicker } from '@/services/userInterface'

const FILE_SCHEME = 'file://'

export function createDocumentPicker(): DocumentPicker {
  // iOS hands over a temporary copy of each picked file. Moving it leaves no audio behind.
  const temporaryCopyUris = new Set<string>()

  return {
    async pickDocuments(kind) {
      try {
        const files = await pick({
          mode: 'import',
          // The content decides the format, so a file with a wrong or missing extension is offered too.
          type: types.allFiles,
          allowMultiSelection: kind === 'audio',
        })
        if (Platform.OS === 'ios') files.forEach((file) => temporaryCopyUris.add(file.uri))
        return files.map((file) => ({ name: file.name ?? '', sizeBytes: file.size, uri: file.uri }))
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return []
        throw error
      }
    },
    async copyDocument({ uri }, destinationPath) {
      // react-native-fs reads an Android content URI as it is, but does not decode a file URI.
      const source = uri.startsWith(FILE_SCHEME)
        ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
        : uri
      const transferFile = temporaryCopyUris.delete(uri) ? moveFile : copyFile
      await transferFile(source, destinationPath).catch(rethrowAsServiceError)
    },
  }
}
