import type { SoundSettings } from '@/features/presets/soundSettings'
import type { SqlStatement, SqlValue } from '@/services/database'
import type { ProfileDraft } from './profile'

const SETTING_COLUMNS: Record<keyof SoundSettings, string> = {
  presetId: 'preset_id',
  intensity: 'intensity',
  warmth: 'warmth',
  clarity: 'clarity',
  presence: 'presence',
  body: 'body',
  room: 'room',
  noiseRemoval: 'noise_removal',
  tuning: 'tuning',
  deEssing: 'de_essing',
  compression: 'compression',
  lowCut: 'low_cut',
  referenceSpectrum: 'reference_spectrum',
}

const SETTING_NAMES = Object.keys(SETTING_COLUMNS) as (keyof SoundSettings)[]

export const SELECT_PROFILES = `
  SELECT id, name, is_default AS isDefault, updated_at AS updatedAt,
    ${SETTING_NAMES.map((name) => `${SETTING_COLUMNS[name]} AS ${name}`).join(', ')}
  FROM profiles`

type ColumnValue = [column: string, value: SqlValue]

function encodeSetting(value: SoundSettings[keyof SoundSettings]): SqlValue {
  return Array.isArray(value) ? JSON.stringify(value) : value
}

function listColumnValues({ name, settings }: ProfileDraft): ColumnValue[] {
  return [
    ['name', name],
    ...SETTING_NAMES.map((settingName): ColumnValue => [
      SETTING_COLUMNS[settingName],
      encodeSetting(settings[settingName]),
    ]),
  ]
}

export function areSettingsEqual(first: SoundSettings, second: SoundSettings): boolean {
  return SETTING_NAMES.every((name) => encodeSetting(first[name]) === encodeSetting(second[name]))
}

/** Overwrites a row that has `profileId`, and keeps its recordings and its default mark. */
export function buildInsertProfileStatement(
  profileId: string,
  draft: ProfileDraft,
  timeMs: number
): SqlStatement {
  const columnValues: ColumnValue[] = [
    ...listColumnValues(draft),
    ['created_at', timeMs],
    ['updated_at', timeMs],
  ]
  const columns = columnValues.map(([column]) => column)
  return {
    sql: `INSERT INTO profiles (id, ${columns.join(', ')})
          VALUES (?, ${columns.map(() => '?').join(', ')})
          ON CONFLICT (id) DO UPDATE
          SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    parameters: [profileId, ...columnValues.map(([, value]) => value)],
  }
}

/** Writes only the columns in which `draft` differs from `stored`, because sync merges by field. */
export function buildUpdateProfileStatement(
  stored: ProfileDraft & { id: string },
  draft: ProfileDraft,
  timeMs: number
): SqlStatement {
  const storedValues = new Map(listColumnValues(stored))
  const changes: ColumnValue[] = [
    ...listColumnValues(draft).filter(([column, value]) => value !== storedValues.get(column)),
    ['updated_at', timeMs],
  ]
  return {
    sql: `UPDATE profiles SET ${changes.map(([column]) => `${column} = ?`).join(', ')} WHERE id = ?`,
    parameters: [...changes.map(([, value]) => value), stored.id],
  }
}
