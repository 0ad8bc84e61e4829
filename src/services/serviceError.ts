export type ServiceErrorCode =
  | 'cancelled'
  | 'disk-full'
  | 'file-not-found'
  /** The file holds no audio that this device can decode. */
  | 'unsupported-format'
  /** The audio exceeds the limit on duration, channel count or sample rate. */
  | 'limit-exceeded'
  /** The system encoder or decoder is missing. */
  | 'codec-unavailable'
  | 'offline'
  | 'cloud-full'
  | 'cloud-signed-out'
  | 'failed'

/** The error with which a service rejects, so that features can branch on `code`. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode

  constructor(code: ServiceErrorCode, message: string) {
    super(message)
    this.name = 'ServiceError'
    this.code = code
  }
}

export function hasErrorCode(error: unknown, code: ServiceErrorCode): boolean {
  return error instanceof ServiceError && error.code === code
}
