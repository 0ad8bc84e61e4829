import { z } from 'zod'
import { booleanColumn, jsonColumn, queryOneRow } from '@/database/rows'
import { getPresetName, NATURAL_PRESET_ID } from '@/features/presets/presets'
import {
  createDefaultSettings,
  soundSettingsSchema,
  type SoundSettings,
} from '@/features/presets/soundSettings'
import type { AppCore } from '@/features/runtime/appCore'
import type { Database } from '@/services/database'

/** The same on every phone, so that two synced phones share one built-in profile. */
export const NATURAL_PROFILE_ID = '00000000-0000-4000-8000-000000000001'

export interface VoiceProfile {
  id: string
  name: string
  isDefault: boolean
  updatedAt: number
  settings: SoundSettings
}

const profileSchema = z.object({
  id: z.string(),
  name: z.string(),
  isDefault: booleanColumn,
  updatedAt: z.number(),
  settings: jsonColumn(soundSettingsSchema),
})

const SELECT_PROFILES = `
  SELECT id, name, is_default AS isDefault, updated_at AS updatedAt,
    json_object(
      'presetId', preset_id, 'intensity', intensity, 'warmth', warmth, 'clarity', clarity,
      'presence', presence, 'body', body, 'room', room, 'noiseRemoval', noise_removal,
      'tuning', tuning, 'deEssing', de_essing, 'compression', compression, 'lowCut', low_cut,
      'referenceSpectrum', json(reference_spectrum)) AS settings
  FROM profiles`

/** A null or unknown `profileId` selects the default profile. */
export async function readProfileOrDefault(
  database: Database,
  profileId: string | null
): Promise<VoiceProfile> {
  const sql = `${SELECT_PROFILES} ORDER BY id IS ? DESC, is_default DESC LIMIT 1`
  const profile = await queryOneRow(database, profileSchema, sql, [profileId])
  if (!profile) throw new Error('The profiles table is empty')
  return profile
}

/** Creates the built-in Natural profile as the default when no profile exists. */
export async function ensureDefaultProfile({ database, clock }: AppCore): Promise<void> {
  const { intensity } = createDefaultSettings(NATURAL_PRESET_ID)
  const nowMs = clock.getTimeMs()
  await database.executeBatch([
    {
      sql: `INSERT INTO profiles (id, name, preset_id, intensity, is_default, created_at, updated_at)
            SELECT ?, ?, ?, ?, 1, ?, ? WHERE NOT EXISTS (SELECT 1 FROM profiles)`,
      parameters: [
        NATURAL_PROFILE_ID,
        getPresetName(NATURAL_PRESET_ID),
        NATURAL_PRESET_ID,
        intensity,
        nowMs,
        nowMs,
      ],
    },
  ])
}
