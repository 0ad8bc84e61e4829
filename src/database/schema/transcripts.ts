export const transcriptsSchema: string[] = [
  // A row means that the transcript is finished. It has no segments when no speech was found.
  `CREATE TABLE transcripts (
    recording_id TEXT PRIMARY KEY REFERENCES recordings (id) ON DELETE CASCADE,
    language_tag TEXT NOT NULL,
    has_corrections INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE transcript_segments (
    recording_id TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    segment_index INTEGER NOT NULL,
    start_ms INTEGER NOT NULL,
    end_ms INTEGER NOT NULL,
    text TEXT NOT NULL,
    confidence REAL NOT NULL,
    -- A JSON array of { text, startMs, endMs }.
    words TEXT NOT NULL,
    PRIMARY KEY (recording_id, segment_index)
  )`,
  `CREATE TABLE chapters (
    recording_id TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    start_ms INTEGER NOT NULL,
    title TEXT NOT NULL,
    PRIMARY KEY (recording_id, start_ms)
  ) WITHOUT ROWID`,

  // The remaining tables describe work on this device, and are neither synced nor archived.
  `CREATE TABLE transcription_requests (
    recording_id TEXT PRIMARY KEY REFERENCES recordings (id) ON DELETE CASCADE,
    -- Null follows the language in Settings.
    language_tag TEXT,
    -- Why the last attempt gave no transcript; null while it is queued.
    failure TEXT
  )`,
  // The finished chunks of a transcription, from which an interrupted job resumes.
  `CREATE TABLE transcription_chunks (
    recording_id TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    language_tag TEXT NOT NULL,
    start_ms INTEGER NOT NULL,
    end_ms INTEGER NOT NULL,
    -- A JSON array of segments.
    segments TEXT NOT NULL,
    PRIMARY KEY (recording_id, language_tag, start_ms)
  )`,
  // A row is deleted when the user accepts or dismisses it.
  `CREATE TABLE suggestions (
    recording_id TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    -- title, summary, keywords or chapters; or failure, when the model gave none of them.
    kind TEXT NOT NULL,
    -- JSON, whose type depends on kind.
    value TEXT NOT NULL,
    PRIMARY KEY (recording_id, kind)
  )`,
]
