import { z } from 'zod'
import { booleanColumn, queryValidRows } from '@/database/rows'
import { hasPro } from '@/features/billing/entitlement'
import type { Database } from '@/services/database'
import { findFreeProfile } from './freeTier'
import { listProfiles, type VoiceProfile } from './profile'

/** A row of the Profiles screen. */
export interface ProfileSummary extends Pick<VoiceProfile, 'id' | 'name' | 'isDefault'> {
  /** Null when the row is corrupt. Such a profile can only be deleted. */
  settings: VoiceProfile['settings'] | null
  recordingCount: number
  /** An extra profile on the free tier: it renders, but cannot be edited or become the default. */
  isLocked: boolean
}

const summaryRowSchema = z.object({
  id: z.string(),
  name: z.string().catch(''),
  isDefault: booleanColumn.catch(false),
  recordingCount: z.number(),
})

const SELECT_SUMMARIES = `
  SELECT id, name, is_default AS isDefault,
    (SELECT count(*) FROM recordings WHERE profile_id = profiles.id AND deleted_at IS NULL)
      + iif(is_default,
          (SELECT count(*) FROM recordings WHERE profile_id IS NULL AND deleted_at IS NULL), 0)
      AS recordingCount
  FROM profiles ORDER BY created_at, id`

/** Lists every profile, oldest first, including those whose settings are corrupt. */
export async function listProfileSummaries(database: Database): Promise<ProfileSummary[]> {
  const [rows, profiles, isPro] = await Promise.all([
    queryValidRows(database, summaryRowSchema, SELECT_SUMMARIES),
    listProfiles(database),
    hasPro(database),
  ])
  const settingsById = new Map(profiles.map((profile) => [profile.id, profile.settings]))
  const freeProfileId = findFreeProfile(profiles)?.id
  return rows.map((row) => ({
    ...row,
    settings: settingsById.get(row.id) ?? null,
    isLocked: !isPro && row.id !== freeProfileId,
  }))
}
