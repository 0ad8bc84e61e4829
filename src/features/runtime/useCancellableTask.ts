import { useEffect, useRef, useState } from 'react'
import type { TaskOptions } from '@/services/task'

interface CancellableTask {
  /** From 0 to 1 in steps of 0.01; null while no task runs. */
  fraction: number | null
  /** Cancels any running task, then runs `work`. */
  runTask<Result>(work: (options: Required<TaskOptions>) => Promise<Result>): Promise<Result>
  cancelTask(): void
}

/** Runs one task at a time, and cancels it when the component unmounts. */
export function useCancellableTask(): CancellableTask {
  const controllerRef = useRef<AbortController | null>(null)
  const [fraction, setFraction] = useState<number | null>(null)
  useEffect(() => () => controllerRef.current?.abort(), [])

  function cancelTask(): void {
    controllerRef.current?.abort()
    setFraction(null)
  }

  const runTask: CancellableTask['runTask'] = (work) => {
    cancelTask()
    const controller = new AbortController()
    const { signal } = controller
    const reportFraction = (value: number | null): void => {
      if (!signal.aborted) setFraction(value && Math.round(value * 100) / 100)
    }
    controllerRef.current = controller
    reportFraction(0)
    return work({ signal, onProgress: reportFraction }).finally(() => reportFraction(null))
  }

  return { fraction, runTask, cancelTask }
}
