import { expect, onTestFinished } from 'vitest'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { startRequestHandler } from '@/features/automation/requestHandler'
import { ProRequiredError } from '@/features/billing/entitlement'
import { describeError } from '@/features/errors/userFacingError'
import type { RequestAnswer } from '@/services/systemIntegration'

interface TestRequestHandler {
  /** The screens that the handler opened and the errors that it showed, in order. */
  presented: string[]
  waitForAnswer(requestId: string): Promise<RequestAnswer | undefined>
  /** Enqueues a request, and waits for its answer. */
  sendRequest(
    payload: Record<string, unknown>,
    attachmentUri?: string
  ): Promise<RequestAnswer | undefined>
  stop(): void
}

/** Starts the system request handler on `app`. It stops when the current test ends. */
export function startTestRequestHandler(app: HeadlessApp): TestRequestHandler {
  const { systemRequests } = app.fakes
  const presented: string[] = []
  const stop = startRequestHandler({
    runtime: app,
    presenter: {
      startRecorder: () => presented.push('Recorder'),
      openRecording: () => presented.push('RecordingDetail'),
      openLibrary: () => presented.push('Library'),
      openProfiles: () => presented.push('Profiles'),
      showMessage: () => undefined,
      reportError: (error) =>
        presented.push(error instanceof ProRequiredError ? 'Paywall' : describeError(error)),
    },
  })
  onTestFinished(stop)

  async function waitForAnswer(requestId: string): Promise<RequestAnswer | undefined> {
    await expect.poll(() => systemRequests.answers.has(requestId)).toBe(true)
    return systemRequests.answers.get(requestId)
  }

  return {
    presented,
    waitForAnswer,
    sendRequest: (payload, attachmentUri) =>
      waitForAnswer(systemRequests.enqueueRequest(payload, attachmentUri)),
    stop,
  }
}
