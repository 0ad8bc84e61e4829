import { subscribe, unsubscribe } from 'node:diagnostics_channel'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { createTestApp } from '@dev/testing/createTestApp'
import { addTestRecording } from '@dev/testing/testRecordings'
import { shareRecording } from '@/features/export/shareRecording'
import { findFiles } from './nativeCheck'

const PROJECT_ROOT = path.resolve(__dirname, '../..')

const NETWORK_API_PATTERN = new RegExp(
  [
    /(?<![.\w])fetch\(|XMLHttpRequest|WebSocket|verifyPurchase|uploadFiles|uri: ['"`]http/,
    /URLSession|NWConnection|OkHttp|URLConnection|java\.net\.|sys\/socket\.h/,
  ]
    .map((pattern) => pattern.source)
    .join('|')
)

it('calls a network API only to sync with the user’s Google Drive', () => {
  const sourcePaths = ['src', 'modules', 'ios', 'android']
    .flatMap((name) => findFiles(path.join(PROJECT_ROOT, name), /\.(tsx?|swift|kt|mm?|cpp|h)$/))
    .filter((sourcePath) => !sourcePath.endsWith('.test.ts'))

  const callerPaths = sourcePaths
    .filter((sourcePath) => NETWORK_API_PATTERN.test(readFileSync(sourcePath, 'utf8')))
    .map((sourcePath) => path.relative(PROJECT_ROOT, sourcePath))

  expect(callerPaths).toEqual(['src/platform/cloud/createDriveStore.ts'])
})

it('opens no socket while it launches, imports, enhances, transcribes and shares', async () => {
  const connections: unknown[] = []
  const recordConnection = (message: unknown) => connections.push(message)
  for (const channelName of ['net.client.socket', 'undici:request:create']) {
    subscribe(channelName, recordConnection)
    onTestFinished(() => void unsubscribe(channelName, recordConnection))
  }

  const app = await createTestApp()
  await shareRecording(app, await addTestRecording(app))

  expect(app.user.sharedFiles).toHaveLength(1)
  expect(connections).toEqual([])
})
