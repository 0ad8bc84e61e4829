import { describe, expect, it, onTestFinished } from 'vitest'
import { createHostDatabase } from '@dev/host/createHostDatabase'
import { insertRecordingRow } from '@dev/testing/insertRecordingRows'
import { migrateDatabase } from '@/database/migrateDatabase'
import { observeDatabase } from '@/database/observeDatabase'
import type { Database } from '@/services/database'
import { ServiceError } from '@/services/serviceError'
import { buildCancelStatement, buildEnqueueStatement, type JobKind } from './job'
import { createJobQueue } from './jobQueue'
import { MAX_ATTEMPT_COUNT, type JobHandler } from './jobWorker'

/** A queue over three recordings. */
async function createQueue() {
  const database = createHostDatabase(':memory:')
  await migrateDatabase(database)
  for (const [createdAt, id] of ['old', 'middle', 'new'].entries())
    await insertRecordingRow(database, { id, createdAt })
  return launchQueue(database)
}

/** Jobs run until the test finishes them. An earlier queue sees no write, as if it were killed. */
function launchQueue(hostDatabase: Database) {
  const database = observeDatabase(hostDatabase)
  const events: string[] = []
  const finishers = new Map<string, () => void>()
  const runJob: JobHandler['runJob'] = ({ recordingId }, { signal }) =>
    new Promise((resolve, reject) => {
      events.push(`start ${recordingId}`)
      finishers.set(recordingId, resolve)
      signal.addEventListener('abort', () => {
        events.push(`abort ${recordingId}`)
        reject(new ServiceError('cancelled', 'Aborted'))
      })
    })
  const queue = createJobQueue(database, { runInBackground: (_kind, work) => work(() => {}) })
  const handler: JobHandler = {
    runJob,
    abandonJob: async ({ recordingId }) => void events.push(`abandon ${recordingId}`),
  }
  queue.start({ render: handler, encode: handler, transcribe: handler, suggest: handler })
  onTestFinished(() => void queue.pauseJobs())

  return {
    database,
    queue,
    events,
    relaunchQueue: () => launchQueue(hostDatabase),
    finishJob: (recordingId: string) => finishers.get(recordingId)?.(),
    enqueueJobs: (kind: JobKind, ...ids: string[]) =>
      database.executeBatch(ids.map((id) => buildEnqueueStatement(kind, id))),
    expectEvents: (...expectedEvents: string[]) =>
      expect.poll(() => events).toEqual(expectedEvents),
  }
}

describe('the job queue', () => {
  it('runs the newest recording first', async () => {
    const { enqueueJobs, finishJob, expectEvents } = await createQueue()

    await enqueueJobs('render', 'old', 'new', 'middle')
    await expectEvents('start new')
    finishJob('new')

    await expectEvents('start new', 'start middle')
  })

  it('interrupts a render for the open recording, and then resumes it', async () => {
    const { queue, enqueueJobs, finishJob, expectEvents } = await createQueue()
    await enqueueJobs('render', 'old', 'new')
    await expectEvents('start new')

    queue.prioritizeRecording('old')
    await expectEvents('start new', 'abort new', 'start old')
    finishJob('old')

    await expectEvents('start new', 'abort new', 'start old', 'start new')
  })

  it('restarts a job that a newer request replaces', async () => {
    const { enqueueJobs, expectEvents } = await createQueue()
    await enqueueJobs('render', 'old')
    await expectEvents('start old')

    await enqueueJobs('render', 'old')

    await expectEvents('start old', 'abort old', 'start old')
  })

  it('aborts a cancelled job', async () => {
    const { database, enqueueJobs, expectEvents } = await createQueue()
    await enqueueJobs('render', 'old')
    await expectEvents('start old')

    await database.executeBatch([buildCancelStatement('render', 'old')])

    await expectEvents('start old', 'abort old')
  })

  it('holds jobs while it is paused', async () => {
    const { queue, enqueueJobs, expectEvents } = await createQueue()
    await enqueueJobs('render', 'old')
    await expectEvents('start old')

    const resumeJobs = queue.pauseJobs()
    await queue.waitUntilIdle()
    await expectEvents('start old', 'abort old')

    resumeJobs()
    await expectEvents('start old', 'abort old', 'start old')
  })

  it('renders while a transcription runs', async () => {
    const { enqueueJobs, expectEvents } = await createQueue()
    await enqueueJobs('transcribe', 'new')
    await expectEvents('start new')

    await enqueueJobs('render', 'old')

    await expectEvents('start new', 'start old')
  })
})

describe('the attempt limit', () => {
  /** Returns the launch that follows `crashCount` crashes during one job. */
  async function launchAfterCrashes(crashCount: number) {
    let launch = await createQueue()
    await launch.enqueueJobs('render', 'old')
    for (let crashIndex = 0; crashIndex < crashCount; crashIndex++) {
      await launch.expectEvents('start old')
      launch = launch.relaunchQueue()
    }
    return launch
  }

  it('abandons a job that every attempt left unfinished', async () => {
    const { queue, database, events } = await launchAfterCrashes(MAX_ATTEMPT_COUNT)

    await queue.waitUntilIdle()

    expect(events).toEqual(['abandon old'])
    expect(await database.executeQuery('SELECT id FROM jobs')).toEqual([])
  })

  it('does not count an attempt that a pause aborted', async () => {
    const { queue, expectEvents } = await launchAfterCrashes(MAX_ATTEMPT_COUNT - 1)
    await expectEvents('start old')

    const resumeJobs = queue.pauseJobs()
    await queue.waitUntilIdle()
    resumeJobs()

    await expectEvents('start old', 'abort old', 'start old')
  })

  it('starts from 0 for a new request', async () => {
    const { enqueueJobs, expectEvents } = await launchAfterCrashes(MAX_ATTEMPT_COUNT)
    await expectEvents('abandon old')

    await enqueueJobs('render', 'old')

    await expectEvents('abandon old', 'start old')
  })
})
