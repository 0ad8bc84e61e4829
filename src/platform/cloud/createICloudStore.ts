import { createUbiquityContainer, type TransferState } from '@tonewell/cloud-support'
import { Linking } from 'react-native'
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage'
import type { CloudStore } from '@/services/cloudStore'
import type { FileSystem } from '@/services/fileSystem'
import { ServiceError } from '@/services/serviceError'
import { throwIfAborted } from '@/services/task'
import { rethrowAsServiceError } from '@/services/translateNativeError'
import { downloadBytes, uploadBytes } from './transferBytes'

const POLL_INTERVAL_MS = 300
const MAX_POLL_COUNT = 1000

/** The system transfers files in its own time, and reports only their state. */
async function waitForTransfer(
  readState: () => Promise<TransferState>,
  signal: AbortSignal | undefined
): Promise<Exclude<TransferState, 'pending'>> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    throwIfAborted(signal)
    const state = await readState()
    if (state !== 'pending') return state
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
  }
  throw new ServiceError('failed', `The transfer exceeded ${MAX_POLL_COUNT * POLL_INTERVAL_MS} ms`)
}

/** Keeps objects at the root of the app's iCloud container, which the Files app does not show. */
export function createICloudStore(fileSystem: FileSystem): CloudStore {
  const container = createUbiquityContainer()
  const storage = new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.AppData,
  })

  async function runSignedIn<Result>(work: () => Promise<Result>): Promise<Result> {
    if (await storage.isCloudAvailable()) return work().catch(rethrowAsServiceError)
    throw new ServiceError('cloud-signed-out', 'ubiquityIdentityToken is nil')
  }

  return {
    providerName: 'iCloud',
    requestAccess: async () => undefined,
    // iOS has no public link to the iCloud settings.
    openAccount: () => Linking.openSettings(),
    listObjects: () => runSignedIn(() => container.listUploadedFiles()),
    putObject: (name, bytes, signal) =>
      runSignedIn(async () => {
        await uploadBytes(storage, fileSystem, name, bytes)
        const state = await waitForTransfer(() => container.getUploadState(name), signal).catch(
          async (error: unknown) => {
            // The system would still upload the file later, even after Delete all data.
            await container.deleteFile(name)
            throw error
          }
        )
        if (state === 'finished') return container.evictFile(name)
        await container.deleteFile(name)
        const code = state === 'overquota' ? 'cloud-full' : 'failed'
        throw new ServiceError(code, `The upload of name (${name}) ended in state (${state})`)
      }),
    getObject: (name, signal, buffer) =>
      runSignedIn(async () => {
        const state = await waitForTransfer(() => container.requestDownload(name), signal)
        if (state === 'missing') return null
        const bytes = await downloadBytes(storage, fileSystem, name, buffer)
        await container.evictFile(name)
        return bytes
      }),
    deleteObject: (name) => runSignedIn(() => container.deleteFile(name)),
  }
}
