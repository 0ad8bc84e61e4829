import { appendFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { createTestApp, relaunchTestApp } from '@dev/testing/createTestApp'
import { startTestTake, stopTestTake } from '@dev/testing/testTakes'
import { resolveDataPath } from '@/features/files/originalFiles'
import { listMarkers } from '@/features/recordings/markers'
import { findLatestRecordingId, readRecording } from '@/features/recordings/recording'
import { ServiceError } from '@/services/serviceError'
import { listCaptures } from './captures'

async function startInterruptedTake(durationMs: number) {
  const app = await createTestApp()
  await startTestTake(app, durationMs)
  const [capture] = await listCaptures(app.database)
  return { app, id: capture.id, path: resolveDataPath(app.fileSystem, capture.path) }
}

/** Returns an app whose writes fail while `disk.isFull` is true. */
async function createAppWithFillableDisk() {
  const disk = { isFull: false }
  const app = await createTestApp({
    overrideServices: ({ database }) => ({
      database: {
        executeQuery: (sql, parameters) => database.executeQuery(sql, parameters),
        async executeBatch(statements) {
          if (disk.isFull) throw new ServiceError('disk-full', 'database or disk is full')
          return database.executeBatch(statements)
        },
      },
    }),
  })
  return { app, disk }
}

describe('the launch after a kill', () => {
  it('recovers 60 s of audio and its markers', async () => {
    const { app, id } = await startInterruptedTake(20_000)
    await app.recorder.addMarker()
    await app.fakes.audioCapture.pushAudio(40_000)

    const nextApp = await relaunchTestApp(app)

    expect((await readRecording(nextApp.database, id)).durationMs).toBe(60_000)
    expect(await listMarkers(nextApp.database, id)).toMatchObject([{ atMs: 20_000 }])
  })

  it('says what it recovered', async () => {
    const { app, id } = await startInterruptedTake(1000)

    const nextApp = await relaunchTestApp(app)

    expect(nextApp.recorder.state.getState().notice).toEqual({
      type: 'recovered',
      recordings: [{ recordingId: id, title: 'Recording 1', durationMs: 1000 }],
    })
  })

  it('renders a file that ends inside a sample', async () => {
    const { app, id, path } = await startInterruptedTake(1000)
    appendFileSync(path, new Uint8Array(2))

    const nextApp = await relaunchTestApp(app)
    await nextApp.jobQueue.waitUntilIdle()

    expect((await readRecording(nextApp.database, id)).enhanceState).toBe('ready')
  })

  it('moves a marker past the lost end to the end', async () => {
    const { app, id, path } = await startInterruptedTake(1000)
    await app.recorder.addMarker()
    truncateSync(path, statSync(path).size - 100 * 48 * 3)

    const nextApp = await relaunchTestApp(app)

    expect(await listMarkers(nextApp.database, id)).toMatchObject([{ atMs: 900 }])
  })

  it('keeps audio behind a damaged header', async () => {
    const { app, id, path } = await startInterruptedTake(1000)
    writeFileSync(path, new Uint8Array(44), { flag: 'r+' })

    const nextApp = await relaunchTestApp(app)
    await nextApp.jobQueue.waitUntilIdle()

    expect((await readRecording(nextApp.database, id)).originalSizeBytes).toBe(statSync(path).size)
  })

  it.each([
    ['no file', (path: string) => rmSync(path)],
    ['an empty file', (path: string) => truncateSync(path, 0)],
    ['half a header', (path: string) => truncateSync(path, 20)],
    ['only a header', (path: string) => truncateSync(path, 44)],
  ])('drops a capture with %s', async (_name, damageFile) => {
    const { app, path } = await startInterruptedTake(100)
    damageFile(path)

    const nextApp = await relaunchTestApp(app)

    expect(await listCaptures(nextApp.database)).toEqual([])
    expect(await findLatestRecordingId(nextApp.database)).toBeNull()
  })

  it('does not recover a saved take again', async () => {
    const { app } = await startInterruptedTake(100)
    await stopTestTake(app)

    const nextApp = await relaunchTestApp(app)

    expect(nextApp.recorder.state.getState().notice).toBeNull()
  })
})

describe('a full disk', () => {
  it('at Stop lets the user save again', async () => {
    const { app, disk } = await createAppWithFillableDisk()
    await startTestTake(app, 1000)
    disk.isFull = true
    await app.recorder.stopRecording()
    expect(app.recorder.state.getState().status).toBe('unsaved')

    disk.isFull = false
    const recording = await readRecording(app.database, await stopTestTake(app))

    expect(recording.durationMs).toBe(1000)
  })

  it('at Stop leaves the take for the next launch when the user closes the Recorder', async () => {
    const { app, disk } = await createAppWithFillableDisk()
    await startTestTake(app, 1000)
    disk.isFull = true
    await app.recorder.stopRecording()
    await app.recorder.discardRecording()

    const nextApp = await relaunchTestApp(app)

    expect(await findLatestRecordingId(nextApp.database)).not.toBeNull()
  })
})
