import { useEffect, useState } from 'react'
import type { Lease } from '@/features/files/lease'
import type { TaskOptions } from '@/services/task'

type AcquireLease<Value> = (options: TaskOptions) => Promise<Lease<Value>>

/** Both fields are null while the lease is being acquired. */
export interface LeaseState<Value> {
  value: Value | null
  error: unknown
}

/**
 * Holds a lease while the component is mounted and `key` stays the same; a null key holds none.
 * `key` must cover the inputs of `acquire`. The value of an earlier key is never returned.
 */
export function useLease<Value>(
  key: string | null,
  acquire: AcquireLease<Value>
): LeaseState<Value> {
  const [outcome, setOutcome] = useState<(LeaseState<Value> & { key: string }) | null>(null)

  useEffect(() => {
    if (key === null) return
    const controller = new AbortController()
    const { signal } = controller
    const pendingLease = acquire({ signal })
    pendingLease.then(
      ({ value }) => signal.aborted || setOutcome({ key, value, error: null }),
      (error: unknown) => signal.aborted || setOutcome({ key, value: null, error })
    )
    return () => {
      controller.abort()
      setOutcome(null)
      pendingLease.then((lease) => lease.release()).catch(() => undefined)
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The key covers `acquire`.
  }, [key])

  return outcome?.key === key ? outcome : { value: null, error: null }
}
