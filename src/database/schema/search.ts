function buildStaleTrigger(name: string, event: string, recordingIdsSql: string): string {
  return `CREATE TRIGGER ${name} AFTER ${event} BEGIN
    INSERT INTO stale_search_documents (recording_id)
    SELECT id FROM recordings WHERE id IN (${recordingIdsSql})
    ON CONFLICT (recording_id) DO UPDATE SET revision = revision + 1;
  END`
}

/** Triggers queue each recording whose searchable text changes; the search feature indexes it. */
export const searchSchema: string[] = [
  `CREATE TABLE search_documents (
    id INTEGER PRIMARY KEY,
    recording_id TEXT NOT NULL UNIQUE REFERENCES recordings (id) ON DELETE CASCADE,
    -- Normalized tokens, each preceded by a space.
    title TEXT NOT NULL,
    tags TEXT NOT NULL,
    transcript TEXT NOT NULL,
    -- A JSON array: the offset in transcript at which each segment starts.
    segment_offsets TEXT NOT NULL
  )`,
  `CREATE VIRTUAL TABLE search_index USING fts5 (
    title, tags, transcript,
    content = 'search_documents', content_rowid = 'id', tokenize = 'ascii', prefix = '1 2 3'
  )`,
  `CREATE TRIGGER index_search_document AFTER INSERT ON search_documents BEGIN
    INSERT INTO search_index (rowid, title, tags, transcript)
    VALUES (new.id, new.title, new.tags, new.transcript);
  END`,
  `CREATE TRIGGER unindex_search_document AFTER DELETE ON search_documents BEGIN
    INSERT INTO search_index (search_index, rowid, title, tags, transcript)
    VALUES ('delete', old.id, old.title, old.tags, old.transcript);
  END`,
  `CREATE TABLE stale_search_documents (
    recording_id TEXT PRIMARY KEY REFERENCES recordings (id) ON DELETE CASCADE,
    -- Reveals a change that was made while the recording was being indexed.
    revision INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID`,
  buildStaleTrigger('reindex_new_recording', 'INSERT ON recordings', 'new.id'),
  buildStaleTrigger('reindex_title', 'UPDATE OF title ON recordings', 'new.id'),
  buildStaleTrigger('reindex_added_tag', 'INSERT ON recording_tags', 'new.recording_id'),
  buildStaleTrigger('reindex_removed_tag', 'DELETE ON recording_tags', 'old.recording_id'),
  buildStaleTrigger(
    'reindex_renamed_tag',
    'UPDATE OF name ON collections',
    'SELECT recording_id FROM recording_tags WHERE tag_id = new.id'
  ),
  buildStaleTrigger('reindex_added_segment', 'INSERT ON transcript_segments', 'new.recording_id'),
  buildStaleTrigger('reindex_changed_segment', 'UPDATE ON transcript_segments', 'new.recording_id'),
  buildStaleTrigger('reindex_removed_segment', 'DELETE ON transcript_segments', 'old.recording_id'),
]
