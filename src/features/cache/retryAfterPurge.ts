import { hasErrorCode } from '@/services/serviceError'

/**
 * Runs `work` a second time if a file disappears under it. The system can purge the cache directory
 * whenever the app is suspended, and the second run rebuilds what it needs.
 */
export function retryAfterPurge<Result>(work: () => Promise<Result>): Promise<Result> {
  return work().catch((error: unknown) => {
    if (hasErrorCode(error, 'file-not-found')) return work()
    throw error
  })
}
