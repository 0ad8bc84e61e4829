/** Keeps the files that `value` names from being deleted, until `release` is called. */
export interface Lease<Value> {
  value: Value
  release(): void
}

/** Runs `work` with the leased value, and releases the lease when `work` settles. */
export async function runWithLease<Value, Result>(
  pendingLease: Promise<Lease<Value>>,
  work: (value: Value) => Promise<Result>
): Promise<Result> {
  const lease = await pendingLease
  try {
    return await work(lease.value)
  } finally {
    lease.release()
  }
}

/**
 * Builds one lease from several. `build` passes each lease it acquires to `hold`; they are released
 * together with the result, or at once if `build` rejects.
 */
export async function combineLeases<Value>(
  build: (hold: <Part>(lease: Lease<Part>) => Part) => Promise<Value>
): Promise<Lease<Value>> {
  const heldLeases: Lease<unknown>[] = []
  const release = (): void => heldLeases.splice(0).forEach((lease) => lease.release())
  try {
    const value = await build((lease) => {
      heldLeases.push(lease)
      return lease.value
    })
    return { value, release }
  } catch (error) {
    release()
    throw error
  }
}
