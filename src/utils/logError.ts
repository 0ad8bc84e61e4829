/** Logs the failure of background work that is retried later and has no screen to report to. */
export function logError(error: unknown): void {
  console.warn(error)
}
