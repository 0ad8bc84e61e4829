import { hasPro, ProRequiredError } from '@/features/billing/entitlement'
import { buildFileName } from '@/features/export/fileNames'
import { createRetainedDirectory, runInTemporaryDirectory } from '@/features/files/temporaryFiles'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import type { IncomingFile } from '@/services/userInterface'
import { findFreeProfile, isFreeEligible } from './freeTier'
import { listProfiles, readProfile, type ProfileDraft, type VoiceProfile } from './profile'
import {
  checkProfileFileSize,
  formatProfileFile,
  parseProfileFile,
  PROFILE_FILE_EXTENSION,
} from './profileFile'
import { countProfileRecordings, createProfile, saveProfile } from './updateProfile'

/** Writes the profile file, and opens the share sheet with it. */
export async function shareProfile(core: AppCore, profileId: string): Promise<void> {
  const profile = await readProfile(core.database, profileId)
  const directory = await createRetainedDirectory(core.fileSystem)
  const path = `${directory}/${buildFileName(profile.name, PROFILE_FILE_EXTENSION)}`
  await core.fileSystem.writeText(path, formatProfileFile(profile))
  // Some apps rename an attachment to suit a specific MIME type, which would lose the extension.
  await core.shareSheet.shareFiles([{ path, mimeType: 'application/octet-stream' }])
}

async function readProfileFile(core: AppCore, file: IncomingFile): Promise<ProfileDraft> {
  checkProfileFileSize(file.sizeBytes ?? 0)
  return runInTemporaryDirectory(core.fileSystem, async (directory) => {
    const path = `${directory}/profile`
    await core.documentPicker.copyDocument(file, path)
    checkProfileFileSize(await core.fileSystem.getFileSize(path))
    return parseProfileFile(await core.fileSystem.readText(path))
  })
}

async function confirmReplacement(
  core: AppCore,
  profile: VoiceProfile,
  draft: ProfileDraft
): Promise<boolean> {
  const count = await countProfileRecordings(core.database, profile.id)
  const sentences = [
    i18n.t('profiles:replace.message', { name: draft.name }),
    count > 0 && i18n.t('profiles:replace.recordingsChange', { count }),
  ]
  return core.alerts.requestConfirmation({
    title: i18n.t('profiles:replace.title', { name: profile.name }),
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: i18n.t('profiles:replace.confirm'),
    cancelLabel: i18n.t('profiles:replace.keepBoth'),
    isDestructive: true,
  })
}

/** Resolves to the id of the replaced profile. */
async function replaceFreeProfile(core: AppCore, draft: ProfileDraft): Promise<string> {
  const profile = findFreeProfile(await listProfiles(core.database))
  const isReplacing =
    profile && isFreeEligible(draft.settings) && (await confirmReplacement(core, profile, draft))
  if (!isReplacing) throw new ProRequiredError('profile import')
  await saveProfile(core, profile.id, draft)
  return profile.id
}

/**
 * Adds the file's profile. The free tier is offered to replace its one profile when the file uses
 * only free settings, and otherwise gets a `ProRequiredError`. A refused file changes nothing.
 */
export async function importProfileFile(core: AppCore, file: IncomingFile): Promise<VoiceProfile> {
  const draft = await readProfileFile(core, file)
  const profileId = (await hasPro(core.database))
    ? await createProfile(core, draft)
    : await replaceFreeProfile(core, draft)
  return readProfile(core.database, profileId)
}
