import { Platform } from 'react-native'
import type { CloudStore } from '@/services/cloudStore'
import { createDriveStore } from './cloud/createDriveStore'
import { createICloudStore } from './cloud/createICloudStore'
import { createFileSystem } from './createFileSystem'

export function createCloudStore(): CloudStore {
  const createStore = Platform.OS === 'ios' ? createICloudStore : createDriveStore
  return createStore(createFileSystem())
}
