import { getPreset } from '@/features/presets/presets'
import type { SoundSettings } from '@/features/presets/soundSettings'
import type { SqlStatement } from '@/services/database'
import { createId } from '@/utils/createId'
import {
  buildInsertNaturalStatement,
  buildSetDefaultStatement,
  NATURAL_PROFILE_ID,
  type VoiceProfile,
} from './profile'

export const FREE_PROFILE_LIMIT = 1

export const ADVANCED_SETTING_NAMES = ['deEssing', 'compression', 'lowCut'] as const

const PRO_SETTING_NAMES = ['noiseRemoval', 'tuning', ...ADVANCED_SETTING_NAMES] as const

export type ProSettingName = 'presetId' | (typeof PRO_SETTING_NAMES)[number]

/** Returns the settings whose current value needs Pro. */
export function listProSettings(settings: SoundSettings): ProSettingName[] {
  const proSliders = PRO_SETTING_NAMES.filter((name) => settings[name] !== 0)
  return getPreset(settings.presetId).proOnly ? ['presetId', ...proSliders] : proSliders
}

export function isFreeEligible(settings: SoundSettings): boolean {
  return listProSettings(settings).length === 0
}

/** Returns the one profile that the free tier can edit. `profiles` must be oldest first. */
export function findFreeProfile(profiles: VoiceProfile[]): VoiceProfile | null {
  return profiles.find((profile) => isFreeEligible(profile.settings)) ?? null
}

/** Makes the free tier's profile the default, and recreates Natural when `profiles` has none. */
export function buildFreeDefaultStatements(profiles: VoiceProfile[]): SqlStatement[] {
  const freeProfile = findFreeProfile(profiles)
  if (freeProfile) return [buildSetDefaultStatement(freeProfile.id)]

  // The user may have given the built-in profile Pro settings, which must be kept.
  const isBuiltInIdUsed = profiles.some((profile) => profile.id === NATURAL_PROFILE_ID)
  const profileId = isBuiltInIdUsed ? createId() : NATURAL_PROFILE_ID
  return [buildInsertNaturalStatement(profileId), buildSetDefaultStatement(profileId)]
}
