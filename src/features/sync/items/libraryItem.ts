import { z } from 'zod'
import { DEFAULTS_ITEM_ID } from '@/database/schema/sync'
import { soundSettingsSchema } from '@/features/presets/soundSettings'
import { MAX_DURATION_MS, MAX_FILE_SIZE_BYTES } from '@/features/recordings/limits'
import { editOperationSchema } from '@/features/timeline/editOperation'
import { chapterSchema, segmentSchema } from '@/features/transcripts/transcript'

/** Sorted keys give equal items equal serializations. */
export function sortKeys<Value>(record: Record<string, Value>): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1)))
}

const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,99}$/)
const flagSchema = z.literal([0, 1])
/** Within the range of a JavaScript date. */
const timeSchema = z.int().min(-8e15).max(8e15)
const versionSchema = timeSchema.nonnegative()
const sound = soundSettingsSchema.shape

/** The synced columns of each table. Each is one field, and so merges on its own. */
export const COLUMN_SCHEMAS = {
  collection: z.object({
    kind: z.enum(['project', 'folder', 'tag']),
    name: z.string(),
    color: z.string(),
  }),
  profile: z.object({
    name: z.string(),
    preset_id: sound.presetId,
    intensity: sound.intensity,
    warmth: sound.warmth,
    clarity: sound.clarity,
    presence: sound.presence,
    body: sound.body,
    room: sound.room,
    noise_removal: sound.noiseRemoval,
    tuning: sound.tuning,
    de_essing: sound.deEssing,
    compression: sound.compression,
    low_cut: sound.lowCut,
    reference_spectrum: sound.referenceSpectrum,
    created_at: timeSchema,
    updated_at: timeSchema,
  }),
  recording: z.object({
    title: z.string(),
    has_custom_title: flagSchema,
    created_at: timeSchema,
    deleted_at: timeSchema.nullable(),
    input_device: z.string(),
    profile_id: idSchema.nullable(),
    is_favorite: flagSchema,
    folder_id: idSchema.nullable(),
    project_id: idSchema.nullable(),
    is_synthesized: flagSchema,
    source_recording_id: idSchema.nullable(),
    summary: z.string().nullable(),
    keywords: z.array(z.string()),
  }),
}

export const TABLE_NAMES = {
  collection: 'collections',
  profile: 'profiles',
  recording: 'recordings',
}

const originalSchema = z.object({
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  size_bytes: z.int().positive().max(MAX_FILE_SIZE_BYTES),
  /** It becomes part of a path, so anything but letters and digits is replaced. */
  extension: z
    .string()
    .regex(/^[a-z0-9]{1,8}$/i)
    .catch('audio'),
  // A capture can pass the limit by the time that stopping takes.
  duration_ms: z
    .int()
    .nonnegative()
    .max(MAX_DURATION_MS * 1.1),
  sample_rate: z.number().nonnegative(),
  bit_depth: z.number().nonnegative(),
  codec: z.string(),
})

const editsSchema = z.object({
  applied: z.array(editOperationSchema),
  undone: z.array(editOperationSchema),
  /** One token for each saved edit list that led to this one, ending with its own. */
  history: z.array(z.string().regex(/^[0-9a-f]{12}$/)),
})

const transcriptSchema = z.object({
  language_tag: z.string(),
  has_corrections: flagSchema,
  segments: z.array(segmentSchema),
})

const chaptersSchema = z
  .array(chapterSchema)
  .refine((chapters) => new Set(chapters.map(({ startMs }) => startMs)).size === chapters.length)

const versionedShape = {
  id: idSchema,
  revision: versionSchema,
  /** The change time of each field. A field that is absent has version 0. */
  versions: z.record(z.string().regex(/^[\w:-]+$/), versionSchema).transform(sortKeys),
}

/** The one serialization of the library, which sync and the archive share. */
export const libraryItemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('collection'), ...versionedShape, values: COLUMN_SCHEMAS.collection }),
  z.object({ kind: z.literal('profile'), ...versionedShape, values: COLUMN_SCHEMAS.profile }),
  z.object({
    kind: z.literal('defaults'),
    ...versionedShape,
    id: z.literal(DEFAULTS_ITEM_ID),
    values: z.object({ profile_id: idSchema.nullable() }),
  }),
  z.object({
    kind: z.literal('recording'),
    ...versionedShape,
    values: COLUMN_SCHEMAS.recording.extend({
      edits: editsSchema,
      transcript: transcriptSchema.nullable(),
      chapters: chaptersSchema,
    }),
    original: originalSchema,
    tags: z.record(idSchema, z.literal(true)).transform(sortKeys),
    markers: z
      .record(idSchema, z.object({ at_ms: z.number(), label: z.string() }))
      .transform(sortKeys),
  }),
  z.object({
    kind: z.literal('tombstone'),
    id: idSchema.refine((id) => id !== DEFAULTS_ITEM_ID),
    revision: versionSchema,
  }),
])

export type LibraryItem = z.output<typeof libraryItemSchema>
export type LiveItem = Exclude<LibraryItem, { kind: 'tombstone' }>
export type RecordingItem = Extract<LibraryItem, { kind: 'recording' }>

export function areValuesEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second)
}

/** An item, row or cloud object whose content cannot be used. */
export class DamagedItemError extends Error {}
