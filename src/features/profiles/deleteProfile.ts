import { hasPro } from '@/features/billing/entitlement'
import { buildStaleRenderStatements } from '@/features/enhancement/renderRequests'
import { getPresetName, NATURAL_PRESET_ID } from '@/features/presets/presets'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import type { Database } from '@/services/database'
import { PIN_UNASSIGNED_RECORDINGS } from './assignProfile'
import { buildFreeDefaultStatements, findFreeProfile } from './freeTier'
import {
  buildSetDefaultStatement,
  listDefaultCandidates,
  listProfiles,
  type VoiceProfile,
} from './profile'
import { countProfileRecordings } from './updateProfile'

async function listRemainingProfiles(
  database: Database,
  deletedProfileId: string
): Promise<VoiceProfile[]> {
  return (await listProfiles(database)).filter(({ id }) => id !== deletedProfileId)
}

/** Returns the default once `deletedProfileId` is gone, or null when Natural is recreated. */
async function findNextDefault(
  database: Database,
  deletedProfileId: string
): Promise<VoiceProfile | null> {
  const candidate = (await listDefaultCandidates(database)).find(
    ({ id }) => id !== deletedProfileId
  )
  if (!candidate) return null
  if (candidate.isDefault || (await hasPro(database))) return candidate
  return findFreeProfile(await listRemainingProfiles(database, deletedProfileId))
}

/** Moves the profile's recordings to the default. It also deletes a corrupt profile. */
export async function deleteProfile(
  { database }: Pick<AppCore, 'database'>,
  profileId: string
): Promise<void> {
  const nextDefault = await findNextDefault(database, profileId)
  await database.executeBatch([
    ...buildStaleRenderStatements({ profileId }),
    // The foreign key sets `profile_id` of its recordings to null.
    { sql: 'DELETE FROM profiles WHERE id = ?', parameters: [profileId] },
    ...(nextDefault
      ? [buildSetDefaultStatement(nextDefault.id)]
      : buildFreeDefaultStatements(await listRemainingProfiles(database, profileId))),
    PIN_UNASSIGNED_RECORDINGS,
  ])
}

/** Asks the user, saying where the recordings go. Resolves to true when the profile was deleted. */
export async function confirmAndDeleteProfile(
  core: Pick<AppCore, 'database' | 'alerts'>,
  profile: Pick<VoiceProfile, 'id' | 'name' | 'isDefault'>
): Promise<boolean> {
  const count = await countProfileRecordings(core.database, profile.id)
  const nextDefault = await findNextDefault(core.database, profile.id)
  const defaultName = nextDefault?.name ?? getPresetName(NATURAL_PRESET_ID)
  const defaultKey = nextDefault ? 'profiles:delete.nextDefault' : 'profiles:delete.newDefault'
  const sentences = [
    profile.isDefault && i18n.t(defaultKey, { defaultName }),
    count > 0 && i18n.t('profiles:delete.recordingsMove', { count, defaultName }),
    i18n.t('profiles:delete.irreversible'),
  ]
  const isConfirmed = await core.alerts.requestConfirmation({
    title: i18n.t('profiles:delete.title', { name: profile.name }),
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: i18n.t('delete'),
    cancelLabel: i18n.t('cancel'),
    isDestructive: true,
  })
  if (isConfirmed) await deleteProfile(core, profile.id)
  return isConfirmed
}
