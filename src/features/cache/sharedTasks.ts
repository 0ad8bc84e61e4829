import type { Lease } from '@/features/files/lease'
import { ServiceError } from '@/services/serviceError'
import { throwIfAborted, type TaskOptions } from '@/services/task'

interface SharedTask {
  controller: AbortController
  /** The options of each caller that is waiting for the result or holds a lease on it. */
  callers: Set<TaskOptions>
  result: Promise<Lease<unknown>>
}

export type RunSharedTask = <Value>(
  key: string,
  task: (options: TaskOptions) => Promise<Lease<Value>>,
  options: TaskOptions
) => Promise<Lease<Value>>

/**
 * Returns a function through which concurrent callers with the same `key` share one run of `task`.
 * The run is aborted, and its lease released, once every caller has aborted or released.
 */
export function createSharedTasks(): RunSharedTask {
  const runningTasks = new Map<string, SharedTask>()

  function forgetTask(key: string, sharedTask: SharedTask): void {
    if (runningTasks.get(key) === sharedTask) runningTasks.delete(key)
  }

  function startTask(
    key: string,
    task: (options: TaskOptions) => Promise<Lease<unknown>>
  ): SharedTask {
    const controller = new AbortController()
    const callers = new Set<TaskOptions>()
    const result = task({
      signal: controller.signal,
      onProgress: (fraction) => callers.forEach((caller) => caller.onProgress?.(fraction)),
    }).finally(() => forgetTask(key, sharedTask))
    const sharedTask = { controller, callers, result }
    runningTasks.set(key, sharedTask)
    return sharedTask
  }

  return async <Value>(
    key: string,
    task: (options: TaskOptions) => Promise<Lease<Value>>,
    options: TaskOptions
  ) => {
    throwIfAborted(options.signal)
    const sharedTask = runningTasks.get(key) ?? startTask(key, task)
    const caller = { ...options }
    sharedTask.callers.add(caller)

    const leaveTask = async (): Promise<void> => {
      if (!sharedTask.callers.delete(caller) || sharedTask.callers.size > 0) return
      forgetTask(key, sharedTask)
      sharedTask.controller.abort()
      // The callers have already received any rejection.
      const lease = await sharedTask.result.catch(() => null)
      lease?.release()
    }

    return new Promise<Lease<Value>>((resolve, reject) => {
      // The last caller waits for the aborted run, so that its partial file is gone on rejection.
      const handleAbort = (): void =>
        void leaveTask().then(() => reject(new ServiceError('cancelled', 'The task was cancelled')))
      options.signal?.addEventListener('abort', handleAbort)
      // The listener is removed in the tick that settles, so that no abort falls between the two.
      const removeListener = (): void => options.signal?.removeEventListener('abort', handleAbort)
      sharedTask.result.then(
        (lease) => {
          removeListener()
          if (options.signal?.aborted) return
          resolve({ value: lease.value as Value, release: () => void leaveTask() })
        },
        (error: unknown) => {
          removeListener()
          reject(error)
        }
      )
    })
  }
}
