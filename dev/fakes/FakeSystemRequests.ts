import type { QueuedRequest, RequestAnswer, SystemRequests } from '@/services/systemIntegration'
import type { Unsubscribe } from '@/services/task'

/** An in-memory request queue. `enqueueRequest` stands in for the native entry points. */
export class FakeSystemRequests implements SystemRequests {
  /** The answers given so far, by request id. */
  readonly answers = new Map<string, RequestAnswer>()
  private readonly requests = new Map<string, QueuedRequest>()
  private readonly listeners = new Set<() => void>()
  private requestCount = 0

  /** Returns the request's id. `payload` overrides the default `origin` and `createdAtMs`. */
  enqueueRequest(payload: Record<string, unknown>, attachmentUri = ''): string {
    const id = `request-${++this.requestCount}`
    const payloadJson = JSON.stringify({ origin: 'system', createdAtMs: Date.now(), ...payload })
    this.deliverRequest({ id, payloadJson, attachmentUri })
    return id
  }

  /** Queues `request` as it is, also when it has been delivered before. */
  deliverRequest(request: QueuedRequest): void {
    this.requests.set(request.id, request)
    this.listeners.forEach((listener) => listener())
  }

  async listRequests(): Promise<QueuedRequest[]> {
    return [...this.requests.values()]
  }

  async completeRequest(requestId: string, answer: RequestAnswer): Promise<void> {
    this.requests.delete(requestId)
    this.answers.set(requestId, answer)
  }

  subscribeToRequests(listener: () => void): Unsubscribe {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }
}
