import { beforeEach, describe, expect, it } from 'vitest'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp } from '@dev/testing/createTestApp'
import { startTestRequestHandler } from '@dev/testing/startTestRequestHandler'
import { addTestRecording } from '@dev/testing/testRecordings'

let app: HeadlessApp

beforeEach(async () => {
  app = await createTestApp()
  await addTestRecording(app)
})

describe.each(['record', 'enhance', 'export'])('a request to %s', (type) => {
  it('is handled after a cold start', async () => {
    const requestId = app.fakes.systemRequests.enqueueRequest({ type })

    const answer = await startTestRequestHandler(app).waitForAnswer(requestId)

    expect(answer).not.toHaveProperty('errorMessage')
    expect(await app.systemRequests.listRequests()).toEqual([])
  })

  it('is handled once when it is delivered twice', async () => {
    const handler = startTestRequestHandler(app)
    app.fakes.systemRequests.enqueueRequest({ type, origin: 'other-app' })
    const [request] = await app.systemRequests.listRequests()
    await handler.waitForAnswer(request.id)

    app.fakes.systemRequests.deliverRequest(request)
    await handler.sendRequest({ type: 'enhance' })

    expect(app.user.confirmationRequests).toHaveLength(1)
  })

  it('does nothing when it comes from another app and the user declines', async () => {
    app.user.confirmsAlerts = false
    const handler = startTestRequestHandler(app)

    const answer = await handler.sendRequest({ type, origin: 'other-app' })

    expect(answer).toEqual({ errorMessage: 'Cancelled.' })
    expect(handler.presented).toEqual([])
    expect(app.user.sharedFiles).toEqual([])
  })

  it('is dropped when an earlier launch left it behind', async () => {
    const handler = startTestRequestHandler(app)

    await handler.sendRequest({ type, createdAtMs: Date.now() - 61_000 })

    expect(handler.presented).toEqual(['That request arrived too late. Try it again.'])
  })
})

it.each([
  ['unreadable', ''],
  ['of an unknown type', '{"type":"delete","origin":"system","createdAtMs":0}'],
  ['without an origin', '{"type":"record","createdAtMs":0}'],
])('refuses and removes a request that is %s', async (_name, payloadJson) => {
  const handler = startTestRequestHandler(app)

  app.fakes.systemRequests.deliverRequest({ id: 'invalid', payloadJson, attachmentUri: '' })

  expect(await handler.waitForAnswer('invalid')).toEqual({
    errorMessage: 'Tonewell didn’t understand that request.',
  })
})

it('handles queued requests in the order of their creation', async () => {
  const { systemRequests } = app.fakes
  const createdAtMs = Date.now()
  const laterId = systemRequests.enqueueRequest({ type: 'enhance', createdAtMs })
  const earlierId = systemRequests.enqueueRequest({ type: 'export', createdAtMs: createdAtMs - 1 })

  await startTestRequestHandler(app).waitForAnswer(laterId)

  expect([...systemRequests.answers.keys()]).toEqual([earlierId, laterId])
})

it('does not repeat a running request when the handler restarts', async () => {
  app.fakes.systemRequests.enqueueRequest({ type: 'export', origin: 'other-app' })
  startTestRequestHandler(app).stop()

  await startTestRequestHandler(app).sendRequest({ type: 'enhance' })
  await expect.poll(() => app.systemRequests.listRequests()).toEqual([])

  expect(app.user.sharedFiles).toHaveLength(1)
})
