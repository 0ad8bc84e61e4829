import { JSON_LIST } from '@/database/rows'
import { requirePro } from '@/features/billing/entitlement'
import { buildRenderStatements } from '@/features/enhancement/renderRequests'
import type { AppCore } from '@/features/runtime/appCore'
import type { SqlStatement } from '@/services/database'
import { readProfile } from './profile'

/** A recording without a profile follows the default. Run this before the default changes. */
export const PIN_UNASSIGNED_RECORDINGS: SqlStatement = {
  sql: `UPDATE recordings SET profile_id = (SELECT id FROM profiles WHERE is_default)
        WHERE profile_id IS NULL`,
}

export function buildAssignStatements(recordingIds: string[], profileId: string): SqlStatement[] {
  return [
    {
      sql: `UPDATE recordings SET profile_id = ? WHERE id IN ${JSON_LIST} AND profile_id IS NOT ?`,
      parameters: [profileId, JSON.stringify(recordingIds), profileId],
    },
    ...buildRenderStatements(recordingIds),
  ]
}

/** Gives the recordings a profile and queues their renders. More than one at once needs Pro. */
export async function assignProfile(
  { database }: Pick<AppCore, 'database'>,
  recordingIds: string[],
  profileId: string
): Promise<void> {
  if (recordingIds.length > 1) await requirePro(database, 'batch apply')
  await readProfile(database, profileId)
  await database.executeBatch(buildAssignStatements(recordingIds, profileId))
}
