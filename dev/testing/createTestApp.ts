import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished } from 'vitest'
import {
  startHeadlessApp,
  type HeadlessApp,
  type HeadlessAppOptions,
} from '@dev/host/startHeadlessApp'

/** Returns an empty directory that is deleted when the current test ends. */
export function createTestDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'tonewell-test-'))
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }))
  return directory
}

/** Starts the app on real SQLite, files and engine. It stops when the current test ends. */
export async function createTestApp(
  options: Partial<HeadlessAppOptions> = {}
): Promise<HeadlessApp> {
  const rootDirectory = options.rootDirectory ?? createTestDirectory()
  const app = await startHeadlessApp({ ...options, rootDirectory })
  onTestFinished(app.stop)
  return app
}

/** Stops `app`, and launches a new one on the same data. */
export async function relaunchTestApp(
  app: HeadlessApp,
  options: Partial<HeadlessAppOptions> = {}
): Promise<HeadlessApp> {
  await app.stop()
  return createTestApp({ ...options, rootDirectory: app.rootDirectory })
}
