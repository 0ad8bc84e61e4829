import type { HostServices } from '@dev/host/hostServices'

export const RPC_PATH = '/host-rpc'
/** A query parameter of `RPC_PATH` that empties the data directory before the first call. */
export const ERASE_PARAMETER = 'erase'

export type HostServiceName = keyof HostServices

export interface ServiceCall {
  serviceName: HostServiceName
  methodName: string
  args: unknown[]
  /** Present when `args[argumentIndex]` stands for a `TaskOptions`. */
  task?: { id: number; argumentIndex: number }
}

export interface HostDescription {
  dataDirectory: string
  cacheDirectory: string
  cloudDirectory: string
}

export interface ServerFunctions {
  describeHost(): HostDescription
  callService(call: ServiceCall): Promise<unknown>
  cancelTask(taskId: number): void
}

export interface ClientFunctions {
  reportProgress(taskId: number, fraction: number): void
}
