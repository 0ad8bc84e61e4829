import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { beforeEach, describe, expect, it } from 'vitest'
import { encodeWav, generateSyllables } from '@dev/fakes/generatedAudio'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp, relaunchTestApp } from '@dev/testing/createTestApp'
import { grantPro } from '@dev/testing/grantPro'
import { startTestRequestHandler } from '@dev/testing/startTestRequestHandler'
import { createDefaultSettings } from '@/features/presets/soundSettings'
import { listProfiles, NATURAL_PROFILE_ID } from '@/features/profiles/profile'
import { formatProfileFile } from '@/features/profiles/profileFile'

let app: HeadlessApp

beforeEach(async () => {
  app = await createTestApp({ controls: { microphonePermission: 'granted' } })
})

function enqueueFile(fileName: string, content: string | Uint8Array, payload = {}) {
  const attachmentPath = join(app.rootDirectory, 'attachment')
  writeFileSync(attachmentPath, content)
  return app.fakes.systemRequests.enqueueRequest(
    { type: 'file', origin: 'other-app', fileName, ...payload },
    attachmentPath
  )
}

const enqueueAudio = (payload = {}) =>
  enqueueFile('Interview.wav', encodeWav(generateSyllables(1000)), payload)

const enqueueProfile = (presetId = 'podcast') =>
  enqueueFile(
    'Studio.tonewell',
    formatProfileFile({ name: 'Studio', settings: createDefaultSettings(presetId) })
  )

const listTitles = async () =>
  (await app.database.executeQuery('SELECT title FROM recordings')).map((row) => row.title)

const listProfileNames = async () => (await listProfiles(app.database)).map(({ name }) => name)

describe('shared audio', () => {
  it('is imported and enhanced with the default profile after a cold start', async () => {
    const requestId = enqueueAudio()

    await startTestRequestHandler(app).waitForAnswer(requestId)
    await app.jobQueue.waitUntilIdle()

    expect(
      await app.database.executeQuery('SELECT title, profile_id, enhance_state FROM recordings')
    ).toEqual([{ title: 'Interview', profile_id: NATURAL_PROFILE_ID, enhance_state: 'ready' }])
  })

  it('is imported however long ago it was shared', async () => {
    await startTestRequestHandler(app).waitForAnswer(enqueueAudio({ createdAtMs: 0 }))

    expect(await listTitles()).toEqual(['Interview'])
  })

  it('is imported once when it is delivered again after a relaunch', async () => {
    const requestId = enqueueAudio()
    const [request] = await app.systemRequests.listRequests()
    await startTestRequestHandler(app).waitForAnswer(requestId)
    app = await relaunchTestApp(app)

    app.fakes.systemRequests.deliverRequest(request)
    await startTestRequestHandler(app).waitForAnswer(requestId)

    expect(await listTitles()).toEqual(['Interview'])
    expect(app.importQueue.items.getState()).toEqual([])
  })

  it('shows the reason in the Library when it is not audio', async () => {
    const handler = startTestRequestHandler(app)

    await handler.waitForAnswer(enqueueFile('Notes.wav', 'Plain text'))

    expect(handler.presented).toEqual(['Library'])
    expect(app.importQueue.items.getState()).toMatchObject([
      { name: 'Notes.wav', errorMessage: "This file type can't be opened." },
    ])
  })

  it('names the file when native code could not copy it', async () => {
    const handler = startTestRequestHandler(app)

    await handler.waitForAnswer(enqueueAudio({ isUnreadable: true }))

    expect(handler.presented).toEqual([expect.stringContaining('“Interview.wav” couldn’t be')])
  })

  it('is dropped after three launches died while importing it', async () => {
    const requestId = enqueueAudio()
    await app.settingsStorage.setItem(`requestAttempts.${requestId}`, '3')

    expect(await startTestRequestHandler(app).waitForAnswer(requestId)).toEqual({
      errorMessage: 'Tonewell couldn’t finish that request. Try it again.',
    })
  })
})

describe('an opened profile file', () => {
  it('adds a profile after a cold start', async () => {
    await grantPro(app)
    const requestId = enqueueProfile()

    await startTestRequestHandler(app).waitForAnswer(requestId)

    expect(await listProfileNames()).toEqual(['Natural', 'Studio'])
  })

  it('adds one profile when it is delivered twice', async () => {
    await grantPro(app)
    const handler = startTestRequestHandler(app)
    const requestId = enqueueProfile()
    const [request] = await app.systemRequests.listRequests()

    app.fakes.systemRequests.deliverRequest(request)
    await handler.waitForAnswer(requestId)
    await handler.sendRequest({ type: 'enhance' })

    expect(await listProfileNames()).toEqual(['Natural', 'Studio'])
  })

  it('opens the Paywall on the free tier when it uses a Pro preset', async () => {
    const handler = startTestRequestHandler(app)

    await handler.waitForAnswer(enqueueProfile())

    expect(handler.presented).toEqual(['Paywall'])
    expect(await listProfileNames()).toEqual(['Natural'])
  })

  it('is refused when it is some other JSON', async () => {
    await grantPro(app)

    const answer = await startTestRequestHandler(app).waitForAnswer(enqueueFile('a.json', '{}'))

    expect(answer).toHaveProperty('errorMessage')
    expect(await listProfileNames()).toEqual(['Natural'])
  })
})

it.each([
  ['an audio file', enqueueAudio],
  ['a profile file', enqueueProfile],
])('keeps %s queued during a recording, and opens no screen for it', async (_name, enqueue) => {
  await grantPro(app)
  const handler = startTestRequestHandler(app)
  await app.recorder.startRecording()
  await app.fakes.audioCapture.pushAudio(500)

  const requestId = enqueue()
  await handler.sendRequest({ type: 'record' })
  expect(await app.systemRequests.listRequests()).toMatchObject([{ id: requestId }])

  await app.recorder.stopRecording()
  expect(await handler.waitForAnswer(requestId)).toEqual({})
  expect(handler.presented).toEqual(['Recorder'])
})
