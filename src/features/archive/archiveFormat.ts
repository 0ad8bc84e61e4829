import { z } from 'zod'

export const ARCHIVE_FORMAT = 'tonewell-archive'
export const ARCHIVE_VERSION = 1

export const MANIFEST_FILE_NAME = 'manifest.json'
export const ORIGINALS_DIRECTORY = 'Recordings'
export const TRANSCRIPTS_DIRECTORY = 'Transcripts'
export const ITEMS_DIRECTORY = 'Library'

/** Every version of the manifest has these. */
export const manifestHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.int().positive(),
})

/** The manifest holds no path. Each file is found by its checksum, whatever its name. */
export const manifestSchema = manifestHeaderSchema.extend({
  exported_at: z.string(),
  /** The SHA-256 of each file in `ITEMS_DIRECTORY`. An item comes after those that it refers to. */
  item_checksums: z.array(z.string()),
})

export type Manifest = z.infer<typeof manifestSchema>
