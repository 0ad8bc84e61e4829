import { queryNumber } from '@/database/rows'
import { UserFacingError } from '@/features/errors/userFacingError'
import { i18n } from '@/i18n'
import type { Database } from '@/services/database'

/** The UI answers this error by opening the Paywall. */
export class ProRequiredError extends UserFacingError {
  constructor(featureName: string) {
    super(`featureName (${featureName}) requires Pro`, i18n.t('errors:proRequired'))
  }
}

/** Reads the cached entitlement, so it works offline. */
export async function hasPro(database: Database): Promise<boolean> {
  return (await queryNumber(database, 'SELECT is_pro FROM entitlement')) === 1
}

export async function requirePro(database: Database, featureName: string): Promise<void> {
  if (!(await hasPro(database))) throw new ProRequiredError(featureName)
}
