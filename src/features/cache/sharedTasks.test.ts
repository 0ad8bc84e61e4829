import { expect, it } from 'vitest'
import { createSharedTasks } from './sharedTasks'

const MICROTASK_COUNTS = [0, 1, 2, 3, 4, 5, 6, 7, 8]

async function waitForMicrotasks(count: number) {
  for (let index = 0; index < count; index++) await Promise.resolve()
}

it.each(MICROTASK_COUNTS)(
  'releases the result of a task that is aborted %d microtasks after it ends',
  async (microtaskCount) => {
    const runSharedTask = createSharedTasks()
    const controller = new AbortController()
    let releaseCount = 0
    const task = async () => ({ value: null, release: () => void releaseCount++ })
    runSharedTask('key', task, { signal: controller.signal }).then(
      (lease) => lease.release(),
      () => undefined
    )

    await waitForMicrotasks(microtaskCount)
    controller.abort()
    await new Promise((resolve) => setImmediate(resolve))

    expect(releaseCount).toBe(1)
  }
)
