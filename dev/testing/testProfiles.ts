import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { getPresetName } from '@/features/presets/presets'
import { createDefaultSettings, type SoundSettings } from '@/features/presets/soundSettings'
import type { ProfileDraft } from '@/features/profiles/profile'
import { createProfile } from '@/features/profiles/updateProfile'

/** Returns a draft that is named after its preset. */
export function buildTestDraft(
  presetId: string,
  changes: Partial<SoundSettings> = {}
): ProfileDraft {
  return {
    name: getPresetName(presetId),
    settings: { ...createDefaultSettings(presetId), ...changes },
  }
}

/** Adds a profile that is named after its preset, and returns its id. `app` must have Pro. */
export function addTestProfile(
  app: HeadlessApp,
  presetId: string,
  changes?: Partial<SoundSettings>
): Promise<string> {
  return createProfile(app, buildTestDraft(presetId, changes))
}
