import { join } from 'node:path'
import { addStoredRecording } from '@dev/host/storedLibrary'
import { readRecoveryCode } from '@/features/sync/cloud/syncKeys'
import { setSyncEnabled } from '@/features/sync/syncActions'
import type { AppDriver } from '../support/AppDriver'
import { startHeadlessApp } from '../support/hostModules'

/** Uploads one recording from another phone to the app's cloud, and returns the recovery code. */
export async function uploadFromOtherPhone(app: AppDriver, title: string) {
  const phone = await startHeadlessApp({
    rootDirectory: join(app.rootDirectory, 'other-phone'),
    cloudDirectory: join(app.rootDirectory, 'cloud'),
  })
  try {
    await addStoredRecording(phone, { title })
    await setSyncEnabled(phone, true)
    await phone.syncEngine.syncNow()
    return (await readRecoveryCode(phone))!
  } finally {
    await phone.stop()
  }
}
