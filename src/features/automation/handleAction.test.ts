import { readFileSync } from 'node:fs'
import { basename } from 'node:path'
import { beforeEach, describe, expect, it } from 'vitest'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp } from '@dev/testing/createTestApp'
import { grantPro, refundPro } from '@dev/testing/grantPro'
import { startTestRequestHandler } from '@dev/testing/startTestRequestHandler'
import { addTestRecording } from '@dev/testing/testRecordings'
import { createDefaultSettings } from '@/features/presets/soundSettings'
import { NATURAL_PROFILE_ID } from '@/features/profiles/profile'
import { createProfile } from '@/features/profiles/updateProfile'
import { readRecording } from '@/features/recordings/recording'

const BUSY_MESSAGE = 'Finish your recording first, then try again.'
const UNKNOWN_RECORDING_MESSAGE = 'There is no recording with that ID.'

let app: HeadlessApp

beforeEach(async () => {
  app = await createTestApp({ controls: { microphonePermission: 'granted' } })
})

async function addPodcastProfile() {
  await grantPro(app)
  return createProfile(app, { name: 'My Podcast', settings: createDefaultSettings('podcast') })
}

describe('record', () => {
  it('starts the Recorder without a question, on the free tier', async () => {
    const handler = startTestRequestHandler(app)

    expect(await handler.sendRequest({ type: 'record' })).toEqual({})
    expect(handler.presented).toEqual(['Recorder'])
    expect(app.user.confirmationRequests).toEqual([])
  })

  it('ignores a recording id', async () => {
    const handler = startTestRequestHandler(app)

    expect(await handler.sendRequest({ type: 'record', recordingId: 'unknown' })).toEqual({})
  })

  it('shows the Recorder and keeps the take during a recording', async () => {
    const handler = startTestRequestHandler(app)
    await app.recorder.startRecording()

    await handler.sendRequest({ type: 'record' })

    expect(handler.presented).toEqual(['Recorder'])
    expect(app.recorder.state.getState().status).toBe('recording')
  })

  it('starts for another app once the user confirms', async () => {
    const handler = startTestRequestHandler(app)

    await handler.sendRequest({ type: 'record', origin: 'other-app' })

    expect(app.user.confirmationRequests).toMatchObject([{ title: 'Start recording?' }])
    expect(handler.presented).toEqual(['Recorder'])
  })
})

describe('enhance', () => {
  it('applies the named profile to the latest recording, and renders it', async () => {
    const profileId = await addPodcastProfile()
    await addTestRecording(app)
    const recordingId = await addTestRecording(app)
    const handler = startTestRequestHandler(app)

    const answer = await handler.sendRequest({ type: 'enhance', profileName: ' my podcast ' })
    await app.jobQueue.waitUntilIdle()

    expect(answer).toEqual({ recordingId })
    expect(await readRecording(app.database, recordingId)).toMatchObject({
      profileId,
      enhanceState: 'ready',
    })
  })

  it('applies the default profile to the recording with the given id', async () => {
    const recordingId = await addTestRecording(app)
    await addTestRecording(app)
    const handler = startTestRequestHandler(app)

    const answer = await handler.sendRequest({ type: 'enhance', recordingId, profileName: '' })

    expect(answer).toEqual({ recordingId })
    expect((await readRecording(app.database, recordingId)).profileId).toBe(NATURAL_PROFILE_ID)
  })

  it('refuses an unknown profile', async () => {
    await addTestRecording(app)
    const handler = startTestRequestHandler(app)

    expect(await handler.sendRequest({ type: 'enhance', profileName: 'Opera' })).toEqual({
      errorMessage: 'There is no Voice Profile called “Opera”.',
    })
  })

  it('still applies a profile that a refund has locked for editing', async () => {
    const profileId = await addPodcastProfile()
    await refundPro(app)
    const recordingId = await addTestRecording(app)
    const handler = startTestRequestHandler(app)

    await handler.sendRequest({ type: 'enhance', profileName: 'My Podcast' })

    expect((await readRecording(app.database, recordingId)).profileId).toBe(profileId)
  })
})

describe('export', () => {
  it('answers an App Intent with an M4A file by default', async () => {
    await addTestRecording(app, { title: 'Intro' })
    const handler = startTestRequestHandler(app)

    const { filePath } = await handler.sendRequest({ type: 'export' })

    expect(basename(filePath)).toBe('Intro.m4a')
    expect(readFileSync(filePath).toString('latin1', 4, 8)).toBe('ftyp')
    expect(app.user.sharedFiles).toEqual([])
  })

  it('gives another app no file, and opens the share sheet instead', async () => {
    await addTestRecording(app)
    const handler = startTestRequestHandler(app)

    expect(await handler.sendRequest({ type: 'export', origin: 'other-app' })).toEqual({})
    expect(app.user.sharedFiles).toMatchObject([{ mimeType: 'audio/mp4' }])
  })

  it.each([
    ['wav', 'Intro.wav'],
    ['original', 'Intro.wav'],
    ['txt', 'Intro.txt'],
    ['Markdown', 'Intro.md'],
    ['srt', 'Intro.srt'],
    ['vtt', 'Intro.vtt'],
  ])('writes the format %s with Pro', async (format, fileName) => {
    await grantPro(app)
    await addTestRecording(app, { title: 'Intro' })

    const { filePath } = await startTestRequestHandler(app).sendRequest({ type: 'export', format })

    expect(basename(filePath)).toBe(fileName)
    expect(readFileSync(filePath).length).toBeGreaterThan(0)
  })

  it.each(['wav', 'srt', 'vtt'])('opens the Paywall for %s on the free tier', async (format) => {
    await addTestRecording(app)
    const handler = startTestRequestHandler(app)

    expect(await handler.sendRequest({ type: 'export', format })).toEqual({
      errorMessage: 'This needs Tonewell Pro.',
    })
    expect(handler.presented).toEqual(['Paywall'])
  })

  it('refuses an unknown format, and lists the known ones', async () => {
    const handler = startTestRequestHandler(app)

    const { errorMessage } = await handler.sendRequest({ type: 'export', format: 'mp3' })

    expect(errorMessage).toContain('m4a, wav')
  })
})

describe.each(['enhance', 'export'])('%s', (type) => {
  it('refuses an unknown recording id', async () => {
    await addTestRecording(app)
    const handler = startTestRequestHandler(app)

    const answer = await handler.sendRequest({ type, recordingId: "' OR 1=1 --" })

    expect(answer).toEqual({ errorMessage: UNKNOWN_RECORDING_MESSAGE })
    expect(handler.presented).toEqual([UNKNOWN_RECORDING_MESSAGE])
  })

  it('refuses a recording in Recently Deleted', async () => {
    const recordingId = await addTestRecording(app)
    await app.database.executeBatch([{ sql: 'UPDATE recordings SET deleted_at = 1' }])

    expect(await startTestRequestHandler(app).sendRequest({ type, recordingId })).toEqual({
      errorMessage: UNKNOWN_RECORDING_MESSAGE,
    })
  })

  it('says so when the library is empty', async () => {
    expect(await startTestRequestHandler(app).sendRequest({ type })).toEqual({
      errorMessage: 'There are no recordings yet.',
    })
  })

  it('is refused during a recording, which continues', async () => {
    await addTestRecording(app)
    await app.recorder.startRecording()

    expect(await startTestRequestHandler(app).sendRequest({ type })).toEqual({
      errorMessage: BUSY_MESSAGE,
    })
    expect(app.recorder.state.getState().status).toBe('recording')
  })
})
