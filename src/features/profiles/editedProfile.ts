import { getPresetName } from '@/features/presets/presets'
import { createDefaultSettings } from '@/features/presets/soundSettings'
import { createId } from '@/utils/createId'
import type { ProfileDraft } from './profile'
import { buildUniqueName } from './profileName'
import { areSettingsEqual } from './profileRows'
import type { ProfileSummary } from './profileSummaries'

/** A profile as the editor opened it. A new one has its id already, so it is saved only once. */
export interface EditedProfile extends ProfileDraft {
  id: string
}

/** Returns null when `target` names a profile that is missing or corrupt. */
export function buildEditedProfile(
  target: { profileId: string } | { presetId: string },
  profiles: ProfileSummary[]
): EditedProfile | null {
  if ('presetId' in target) {
    return {
      id: createId(),
      name: buildUniqueName(getPresetName(target.presetId), profiles),
      settings: createDefaultSettings(target.presetId),
    }
  }
  const profile = profiles.find(({ id }) => id === target.profileId)
  if (!profile?.settings) return null
  return { id: profile.id, name: profile.name, settings: profile.settings }
}

/** Keeps the sliders. A profile that is named after its preset takes the new preset's name. */
export function changePreset({ name, settings }: ProfileDraft, presetId: string): ProfileDraft {
  return {
    name: name === getPresetName(settings.presetId) ? getPresetName(presetId) : name,
    settings: { ...settings, presetId },
  }
}

export function areDraftsEqual(first: ProfileDraft, second: ProfileDraft): boolean {
  return first.name === second.name && areSettingsEqual(first.settings, second.settings)
}
