import { copyFile } from 'node:fs/promises'
import { statSync } from 'node:fs'
import { basename } from 'node:path'
import type { PresentationServices } from '@dev/fakes/createFakeServices'
import type {
  Alerts,
  ConfirmationRequest,
  IncomingFile,
  SharedFile,
} from '@/services/userInterface'
import { rethrowAsServiceError } from '@/services/translateNativeError'

export function describeHostFile(path: string): IncomingFile {
  return { name: basename(path), sizeBytes: statSync(path).size, uri: path }
}

/** Stands in for the system's dialogs: gives preset answers, and records what it was shown. */
export class ScriptedUser {
  confirmsAlerts = true
  pickedPaths: string[] = []
  readonly confirmationRequests: ConfirmationRequest[] = []
  readonly sharedFiles: SharedFile[] = []
  readonly copiedTexts: string[] = []
  private readonly foregroundListeners = new Set<(isInForeground: boolean) => void>()

  readonly services: PresentationServices & { alerts: Alerts } = {
    alerts: {
      requestConfirmation: async (request) => {
        this.confirmationRequests.push(request)
        return this.confirmsAlerts
      },
    },
    appLifecycle: {
      subscribeToForeground: (listener) => {
        this.foregroundListeners.add(listener)
        return () => this.foregroundListeners.delete(listener)
      },
    },
    clipboard: { copyText: (text) => this.copiedTexts.push(text) },
    documentPicker: {
      pickDocuments: async () => this.pickedPaths.map(describeHostFile),
      copyDocument: (file, destinationPath) =>
        copyFile(file.uri, destinationPath).catch(rethrowAsServiceError),
    },
    links: {
      getInitialLink: async () => null,
      subscribeToLinks: () => () => undefined,
      openAppSettings: async () => undefined,
    },
    locale: { getLanguageTags: () => ['en-US'], uses24HourClock: () => false },
    shareSheet: { shareFiles: async (files) => void this.sharedFiles.push(...files) },
    splash: { hideSplash: async () => undefined },
  }

  setForeground(isInForeground: boolean): void {
    this.foregroundListeners.forEach((listener) => listener(isInForeground))
  }
}
