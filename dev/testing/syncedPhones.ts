import { readdirSync } from 'node:fs'
import { overrideMethods } from '@dev/fakes/overrideMethods'
import { addStoredRecording, describeLibrary } from '@dev/host/storedLibrary'
import type { HeadlessApp, HeadlessAppOptions } from '@dev/host/startHeadlessApp'
import { readRecording } from '@/features/recordings/recording'
import { readRecoveryCode } from '@/features/sync/cloud/syncKeys'
import { joinWithRecoveryCode, setSyncEnabled } from '@/features/sync/syncActions'
import type { CloudStore } from '@/services/cloudStore'
import { createTestApp, createTestDirectory } from './createTestApp'

export { addStoredRecording, describeLibrary }

export interface StoreCall {
  method: 'listObjects' | 'putObject' | 'getObject' | 'deleteObject'
  name: string
}

export interface TestPhone extends HeadlessApp {
  cloudDirectory: string
  storeCalls: StoreCall[]
  /** Runs around each call of the cloud store. Replace `intercept` to fail or delay a call. */
  interceptor: {
    intercept<Result>(call: StoreCall, proceed: () => Promise<Result>): Promise<Result>
  }
}

export async function createTestPhone(
  options: Partial<HeadlessAppOptions> = {}
): Promise<TestPhone> {
  const { cloudDirectory = createTestDirectory() } = options
  const storeCalls: StoreCall[] = []
  const interceptor: TestPhone['interceptor'] = { intercept: (_call, proceed) => proceed() }
  function runCall<Result>(call: StoreCall, proceed: () => Promise<Result>): Promise<Result> {
    storeCalls.push(call)
    return interceptor.intercept(call, proceed)
  }
  const observeStore = (store: CloudStore): CloudStore =>
    overrideMethods(store, {
      listObjects: () => runCall({ method: 'listObjects', name: '' }, () => store.listObjects()),
      putObject: (name, bytes, signal) =>
        runCall({ method: 'putObject', name }, () => store.putObject(name, bytes, signal)),
      getObject: (name, signal, buffer) =>
        runCall({ method: 'getObject', name }, () => store.getObject(name, signal, buffer)),
      deleteObject: (name) =>
        runCall({ method: 'deleteObject', name }, () => store.deleteObject(name)),
    })

  const app = await createTestApp({
    ...options,
    cloudDirectory,
    overrideServices: (services) => ({
      cloudStore: observeStore(services.cloudStore),
      ...options.overrideServices?.(services),
    }),
  })
  return { ...app, cloudDirectory, storeCalls, interceptor }
}

export async function turnSyncOn(phone: HeadlessApp): Promise<void> {
  await setSyncEnabled(phone, true)
  await phone.syncEngine.syncNow()
}

/** Starts a phone with sync on and an empty cloud. */
export async function createSyncingPhone(
  options?: Partial<HeadlessAppOptions>
): Promise<TestPhone> {
  const phone = await createTestPhone(options)
  await turnSyncOn(phone)
  return phone
}

/** Syncs `firstPhone`, then starts a new phone that enters its recovery code and syncs. */
export async function joinNewPhone(
  firstPhone: TestPhone,
  options?: Partial<HeadlessAppOptions>
): Promise<TestPhone> {
  await firstPhone.syncEngine.syncNow()
  const phone = await createTestPhone({ ...options, cloudDirectory: firstPhone.cloudDirectory })
  await joinWithRecoveryCode(phone, (await readRecoveryCode(firstPhone)) ?? '')
  await phone.syncEngine.syncNow()
  return phone
}

/** Syncs each phone in turn, `roundCount` times. */
export async function syncPhones(phones: HeadlessApp[], roundCount = 2): Promise<void> {
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    for (const phone of phones) await phone.syncEngine.syncNow()
  }
}

export async function readSyncState(phone: HeadlessApp, recordingId: string): Promise<string> {
  return (await readRecording(phone.database, recordingId)).syncState
}

export function isChunkName(name: string): boolean {
  return name.split('.')[2] === 'a'
}

export function listCloudNames({ cloudDirectory }: TestPhone): string[] {
  return readdirSync(cloudDirectory).sort()
}
