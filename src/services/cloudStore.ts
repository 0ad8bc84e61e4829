/**
 * A flat set of named objects in the user's own cloud storage. Calls reject with a `ServiceError`:
 * `offline`, `cloud-full`, `cloud-signed-out`, `cancelled` or `failed`.
 */
export interface CloudStore {
  /** The name that the user knows the storage by. */
  readonly providerName: string
  /** Asks for access to the account, if the app lacks it and the system has a prompt for it. */
  requestAccess(): Promise<void>
  /** Opens the place where the user signs in, or frees up space. */
  openAccount(purpose: 'sign-in' | 'manage-storage'): Promise<void>
  /** Names the objects that the provider holds. Another phone's objects can appear late. */
  listObjects(): Promise<string[]>
  /** Creates or replaces an object, and resolves only once the provider has all of it. The caller then reuses `bytes`. */
  putObject(name: string, bytes: Uint8Array, signal?: AbortSignal): Promise<void>
  /** Resolves to null for a missing object. May return a view of `buffer`. */
  getObject(name: string, signal?: AbortSignal, buffer?: ArrayBuffer): Promise<Uint8Array | null>
  /** Accepts a missing object. */
  deleteObject(name: string): Promise<void>
}
