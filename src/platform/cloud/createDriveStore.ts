import { createDriveAuthorization } from '@tonewell/cloud-support'
import { Linking } from 'react-native'
import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage'
import { findDriveRefusal, listDriveFiles, type DriveRequest } from '@/features/sync/cloud/driveApi'
import type { CloudStore } from '@/services/cloudStore'
import type { FileSystem } from '@/services/fileSystem'
import { ServiceError } from '@/services/serviceError'
import { throwIfAborted } from '@/services/task'
import { rethrowAsServiceError } from '@/services/translateNativeError'
import { downloadBytes, uploadBytes } from './transferBytes'

const API_URL = 'https://www.googleapis.com/drive/v3'
const STORAGE_PAGE_URL = 'https://one.google.com/storage'
const REQUEST_TIMEOUT_MS = 30_000

function createDriveRequest(accessToken: string): DriveRequest {
  return async (pathAndQuery) => {
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
    try {
      const headers = { Authorization: `Bearer ${accessToken}` }
      const response = await fetch(API_URL + pathAndQuery, { headers, signal: controller.signal })
      return { status: response.status, text: await response.text() }
    } catch (error) {
      throw new ServiceError('offline', `Google Drive is unreachable: ${String(error)}`)
    } finally {
      clearTimeout(timer)
    }
  }
}

function ignoreMissingFile(error: unknown): null {
  if (error instanceof CloudStorageError && error.code === CloudStorageErrorCode.FILE_NOT_FOUND) {
    return null
  }
  throw error
}

/** Keeps objects in the app-data area of the user's Google Drive, which only this app can read. */
export function createDriveStore(fileSystem: FileSystem): CloudStore {
  const authorization = createDriveAuthorization()
  const requestAccess = (): Promise<void> =>
    authorization.requestConsent().catch(rethrowAsServiceError)

  async function runAuthorized<Result>(
    work: (storage: CloudStorage, request: DriveRequest) => Promise<Result>,
    { signal, uploadSizeBytes }: { signal?: AbortSignal; uploadSizeBytes?: number } = {}
  ): Promise<Result> {
    throwIfAborted(signal)
    // Play services caches the token, and renews it when it expires.
    const accessToken = await authorization.getAccessToken().catch(rethrowAsServiceError)
    if (!accessToken) throw new ServiceError('cloud-signed-out', 'Drive access needs consent')
    const request = createDriveRequest(accessToken)
    const storage = new CloudStorage(CloudStorageProvider.GoogleDrive, {
      accessToken,
      scope: CloudStorageScope.AppData,
      timeout: REQUEST_TIMEOUT_MS,
    })
    try {
      return await work(storage, request)
    } catch (error) {
      const refusal = await findDriveRefusal(request, uploadSizeBytes)
      if (refusal === 'over-quota') throw new ServiceError('cloud-full', String(error))
      // The retry then gets a new token, or learns that the consent was withdrawn.
      if (refusal === 'invalid-token') await authorization.clearAccessToken(accessToken)
      return rethrowAsServiceError(error)
    }
  }

  return {
    providerName: 'Google Drive',
    requestAccess,
    openAccount: (purpose) =>
      purpose === 'sign-in' ? requestAccess() : Linking.openURL(STORAGE_PAGE_URL),
    listObjects: () => runAuthorized((_storage, request) => listDriveFiles(request)),
    putObject: (name, bytes, signal) =>
      runAuthorized((storage) => uploadBytes(storage, fileSystem, name, bytes), {
        signal,
        uploadSizeBytes: bytes.length,
      }),
    getObject: (name, signal, buffer) =>
      runAuthorized(
        async (storage) => {
          const bytes = await downloadBytes(storage, fileSystem, name, buffer).catch(
            ignoreMissingFile
          )
          // An upload creates an empty file first.
          return bytes?.length ? bytes : null
        },
        { signal }
      ),
    async deleteObject(name) {
      await runAuthorized((storage) => storage.unlink(`/${name}`).catch(ignoreMissingFile))
    },
  }
}
