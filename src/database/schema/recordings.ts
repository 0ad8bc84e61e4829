/** Times named `*_at` are milliseconds since the Unix epoch; other `*_ms` times are source time. */
export const recordingsSchema: string[] = [
  `CREATE TABLE collections (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('project', 'folder', 'tag')),
    name TEXT NOT NULL,
    color TEXT NOT NULL
  )`,
  `CREATE TABLE recordings (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    -- 1 once the user has typed or accepted a title.
    has_custom_title INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL,
    -- Set while the recording is in Recently Deleted.
    deleted_at INTEGER,
    duration_ms INTEGER NOT NULL,
    -- Relative to the data directory. A file name is never reused.
    original_path TEXT NOT NULL,
    original_size_bytes INTEGER NOT NULL,
    -- The quality that the capture is still to be encoded to; null once the original is final.
    pending_quality TEXT,
    sample_rate INTEGER NOT NULL,
    bit_depth INTEGER NOT NULL,
    codec TEXT NOT NULL,
    input_device TEXT NOT NULL DEFAULT '',
    -- Null selects the default profile.
    profile_id TEXT REFERENCES profiles (id) ON DELETE SET NULL,
    enhance_state TEXT NOT NULL DEFAULT 'pending',
    enhance_error_code TEXT,
    -- JSON arrays of edit operations, and the duration that results from the first.
    edits TEXT NOT NULL DEFAULT '[]',
    undone_edits TEXT NOT NULL DEFAULT '[]',
    edited_duration_ms INTEGER NOT NULL,
    is_favorite INTEGER NOT NULL DEFAULT 0,
    folder_id TEXT REFERENCES collections (id) ON DELETE SET NULL,
    project_id TEXT REFERENCES collections (id) ON DELETE SET NULL,
    is_synthesized INTEGER NOT NULL DEFAULT 0,
    -- No foreign key: the source can be deleted, or not have synced yet.
    source_recording_id TEXT,
    summary TEXT,
    keywords TEXT NOT NULL DEFAULT '[]',
    sync_state TEXT NOT NULL DEFAULT 'local'
  )`,
  'CREATE INDEX recordings_by_date ON recordings (deleted_at, created_at, id)',
  'CREATE INDEX recordings_by_profile ON recordings (profile_id, deleted_at)',
  'CREATE INDEX recordings_by_folder ON recordings (folder_id, deleted_at, created_at)',
  'CREATE INDEX recordings_by_project ON recordings (project_id, deleted_at, created_at)',
  `CREATE TABLE recording_tags (
    recording_id TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
    PRIMARY KEY (recording_id, tag_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX recording_tags_by_tag ON recording_tags (tag_id)',
  `CREATE TABLE markers (
    id TEXT PRIMARY KEY,
    recording_id TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    at_ms INTEGER NOT NULL,
    label TEXT NOT NULL
  )`,
  'CREATE INDEX markers_by_recording ON markers (recording_id, at_ms)',
]
