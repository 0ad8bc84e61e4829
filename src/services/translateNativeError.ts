import { ServiceError } from './serviceError'

/** SQLite's message, POSIX's name and message, and Cocoa's NSFileWriteOutOfSpaceError. */
const DISK_FULL_PATTERN = /disk is full|ENOSPC|No space left|NSCocoaErrorDomain:?640\b/i
/** POSIX's name, and Cocoa's NSFileNoSuchFileError and NSFileReadNoSuchFileError. */
const FILE_NOT_FOUND_PATTERN = /ENOENT|NSCocoaErrorDomain:?(4|260)\b/i

/** Gives an error of a storage library the `ServiceError` code that features branch on. */
export function translateNativeError(error: unknown): ServiceError {
  if (error instanceof ServiceError) return error
  const { code = '', message = String(error) } = error as { code?: string; message?: string }
  const description = `${code} ${message}`
  if (DISK_FULL_PATTERN.test(description)) return new ServiceError('disk-full', message)
  if (FILE_NOT_FOUND_PATTERN.test(description)) return new ServiceError('file-not-found', message)
  return new ServiceError('failed', message)
}

/** For `promise.catch`. */
export function rethrowAsServiceError(error: unknown): never {
  throw translateNativeError(error)
}
