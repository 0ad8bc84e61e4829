import { z } from 'zod'
import { booleanColumn, queryStrings } from '@/database/rows'
import { NATURAL_PRESET_ID, PRESETS } from '@/features/presets/presets'
import {
  enhanceErrorCodeSchema,
  enhanceStateSchema,
  syncStateSchema,
} from '@/features/recordings/recording'
import type { Database, SqlValue } from '@/services/database'
import { buildFilterCondition, type LibraryFilter } from './libraryFilter'

export const PAGE_SIZE = 50

const itemSchema = z.object({
  id: z.string(),
  title: z.string(),
  createdAt: z.number(),
  deletedAt: z.number().nullable(),
  durationMs: z.number(),
  isFavorite: booleanColumn,
  isSynthesized: booleanColumn,
  enhanceState: enhanceStateSchema,
  enhanceErrorCode: enhanceErrorCodeSchema.nullable(),
  isRenderQueued: booleanColumn,
  syncState: syncStateSchema,
  profileName: z.string().catch(''),
  presetId: z.enum(PRESETS.map((preset) => preset.id)).catch(NATURAL_PRESET_ID),
  isDamaged: booleanColumn,
})

/** What a list shows of a recording. */
export type LibraryItem = z.infer<typeof itemSchema>

const identitySchema = z.object({
  id: z.string(),
  title: z.string().catch(''),
  createdAt: z.number().catch(0),
  deletedAt: z.number().nullable().catch(null),
})

/** A corrupt row stays in the list, marked as damaged, so that the user learns of it. */
function parseItem(row: unknown): LibraryItem {
  return (
    itemSchema.safeParse(row).data ?? {
      ...identitySchema.parse(row),
      durationMs: 0,
      isFavorite: false,
      isSynthesized: false,
      enhanceState: 'failed',
      enhanceErrorCode: null,
      isRenderQueued: false,
      syncState: 'local',
      profileName: '',
      presetId: NATURAL_PRESET_ID,
      isDamaged: true,
    }
  )
}

/** Returns the items of the recordings that `clauses` (WHERE, ORDER BY and LIMIT) select. */
export async function queryLibraryItems(
  database: Database,
  clauses: string,
  parameters: SqlValue[]
): Promise<LibraryItem[]> {
  const rows = await database.executeQuery(
    `SELECT recordings.id, title, recordings.created_at AS createdAt, deleted_at AS deletedAt,
       edited_duration_ms AS durationMs, is_favorite AS isFavorite, is_synthesized AS isSynthesized,
       enhance_state AS enhanceState, enhance_error_code AS enhanceErrorCode, sync_state AS syncState,
       profiles.name AS profileName, preset_id AS presetId,
       EXISTS (SELECT 1 FROM jobs WHERE recording_id = recordings.id AND kind = 'render') AS isRenderQueued,
       NOT (json_valid(edits) AND json_valid(undone_edits) AND json_valid(keywords)) AS isDamaged
     FROM recordings
     LEFT JOIN profiles ON profiles.id = coalesce(profile_id, (SELECT id FROM profiles WHERE is_default))
     ${clauses}`,
    parameters
  )
  return rows.map(parseItem)
}

export const NEWEST_FIRST = 'ORDER BY recordings.created_at DESC, recordings.id DESC'

export function listLibraryPage(
  database: Database,
  filter: LibraryFilter,
  offset: number
): Promise<LibraryItem[]> {
  const { sql, parameters } = buildFilterCondition(filter)
  return queryLibraryItems(database, `WHERE ${sql} ${NEWEST_FIRST} LIMIT ? OFFSET ?`, [
    ...parameters,
    PAGE_SIZE,
    offset,
  ])
}

export function listDeletedPage(database: Database, offset: number): Promise<LibraryItem[]> {
  const clauses =
    'WHERE deleted_at IS NOT NULL ORDER BY deleted_at DESC, recordings.created_at DESC LIMIT ? OFFSET ?'
  return queryLibraryItems(database, clauses, [PAGE_SIZE, offset])
}

/** For Select all, which also covers the pages that are not loaded. */
export function listFilteredIds(database: Database, filter: LibraryFilter): Promise<string[]> {
  const { sql, parameters } = buildFilterCondition(filter)
  return queryStrings(database, `SELECT id AS value FROM recordings WHERE ${sql}`, parameters)
}
