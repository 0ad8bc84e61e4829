export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs each task after all earlier ones have settled. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = lastTask.then(task)
    lastTask = result.catch(() => undefined)
    return result
  }
}
