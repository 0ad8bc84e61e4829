import { existsSync, writeFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { z } from 'zod'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp, relaunchTestApp } from '@dev/testing/createTestApp'
import { insertRecordingRow } from '@dev/testing/insertRecordingRows'
import { listCacheFiles } from '@dev/testing/storedFiles'
import type { CacheRequest } from './audioCache'
import { CACHE_LIMIT_BYTES, clearCache } from './cacheSpace'
import { flushCacheEntries } from './flushCacheEntries'

async function createCacheApp() {
  let timeMs = 0
  const app = await createTestApp({
    overrideServices: () => ({ clock: { getTimeMs: () => timeMs++ } }),
  })
  for (const id of ['first', 'second', 'third']) await insertRecordingRow(app.database, { id })
  return app
}

function buildRequest(changes: Partial<CacheRequest<null>> = {}): CacheRequest<null> {
  return {
    recordingId: 'first',
    kind: 'enhanced',
    inputs: '',
    metadataSchema: z.null(),
    estimatedSizeBytes: 0,
    async build(outputPath) {
      writeFileSync(outputPath, 'ten bytes.')
      return null
    },
    ...changes,
  }
}

async function readEntryPath(app: HeadlessApp, changes?: Partial<CacheRequest<null>>) {
  const { value, release } = await app.audioCache.acquireEntry(buildRequest(changes))
  release()
  return value.path
}

describe('the audio cache', () => {
  it('returns the same file for the same inputs', async () => {
    const app = await createCacheApp()

    expect(await readEntryPath(app)).toBe(await readEntryPath(app))
  })

  it('replaces the file when the inputs change', async () => {
    const app = await createCacheApp()
    const previousPath = await readEntryPath(app)

    await readEntryPath(app, { inputs: 'changed' })

    await expect.poll(() => existsSync(previousPath)).toBe(false)
  })

  it('builds once for concurrent requests', async () => {
    const app = await createCacheApp()

    const paths = await Promise.all([readEntryPath(app), readEntryPath(app)])

    expect(new Set(paths).size).toBe(1)
  })

  it('finishes a shared build when only one caller aborts', async () => {
    const app = await createCacheApp()
    const controller = new AbortController()
    const abortedEntry = app.audioCache.acquireEntry(buildRequest(), { signal: controller.signal })
    const path = readEntryPath(app)

    controller.abort()

    await expect(abortedEntry).rejects.toMatchObject({ code: 'cancelled' })
    expect(existsSync(await path)).toBe(true)
  })

  it('evicts the least recently used entry at its size limit', async () => {
    const app = await createCacheApp()
    const firstPath = await readEntryPath(app, { recordingId: 'first' })
    const secondPath = await readEntryPath(app, { recordingId: 'second' })
    await readEntryPath(app, { recordingId: 'first' })

    await readEntryPath(app, { recordingId: 'third', estimatedSizeBytes: CACHE_LIMIT_BYTES - 10 })

    expect([existsSync(firstPath), existsSync(secondPath)]).toEqual([true, false])
  })

  it('keeps the denoised audio of a recording whose render exceeds its size limit', async () => {
    const app = await createCacheApp()
    const denoisedPath = await readEntryPath(app, { kind: 'denoised' })

    await readEntryPath(app, { kind: 'enhanced', estimatedSizeBytes: CACHE_LIMIT_BYTES })

    expect(existsSync(denoisedPath)).toBe(true)
  })

  it('never evicts an entry that is in use', async () => {
    const app = await createCacheApp()
    const lease = await app.audioCache.acquireEntry(buildRequest())

    await clearCache(app)

    expect(existsSync(lease.value.path)).toBe(true)
  })

  it('leaves no file when a build fails', async () => {
    const app = await createCacheApp()
    const build = async (outputPath: string) => {
      writeFileSync(outputPath, 'partial')
      throw new Error('The build failed')
    }

    await expect(readEntryPath(app, { build })).rejects.toThrow('The build failed')

    expect(listCacheFiles(app)).toEqual([])
  })

  it('drops an entry at launch that was never flushed', async () => {
    const app = await createCacheApp()
    const path = await readEntryPath(app)

    await relaunchTestApp(app)

    expect(existsSync(path)).toBe(false)
  })

  it('keeps a flushed entry across a launch', async () => {
    const app = await createCacheApp()
    const path = await readEntryPath(app)
    await flushCacheEntries(app)

    expect(await readEntryPath(await relaunchTestApp(app))).toBe(path)
  })

  it('deletes an unfinished file at launch', async () => {
    const app = await createCacheApp()
    const unfinishedPath = `${await readEntryPath(app)}.partial`
    writeFileSync(unfinishedPath, 'partial')

    await relaunchTestApp(app)

    expect(existsSync(unfinishedPath)).toBe(false)
  })
})
