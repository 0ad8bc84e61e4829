import { useEffect, useState } from 'react'
import type { Lease } from '@/features/files/lease'
import type { TaskOptions } from '@/services/task'

type AcquireLease<Value> = (options: TaskOptions) => Promise<Lease<Value>>

/** `value` and `error` are both null while the lease is being acquired. */
export interface LeaseState<Value> {
  value: Value | null
  error: unknown
  /** From 0 to 1 in steps of 0.05, while a missing file is being built; otherwise null. */
  fraction: number | null
}

const PENDING_STATE = { value: null, error: null, fraction: null }

/**
 * Holds a lease while the component is mounted and `key` stays the same; a null key holds none.
 * `key` must cover the inputs of `acquire`. The value of an earlier key is never returned.
 */
export function useLease<Value>(
  key: string | null,
  acquire: AcquireLease<Value>
): LeaseState<Value> {
  const [outcome, setOutcome] = useState<(LeaseState<Value> & { key: string | null }) | null>(null)

  useEffect(() => {
    if (key === null) return
    const controller = new AbortController()
    const { signal } = controller
    let reportedFraction: number | null = null
    let isSettled = false
    function publishState(state: Partial<LeaseState<Value>>): void {
      if (signal.aborted || isSettled) return
      isSettled = state.fraction === undefined
      setOutcome({ key, ...PENDING_STATE, ...state })
    }
    function reportProgress(exactFraction: number): void {
      const fraction = Math.floor(exactFraction * 20) / 20
      if (fraction !== reportedFraction) publishState({ fraction })
      reportedFraction = fraction
    }

    const pendingLease = acquire({ signal, onProgress: reportProgress })
    pendingLease.then(
      ({ value }) => publishState({ value }),
      (error: unknown) => publishState({ error })
    )
    return () => {
      controller.abort()
      setOutcome(null)
      pendingLease.then((lease) => lease.release()).catch(() => undefined)
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The key covers `acquire`.
  }, [key])

  return outcome?.key === key ? outcome : PENDING_STATE
}
