import { queryNumber } from '@/database/rows'
import { requirePro } from '@/features/billing/entitlement'
import { buildStaleRenderStatements } from '@/features/enhancement/renderRequests'
import { soundSettingsSchema } from '@/features/presets/soundSettings'
import type { AppCore } from '@/features/runtime/appCore'
import type { Database } from '@/services/database'
import { createId } from '@/utils/createId'
import { PIN_UNASSIGNED_RECORDINGS } from './assignProfile'
import { findFreeProfile, isFreeEligible } from './freeTier'
import { buildSetDefaultStatement, listProfiles, readProfile, type ProfileDraft } from './profile'
import { buildUniqueName, parseProfileName } from './profileName'
import {
  areSettingsEqual,
  buildInsertProfileStatement,
  buildUpdateProfileStatement,
} from './profileRows'

type ProfileCore = Pick<AppCore, 'database' | 'clock'>

function parseDraft({ name, settings }: ProfileDraft): ProfileDraft {
  return { name: parseProfileName(name), settings: soundSettingsSchema.parse(settings) }
}

async function requireUnlockedProfile(database: Database, profileId: string): Promise<void> {
  if (findFreeProfile(await listProfiles(database))?.id === profileId) return
  await requirePro(database, 'extra profiles')
}

/** Counts the recordings that use the profile, without those in Recently Deleted. */
export function countProfileRecordings(database: Database, profileId: string): Promise<number> {
  return queryNumber(
    database,
    `SELECT count(*) FROM recordings WHERE deleted_at IS NULL
       AND coalesce(profile_id, (SELECT id FROM profiles WHERE is_default)) = ?`,
    [profileId]
  )
}

/**
 * Adds a profile and returns its id. One always exists already, so this needs Pro. A name in use
 * gets a number. Repeating the call with the same `profileId` adds nothing more.
 */
export async function createProfile(
  { database, clock }: ProfileCore,
  draft: ProfileDraft,
  profileId = createId()
): Promise<string> {
  await requirePro(database, 'extra profiles')
  const { name, settings } = parseDraft(draft)
  const otherProfiles = (await listProfiles(database)).filter(({ id }) => id !== profileId)
  const uniqueDraft = { name: buildUniqueName(name, otherProfiles), settings }
  await database.executeBatch([
    buildInsertProfileStatement(profileId, uniqueDraft, clock.getTimeMs()),
  ])
  return profileId
}

export async function duplicateProfile(core: ProfileCore, profileId: string): Promise<string> {
  return createProfile(core, await readProfile(core.database, profileId))
}

/** Returns how many recordings the change updates. A rename alone updates none. */
export async function saveProfile(
  { database, clock }: ProfileCore,
  profileId: string,
  typedDraft: ProfileDraft
): Promise<number> {
  const draft = parseDraft(typedDraft)
  const stored = await readProfile(database, profileId)
  await requireUnlockedProfile(database, profileId)
  if (!isFreeEligible(draft.settings)) await requirePro(database, 'Pro settings')

  const isSoundChanged = !areSettingsEqual(stored.settings, draft.settings)
  if (!isSoundChanged && draft.name === stored.name) return 0
  await database.executeBatch([
    buildUpdateProfileStatement(stored, draft, clock.getTimeMs()),
    ...(isSoundChanged ? buildStaleRenderStatements({ profileId }) : []),
  ])
  return isSoundChanged ? countProfileRecordings(database, profileId) : 0
}

/** Chooses the profile of new recordings. Existing recordings keep their sound. */
export async function setDefaultProfile(
  { database }: ProfileCore,
  profileId: string
): Promise<void> {
  if ((await readProfile(database, profileId)).isDefault) return
  await requireUnlockedProfile(database, profileId)
  await database.executeBatch([PIN_UNASSIGNED_RECORDINGS, buildSetDefaultStatement(profileId)])
}
