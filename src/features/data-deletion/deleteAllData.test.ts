import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it, vi } from 'vitest'
import { overrideMethods } from '@dev/fakes/overrideMethods'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp, relaunchTestApp } from '@dev/testing/createTestApp'
import {
  addStoredRecording,
  createSyncingPhone,
  createTestPhone,
  describeLibrary,
  isChunkName,
  joinNewPhone,
  listCloudNames,
  syncPhones,
  turnSyncOn,
} from '@dev/testing/syncedPhones'
import { addEveryKindOfItem } from '@dev/testing/testLibrary'
import { addTestRecording, importTestRecording } from '@dev/testing/testRecordings'
import { queryNumber } from '@/database/rows'
import { exportArchive } from '@/features/archive/exportArchive'
import { acquireEnhancedAudio } from '@/features/enhancement/enhancedAudio'
import { findActiveKey } from '@/features/sync/cloud/syncKeys'
import { ServiceError } from '@/services/serviceError'
import { deleteAllData } from './deleteAllData'

const RESET_MARKER = expect.stringMatching(/^tw1\.\w{16}\.x\./)

/** Names each file of the app that is not the database, or holds a word of the test library. */
function listTraces({ fileSystem }: HeadlessApp) {
  return [fileSystem.dataDirectory, fileSystem.cacheDirectory]
    .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .filter(({ parentPath, name }) => {
      const content = readFileSync(join(parentPath, name), 'latin1')
      return (
        !name.startsWith('tonewell.sqlite') ||
        /sourdough|anzibar|armalade|bedtime|kitchen/i.test(content)
      )
    })
    .map(({ name }) => name)
}

async function fillLibrary(app: HeadlessApp) {
  await addEveryKindOfItem(app)
  const id = await addTestRecording(app)
  await app.searchIndexer.waitUntilIdle()
  return id
}

describe('on this phone', () => {
  it('leaves the library of a fresh install, with Natural as the default', async () => {
    const app = await createTestApp()
    const freshLibrary = await describeLibrary(app)
    await fillLibrary(app)

    await deleteAllData(app)

    expect(await describeLibrary(app)).toEqual(freshLibrary)
    expect(freshLibrary.profiles).toMatchObject([{ name: 'Natural', is_default: 1 }])
  })

  it('leaves no audio, text or search index in any file', async () => {
    const app = await createTestApp()
    const id = await fillLibrary(app)
    await exportArchive(app)
    const playerLease = await acquireEnhancedAudio(app, id)
    expect(listTraces(app)).toContain('tonewell.sqlite-wal')

    await deleteAllData(app)

    expect(listTraces(app)).toEqual([])
    playerLease.release()
  })

  it('keeps the purchase and resets the settings', async () => {
    const app = await createTestApp()
    await fillLibrary(app)
    await app.settings.updateSettings({ quality: 'lossless' })

    await deleteAllData(app)

    expect(await queryNumber(app.database, 'SELECT is_pro FROM entitlement')).toBe(1)
    expect(app.settings.state.getState().quality).toBe('standard')
  })

  it('stops a running render, and renders new recordings afterwards', async () => {
    const app = await createTestApp({ controls: { audioProcessor: 'stalled' } })
    await importTestRecording(app)
    await vi.waitUntil(() => app.jobQueue.progress.getState().render?.fraction, 10_000)

    await deleteAllData(app)
    expect(listTraces(app)).toEqual([])

    app.controls.setState({ audioProcessor: 'real' })
    await addTestRecording(app)
    expect(await queryNumber(app.database, "SELECT enhance_state = 'ready' FROM recordings")).toBe(
      1
    )
  })

  it('finishes at the next launch after an interruption, and keeps newer recordings', async () => {
    let isInterrupting = false
    const app = await createTestApp({
      overrideServices: ({ fileSystem }) => ({
        fileSystem: overrideMethods(fileSystem, {
          deletePath: (path) =>
            isInterrupting && path.includes('originals/')
              ? Promise.reject(new ServiceError('failed', 'Injected'))
              : fileSystem.deletePath(path),
        }),
      }),
    })
    await fillLibrary(app)
    await app.fileCollector.stop()
    isInterrupting = true
    await expect(deleteAllData(app)).rejects.toThrow('Injected')
    await addStoredRecording(app, { title: 'Newer' })

    const relaunchedApp = await relaunchTestApp(app)

    expect((await describeLibrary(relaunchedApp)).recordings).toMatchObject([{ title: 'Newer' }])
    expect(listTraces(relaunchedApp)).toHaveLength(1)
  })
})

describe('the cloud copy', () => {
  async function createPhoneWithCloudCopy() {
    const phone = await createSyncingPhone()
    await addStoredRecording(phone)
    await phone.syncEngine.syncNow()
    return phone
  }

  it('is replaced by a reset marker, and its key is deleted', async () => {
    const phone = await createPhoneWithCloudCopy()
    const { keyId } = (await findActiveKey(phone.database))!

    await deleteAllData(phone)
    await phone.syncEngine.syncNow()

    expect(listCloudNames(phone)).toEqual([RESET_MARKER])
    expect(await phone.keyStore.readKey(keyId)).toBeNull()
  })

  it('is deleted after a relaunch, when the phone was offline', async () => {
    const phone = await createPhoneWithCloudCopy()
    phone.controls.setState({ network: 'offline' })
    await deleteAllData(phone)
    await phone.stop()
    expect(listCloudNames(phone).filter(isChunkName)).toHaveLength(1)

    const { rootDirectory, cloudDirectory } = phone
    await (await createTestPhone({ rootDirectory, cloudDirectory })).syncEngine.syncNow()

    expect(listCloudNames(phone)).toEqual([RESET_MARKER])
  })

  it('is deleted when the account is full', async () => {
    const phone = await createPhoneWithCloudCopy()
    phone.controls.setState({ cloud: 'full' })

    await deleteAllData(phone)
    await phone.syncEngine.syncNow()

    expect(listCloudNames(phone)).toEqual([])
  })

  it('is not uploaded again by a second phone, which keeps its recordings', async () => {
    const first = await createPhoneWithCloudCopy()
    const second = await joinNewPhone(first)

    await deleteAllData(first)
    await syncPhones([first, second])

    expect(listCloudNames(first)).toEqual([RESET_MARKER])
    expect(second.settings.state.getState().isSyncEnabled).toBe(false)
    expect(second.syncEngine.status.getState().problem).toBe('reset')
    expect((await describeLibrary(second)).recordings).toHaveLength(1)
  })

  it('starts afresh, without a code, when sync is turned on again', async () => {
    const phone = await createPhoneWithCloudCopy()
    await deleteAllData(phone)
    await addStoredRecording(phone, { title: 'Newer' })

    await turnSyncOn(phone)

    const { recordings } = await describeLibrary(await joinNewPhone(phone))
    expect(recordings).toMatchObject([{ title: 'Newer' }])
  })
})
