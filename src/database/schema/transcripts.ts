export const transcriptsSchema: string[] = [
  `CREATE TABLE transcripts (
    recording_id TEXT PRIMARY KEY REFERENCES recordings (id) ON DELETE CASCADE,
    state TEXT NOT NULL,
    language_tag TEXT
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
]
