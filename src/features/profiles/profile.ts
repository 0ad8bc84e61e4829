import { z } from 'zod'
import { booleanColumn, jsonColumn, queryNumber, queryValidRows } from '@/database/rows'
import { UserFacingError } from '@/features/errors/userFacingError'
import { getPresetName, NATURAL_PRESET_ID } from '@/features/presets/presets'
import {
  createDefaultSettings,
  soundSettingsSchema,
  type SoundSettings,
} from '@/features/presets/soundSettings'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import type { Database, SqlStatement } from '@/services/database'
import { buildInsertProfileStatement, SELECT_PROFILES } from './profileRows'

/** The same on every phone, so that two synced phones share one built-in profile. */
export const NATURAL_PROFILE_ID = '00000000-0000-4000-8000-000000000001'

/** The part of a profile that the user edits, and that a profile file carries. */
export interface ProfileDraft {
  name: string
  settings: SoundSettings
}

export interface VoiceProfile extends ProfileDraft {
  id: string
  isDefault: boolean
  /** 0 for the built-in profile until the user changes it. */
  updatedAt: number
}

const profileSchema = z
  .object({
    ...soundSettingsSchema.shape,
    referenceSpectrum: jsonColumn(soundSettingsSchema.shape.referenceSpectrum).nullable(),
    id: z.string(),
    name: z.string(),
    isDefault: booleanColumn,
    updatedAt: z.number(),
  })
  .transform(({ id, name, isDefault, updatedAt, ...settings }): VoiceProfile => ({
    id,
    name,
    isDefault,
    updatedAt,
    settings,
  }))

/** The order depends only on synced columns, so two phones with the same rows agree. */
const DEFAULT_PRECEDENCE = 'is_default DESC, updated_at DESC, id'

/** Oldest first. Corrupt rows are left out. */
export function listProfiles(database: Database): Promise<VoiceProfile[]> {
  return queryValidRows(database, profileSchema, `${SELECT_PROFILES} ORDER BY created_at, id`)
}

/** The default first, then the most recently updated. Corrupt rows are left out. */
export function listDefaultCandidates(database: Database): Promise<VoiceProfile[]> {
  const sql = `${SELECT_PROFILES} ORDER BY ${DEFAULT_PRECEDENCE}`
  return queryValidRows(database, profileSchema, sql)
}

/** Returns null for an unknown or corrupt profile. */
async function findProfile(
  database: Database,
  profileId: string | null
): Promise<VoiceProfile | null> {
  const sql = `${SELECT_PROFILES} WHERE id = ?`
  const [profile] = await queryValidRows(database, profileSchema, sql, [profileId])
  return profile ?? null
}

/** Like `findProfile`, but rejects instead of returning null. */
export async function readProfile(database: Database, profileId: string): Promise<VoiceProfile> {
  const profile = await findProfile(database, profileId)
  if (profile) return profile
  throw new UserFacingError(
    `profileId (${profileId}) is unknown or its row is corrupt`,
    i18n.t('profiles:errors.missing')
  )
}

/** A null, unknown or corrupt `profileId` selects the default profile. */
export async function readProfileOrDefault(
  database: Database,
  profileId: string | null
): Promise<VoiceProfile> {
  const profile =
    (await findProfile(database, profileId)) ?? (await listDefaultCandidates(database))[0]
  if (!profile) throw new Error('The profiles table holds no valid row')
  return profile
}

/** Its times are 0, so it never takes the default from a profile that syncs from another phone. */
export function buildInsertNaturalStatement(profileId: string): SqlStatement {
  const draft = {
    name: getPresetName(NATURAL_PRESET_ID),
    settings: createDefaultSettings(NATURAL_PRESET_ID),
  }
  return buildInsertProfileStatement(profileId, draft, 0)
}

/** Makes `profileId` the only default, and writes only the rows that change. */
export function buildSetDefaultStatement(profileId: string): SqlStatement {
  return {
    sql: 'UPDATE profiles SET is_default = (id = ?) WHERE is_default IS NOT (id = ?)',
    parameters: [profileId, profileId],
  }
}

/**
 * Restores the invariant that exactly one valid profile is the default, and recreates Natural when
 * no valid profile is left. It ignores the tier: a phone can sync Pro profiles before its purchase
 * is restored. It writes nothing when the invariant holds.
 */
export async function ensureDefaultProfile({ database }: Pick<AppCore, 'database'>): Promise<void> {
  const [candidate] = await listDefaultCandidates(database)
  if (!candidate) {
    return database.executeBatch([
      buildInsertNaturalStatement(NATURAL_PROFILE_ID),
      buildSetDefaultStatement(NATURAL_PROFILE_ID),
    ])
  }
  const defaultCount = await queryNumber(database, 'SELECT count(*) FROM profiles WHERE is_default')
  if (candidate.isDefault && defaultCount === 1) return
  await database.executeBatch([buildSetDefaultStatement(candidate.id)])
}
