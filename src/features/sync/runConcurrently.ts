import { throwIfAborted, type TaskOptions } from '@/services/task'

/** Hides the latency of the cloud, and bounds the number of chunks in memory. */
const WORKER_COUNT = 4

/**
 * Runs `work` on each input, a few at a time. After a failure no further input starts, and the
 * first error is thrown once the running ones have settled.
 */
export async function runConcurrently<Input>(
  inputs: Input[],
  work: (input: Input, onProgress: (fraction: number) => void) => Promise<void>,
  options: TaskOptions = {}
): Promise<void> {
  const errors: unknown[] = []
  let nextIndex = 0
  let finishedAmount = 0

  async function runInput(input: Input): Promise<void> {
    let reportedFraction = 0
    function reportProgress(fraction: number): void {
      finishedAmount += fraction - reportedFraction
      reportedFraction = fraction
      options.onProgress?.(finishedAmount / inputs.length)
    }
    throwIfAborted(options.signal)
    await work(input, reportProgress)
    reportProgress(1)
  }

  async function runWorker(): Promise<void> {
    while (errors.length === 0 && nextIndex < inputs.length) {
      await runInput(inputs[nextIndex++] as Input).catch((error: unknown) => errors.push(error))
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker))
  if (errors.length > 0) throw errors[0]
}
