import { describeError, UserFacingError } from '@/features/errors/userFacingError'
import type { AppRuntime } from '@/features/runtime/appRuntime'
import { i18n } from '@/i18n'
import { hasErrorCode } from '@/services/serviceError'
import type { QueuedRequest, RequestAnswer } from '@/services/systemIntegration'
import type { Unsubscribe } from '@/services/task'
import { createTaskQueue } from '@/utils/createTaskQueue'
import { logError } from '@/utils/logError'
import { handleEnhance, handleExport, handleRecord } from './handleAction'
import { handleFile, isProfileFile } from './handleFile'
import { isRecorderBusy, type RequestContext } from './requestContext'
import { parseRequest, type SystemRequest } from './systemRequest'

/** An older action was left by a launch that failed, and the user no longer expects it. */
const MAX_ACTION_AGE_MS = 60_000

/** Kept for each runtime, because a handler restarts when Android recreates the activity. */
const claimedIdsByRuntime = new WeakMap<AppRuntime, Set<string>>()

/** Handles each queued request once, starting with those that were queued before the launch. */
export function startRequestHandler(context: RequestContext): Unsubscribe {
  const { runtime, presenter } = context
  const claimedIds = claimedIdsByRuntime.get(runtime) ?? new Set()
  claimedIdsByRuntime.set(runtime, claimedIds)
  const enqueueTask = createTaskQueue()
  const deferredIds = new Set<string>()
  /** A deferred file must not navigate away from the take that has just been saved. */
  const deferredContext = {
    runtime,
    presenter: { ...presenter, openLibrary: () => undefined, openProfiles: () => undefined },
  }

  /** Completes the request with the result of `handle`, or with the reason why it failed. */
  async function answerRequest(id: string, handle: () => Promise<RequestAnswer>): Promise<void> {
    const answer = await handle().catch((error: unknown) => {
      if (!hasErrorCode(error, 'cancelled')) presenter.reportError(error)
      return { errorMessage: describeError(error) }
    })
    await runtime.systemRequests.completeRequest(id, answer).catch(logError)
  }

  function scheduleRequest(request: SystemRequest): void {
    // A file stays queued until the take is saved, so that its import cannot disturb the capture.
    if (request.type === 'file' && isRecorderBusy(runtime)) {
      deferredIds.add(request.id)
      return
    }
    claimedIds.add(request.id)

    const ageMs = runtime.clock.getTimeMs() - request.createdAtMs
    const requestContext = deferredIds.has(request.id) ? deferredContext : context
    const runRequest = (): Promise<void> =>
      answerRequest(request.id, () => handleRequest(requestContext, request, ageMs))
    void (isSerial(request) ? enqueueTask(runRequest) : runRequest())
  }

  function parseOrRefuse(queuedRequest: QueuedRequest): SystemRequest[] {
    try {
      return [parseRequest(queuedRequest)]
    } catch (error) {
      claimedIds.add(queuedRequest.id)
      void answerRequest(queuedRequest.id, () => Promise.reject(error))
      return []
    }
  }

  function drainQueue(): void {
    runtime.systemRequests.listRequests().then((queuedRequests) => {
      queuedRequests
        .filter(({ id }) => !claimedIds.has(id))
        .flatMap(parseOrRefuse)
        .sort((first, second) => first.createdAtMs - second.createdAtMs)
        .forEach(scheduleRequest)
    }, logError)
  }

  const subscriptions = [
    runtime.systemRequests.subscribeToRequests(drainQueue),
    runtime.recorder.state.subscribe((state, previousState) => {
      if (state.status !== previousState.status && !isRecorderBusy(runtime)) drainQueue()
    }),
  ]
  drainQueue()
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}

/**
 * Serial requests keep their order and show one alert at a time. Quick record must not wait, and
 * audio files have the import queue.
 */
function isSerial(request: SystemRequest): boolean {
  if (request.type === 'file') return isProfileFile(request)
  return request.type !== 'record' || request.origin !== 'system'
}

async function handleRequest(
  context: RequestContext,
  request: SystemRequest,
  ageMs: number
): Promise<RequestAnswer> {
  if (request.type === 'file') return handleFile(context, request)
  if (Math.abs(ageMs) > MAX_ACTION_AGE_MS) {
    throw new UserFacingError(
      `ageMs (${ageMs}) exceeds the limit (${MAX_ACTION_AGE_MS})`,
      i18n.t('automation:errors.expired')
    )
  }
  switch (request.type) {
    case 'record':
      return handleRecord(context, request)
    case 'enhance':
      return handleEnhance(context, request)
    case 'export':
      return handleExport(context, request)
  }
}
