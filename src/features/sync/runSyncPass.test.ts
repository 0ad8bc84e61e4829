import { readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { overrideMethods } from '@dev/fakes/overrideMethods'
import {
  addStoredRecording,
  createSyncingPhone,
  createTestPhone,
  describeLibrary,
  isChunkName,
  joinNewPhone,
  listCloudNames,
  readSyncState,
  syncPhones,
  type TestPhone,
} from '@dev/testing/syncedPhones'
import { addEveryKindOfItem } from '@dev/testing/testLibrary'
import { addTestRecording, purgeRecording } from '@dev/testing/testRecordings'
import { ensureRenderQueued } from '@/features/enhancement/renderRequests'
import { findRecording, readRecording } from '@/features/recordings/recording'
import { renameRecording } from '@/features/recordings/updateRecording'
import { ServiceError } from '@/services/serviceError'
import { CHUNK_SIZE_BYTES } from './cloud/vault'

const THREE_CHUNKS = 2 * CHUNK_SIZE_BYTES + 100

function listChunkCalls(phone: TestPhone, method: string) {
  return phone.storeCalls.filter((call) => call.method === method && isChunkName(call.name))
}

/** Runs `action` before the phone's `callNumber`th transfer of a chunk. */
function interceptChunk(phone: TestPhone, callNumber: number, action: () => Promise<unknown>) {
  let callCount = 0
  phone.interceptor.intercept = async (call, proceed) => {
    if (isChunkName(call.name) && ++callCount === callNumber) await action()
    return proceed()
  }
}

const loseConnection = () => Promise.reject(new ServiceError('offline', 'Injected'))

describe('a new phone', () => {
  it('restores the whole library, with equal checksums', async () => {
    const first = await createSyncingPhone()
    await addEveryKindOfItem(first)
    await addStoredRecording(first, { sizeBytes: THREE_CHUNKS })

    const second = await joinNewPhone(first)

    expect(await describeLibrary(second)).toEqual(await describeLibrary(first))
  })

  it('uploads nothing of what it downloaded', async () => {
    const first = await createSyncingPhone()
    await addEveryKindOfItem(first)

    const second = await joinNewPhone(first)

    expect(second.storeCalls.filter(({ method }) => method === 'putObject')).toEqual([])
  })

  it('keeps an original that it cannot decode, and says so', async () => {
    const first = await createSyncingPhone()
    const id = await addStoredRecording(first)
    const second = await joinNewPhone(first)

    await ensureRenderQueued(second, id)
    await second.jobQueue.waitUntilIdle()

    expect(await readRecording(second.database, id)).toMatchObject({
      enhanceState: 'failed',
      enhanceErrorCode: 'unsupported-format',
    })
    expect(await describeLibrary(second)).toEqual(await describeLibrary(first))
  })
})

describe('transfers', () => {
  it('only lists the cloud when nothing has changed', async () => {
    const first = await createSyncingPhone()
    await addEveryKindOfItem(first)
    const second = await joinNewPhone(first)
    first.storeCalls.length = second.storeCalls.length = 0

    await syncPhones([first, second])

    const methods = [...first.storeCalls, ...second.storeCalls].map(({ method }) => method)
    expect(new Set(methods)).toEqual(new Set(['listObjects']))
  })

  it('uploads no audio for a rename, and replaces the record', async () => {
    const phone = await createSyncingPhone()
    const id = await addStoredRecording(phone)
    await phone.syncEngine.syncNow()
    const objectCount = listCloudNames(phone).length

    await renameRecording(phone.database, id, 'Renamed')
    await phone.syncEngine.syncNow()

    expect(listChunkCalls(phone, 'putObject')).toHaveLength(1)
    expect(listCloudNames(phone)).toHaveLength(objectCount)
  })

  it('uploads the audio before the record', async () => {
    const phone = await createSyncingPhone()
    await addStoredRecording(phone, { sizeBytes: THREE_CHUNKS })
    phone.storeCalls.length = 0

    await phone.syncEngine.syncNow()

    const uploads = phone.storeCalls.filter(({ method }) => method === 'putObject')
    expect(uploads.map(({ name }) => isChunkName(name))).toEqual([true, true, true, false])
  })

  it('resumes an upload after a relaunch, at the chunk that failed', async () => {
    const phone = await createSyncingPhone()
    await addStoredRecording(phone, { sizeBytes: THREE_CHUNKS })
    interceptChunk(phone, 3, loseConnection)
    await phone.syncEngine.syncNow()
    await phone.stop()

    const { rootDirectory, cloudDirectory } = phone
    const relaunched = await createTestPhone({ rootDirectory, cloudDirectory })
    await relaunched.syncEngine.syncNow()

    expect(listChunkCalls(relaunched, 'putObject')).toHaveLength(1)
  })

  it('resumes a download at the chunk that failed', async () => {
    const first = await createSyncingPhone()
    const second = await joinNewPhone(first)
    await addStoredRecording(first, { sizeBytes: THREE_CHUNKS })
    await first.syncEngine.syncNow()
    interceptChunk(second, 3, loseConnection)

    await syncPhones([second])

    expect(listChunkCalls(second, 'getObject')).toHaveLength(4)
    expect(await describeLibrary(second)).toEqual(await describeLibrary(first))
  })

  it('uploads even while a download keeps failing', async () => {
    const first = await createSyncingPhone()
    const second = await joinNewPhone(first)
    await addStoredRecording(first)
    await first.syncEngine.syncNow()
    second.interceptor.intercept = ({ method }, proceed) =>
      method === 'getObject' ? Promise.reject(new ServiceError('failed', 'Injected')) : proceed()
    const id = await addStoredRecording(second)

    await second.syncEngine.syncNow()

    expect(await readSyncState(second, id)).toBe('synced')
    expect(second.syncEngine.status.getState().problem).toBe('failed')
  })

  it('does not upload a capture that is still to be encoded', async () => {
    const phone = await createSyncingPhone()
    const id = await addStoredRecording(phone)
    await phone.database.executeBatch([
      { sql: "UPDATE recordings SET pending_quality = 'compact'" },
    ])

    await phone.syncEngine.syncNow()

    expect(listChunkCalls(phone, 'putObject')).toEqual([])
    expect(await readSyncState(phone, id)).toBe('uploading')
  })

  it('puts no title, transcript word or audio header in any object or name', async () => {
    const phone = await createSyncingPhone()
    const id = await addEveryKindOfItem(phone)
    await addTestRecording(phone)
    await phone.syncEngine.syncNow()

    const cloudText = listCloudNames(phone)
      .map((name) => name + readFileSync(join(phone.cloudDirectory, name), 'latin1'))
      .join()

    expect(cloudText.length).toBeGreaterThan(100_000)
    expect(cloudText).not.toMatch(/Sourdough|Zanzibar|Kitchen|Bedtime|Test take|RIFF|WAVEfmt/)
    expect(cloudText).not.toContain(id)
  })

  it('uploads everything again, and deletes nothing, when the cloud is emptied', async () => {
    const phone = await createSyncingPhone()
    await addEveryKindOfItem(phone)
    await phone.syncEngine.syncNow()
    const [library, names] = [await describeLibrary(phone), listCloudNames(phone)]

    rmSync(phone.cloudDirectory, { recursive: true })
    await phone.syncEngine.syncNow()

    expect(await describeLibrary(phone)).toEqual(library)
    expect(listCloudNames(phone)).toEqual(names)
  })
})

describe('changes during a transfer', () => {
  it('keeps a rename that is made during the upload queued', async () => {
    const first = await createSyncingPhone()
    const id = await addStoredRecording(first, { sizeBytes: THREE_CHUNKS })
    interceptChunk(first, 2, () => renameRecording(first.database, id, 'Renamed'))
    await first.syncEngine.syncNow()
    expect(await readSyncState(first, id)).toBe('uploading')

    const second = await joinNewPhone(first)

    expect((await readRecording(second.database, id)).title).toBe('Renamed')
  })

  it('leaves no audio of a recording that is purged during its upload', async () => {
    const first = await createSyncingPhone()
    const id = await addStoredRecording(first, { sizeBytes: THREE_CHUNKS })
    interceptChunk(first, 1, () => purgeRecording(first, id))
    await first.syncEngine.syncNow()

    const second = await joinNewPhone(first)

    expect(await findRecording(second.database, id)).toBeNull()
    expect(listCloudNames(first).filter(isChunkName)).toEqual([])
  })

  it('keeps a rename that is made between reading an item and merging it', async () => {
    const first = await createSyncingPhone()
    const id = await addStoredRecording(first)
    let beforeMerge: (() => Promise<void>) | null = null
    const second = await joinNewPhone(first, {
      overrideServices: ({ database }) => ({
        database: overrideMethods(database, {
          async executeBatch(statements) {
            const action = statements[0]?.sql.includes('change_count = NULL') ? beforeMerge : null
            if (action) beforeMerge = null
            await action?.()
            return database.executeBatch(statements)
          },
        }),
      }),
    })
    await renameRecording(first.database, id, 'Earlier title')
    await first.syncEngine.syncNow()

    beforeMerge = () => renameRecording(second.database, id, 'Later title')
    await syncPhones([second, first])

    expect((await readRecording(first.database, id)).title).toBe('Later title')
  })
})

describe('a full disk', () => {
  it('still merges what needs no space, and downloads the rest once there is room', async () => {
    const first = await createSyncingPhone()
    const id = await addStoredRecording(first)
    const second = await joinNewPhone(first)
    await renameRecording(first.database, id, 'Renamed')
    await addStoredRecording(first)
    second.controls.setState({ freeSpace: 'critical' })

    await syncPhones([first, second], 1)
    expect(second.syncEngine.status.getState().problem).toBe('disk-full')
    expect((await describeLibrary(second)).recordings).toMatchObject([{ title: 'Renamed' }])

    second.controls.setState({ freeSpace: 'real' })
    await second.syncEngine.syncNow()
    expect(await describeLibrary(second)).toEqual(await describeLibrary(first))
  })

  it('leaves no partial download when the disk fills midway', async () => {
    const first = await createSyncingPhone()
    await addStoredRecording(first, { sizeBytes: THREE_CHUNKS })
    const partialPaths: string[] = []

    const second = await joinNewPhone(first, {
      overrideServices: ({ fileSystem }) => ({
        fileSystem: overrideMethods(fileSystem, {
          async appendBytes(path, bytes) {
            partialPaths.push(path)
            await fileSystem.appendBytes(path, bytes.subarray(0, 10))
            throw new ServiceError('disk-full', 'Injected')
          },
        }),
      }),
    })

    expect(second.syncEngine.status.getState().problem).toBe('disk-full')
    expect(await second.fileSystem.hasFile(partialPaths[0]!)).toBe(false)
  })
})
