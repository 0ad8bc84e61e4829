import { requestQueue } from '@tonewell/system-integration'
import type { SystemRequests } from '@/services/systemIntegration'

export function createSystemRequests(): SystemRequests {
  const listeners = new Set<() => void>()
  requestQueue.setRequestListener(() => listeners.forEach((listener) => listener()))

  return {
    listRequests: () => requestQueue.listRequests(),
    completeRequest: (requestId, answer) =>
      requestQueue.completeRequest(requestId, JSON.stringify(answer)),
    subscribeToRequests(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
