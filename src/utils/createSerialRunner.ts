export interface SerialRunner {
  /** Runs the task once more after any run in progress. Requests that are waiting share one run. */
  requestRun(): Promise<void>
  /** Resolves when every requested run has settled. */
  waitUntilIdle(): Promise<void>
}

/** Wraps `task` so that its runs never overlap. */
export function createSerialRunner(task: () => Promise<void>): SerialRunner {
  let lastRun = Promise.resolve()
  let waitingRun: Promise<void> | null = null

  return {
    requestRun() {
      if (!waitingRun) {
        waitingRun = lastRun.then(() => {
          waitingRun = null
          return task()
        })
        // The requester receives the rejection; the next run starts regardless.
        lastRun = waitingRun.catch(() => undefined)
      }
      return waitingRun
    },
    async waitUntilIdle() {
      let awaitedRun
      while (awaitedRun !== lastRun) {
        awaitedRun = lastRun
        await awaitedRun
      }
    },
  }
}
