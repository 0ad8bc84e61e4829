import { PIN_UNASSIGNED_RECORDINGS } from '@/features/profiles/assignProfile'
import { buildFreeDefaultStatements } from '@/features/profiles/freeTier'
import { listProfiles } from '@/features/profiles/profile'
import type { AppCore } from '@/features/runtime/appCore'
import type { SqlStatement } from '@/services/database'
import { hasPro } from './entitlement'

type EntitlementCore = Pick<AppCore, 'database' | 'clock'>

/** A null `purchasedAt` means the free tier. */
function buildEntitlementStatement(purchasedAt: number | null, nowMs: number): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO entitlement (id, is_pro, purchased_at, last_verified_at)
          VALUES (1, ?, ?, ?)`,
    parameters: [Number(purchasedAt !== null), purchasedAt, nowMs],
  }
}

export function grantEntitlement(core: EntitlementCore, purchasedAt: number): Promise<void> {
  return core.database.executeBatch([
    buildEntitlementStatement(purchasedAt, core.clock.getTimeMs()),
  ])
}

/**
 * Removes Pro, and reverts the default to the free tier's profile. A phone that never had Pro keeps
 * its default, which may have synced from a phone that has it.
 */
export async function revokeEntitlement({ database, clock }: EntitlementCore): Promise<void> {
  if (!(await hasPro(database))) return
  await database.executeBatch([
    buildEntitlementStatement(null, clock.getTimeMs()),
    PIN_UNASSIGNED_RECORDINGS,
    ...buildFreeDefaultStatements(await listProfiles(database)),
  ])
}
