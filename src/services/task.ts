import { ServiceError } from './serviceError'

/** Options of long-running work. An aborted `signal` rejects with the code `cancelled`. */
export interface TaskOptions {
  signal?: AbortSignal
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void
}

export type Unsubscribe = () => void

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new ServiceError('cancelled', 'The task was cancelled')
}

/** Returns options for one step that covers `startFraction` to `endFraction` of the whole task. */
export function scaleProgress(
  options: TaskOptions,
  startFraction: number,
  endFraction: number
): TaskOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) =>
      options.onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  }
}

/** Returns `options` with its progress also going to `listener`. */
export function addProgressListener(
  options: TaskOptions,
  listener: (fraction: number) => void
): TaskOptions {
  return {
    signal: options.signal,
    onProgress(fraction) {
      listener(fraction)
      options.onProgress?.(fraction)
    },
  }
}
