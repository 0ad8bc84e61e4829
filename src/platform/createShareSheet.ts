import Share from 'react-native-share'
import type { ShareSheet } from '@/services/userInterface'

function buildFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`
}

export function createShareSheet(): ShareSheet {
  return {
    async shareFiles(files) {
      const [firstFile, ...otherFiles] = files
      // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
      const content =
        firstFile && otherFiles.length === 0
          ? { url: buildFileUrl(firstFile.path), type: firstFile.mimeType }
          : { urls: files.map((file) => buildFileUrl(file.path)) }
      await Share.open({ ...content, failOnCancel: false, useInternalStorage: true })
    },
  }
}
