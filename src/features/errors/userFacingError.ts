import { i18n } from '@/i18n'
import { ServiceError } from '@/services/serviceError'

/** A refusal with a cause that the user can act on. `message` stays technical. */
export class UserFacingError extends Error {
  readonly userMessage: string

  constructor(message: string, userMessage: string) {
    super(message)
    this.name = 'UserFacingError'
    this.userMessage = userMessage
  }
}

/** Returns the translated text to show for any error. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.userMessage
  const code = error instanceof ServiceError ? error.code : 'failed'
  return i18n.t(code, { ns: 'errors' })
}
