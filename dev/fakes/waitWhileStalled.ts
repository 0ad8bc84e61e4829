import { throwIfAborted, type TaskOptions } from '@/services/task'
import type { FakeControls, FakeControlValues } from './fakeControls'

/** Reports half progress and waits while the control is `stalled`. Rejects when aborted. */
export async function waitWhileStalled(
  controls: FakeControls,
  controlName: keyof FakeControlValues,
  options: TaskOptions = {}
): Promise<void> {
  while (controls.getState()[controlName] === 'stalled') {
    throwIfAborted(options.signal)
    options.onProgress?.(0.5)
    await new Promise<void>((resolve) => {
      const unsubscribe = controls.subscribe(() => resumeTask())
      function resumeTask(): void {
        unsubscribe()
        options.signal?.removeEventListener('abort', resumeTask)
        resolve()
      }
      options.signal?.addEventListener('abort', resumeTask)
    })
  }
  throwIfAborted(options.signal)
}
