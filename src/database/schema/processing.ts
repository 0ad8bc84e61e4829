export const processingSchema: string[] = [
  `CREATE TABLE jobs (
    -- A newer request replaces the row, and so changes the id.
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    recording_id TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    is_waiting_for_space INTEGER NOT NULL DEFAULT 0,
    -- The running attempt, and each earlier one during which the process died.
    attempt_count INTEGER NOT NULL DEFAULT 0,
    UNIQUE (recording_id, kind)
  )`,
  `CREATE TABLE cache_entries (
    -- Relative to the cache directory.
    path TEXT PRIMARY KEY,
    recording_id TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    last_used_at INTEGER NOT NULL,
    -- 0 until the file is on the storage medium. A launch drops such an entry.
    is_flushed INTEGER NOT NULL DEFAULT 0,
    inputs TEXT NOT NULL,
    metadata TEXT NOT NULL
  )`,
  'CREATE INDEX cache_entries_by_recording ON cache_entries (recording_id, kind)',

  // An original is deleted only when it is listed here, never because no row mentions it, so a
  // damaged database cannot cost a recording. The triggers list a file in the transaction that
  // drops its last reference.
  `CREATE TABLE obsolete_files (
    path TEXT PRIMARY KEY,
    directory TEXT NOT NULL CHECK (directory IN ('data', 'cache')),
    -- 1 for a new original whose row is about to be written. Only a launch deletes it.
    is_staged INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TRIGGER keep_inserted_original AFTER INSERT ON recordings BEGIN
    DELETE FROM obsolete_files WHERE path = new.original_path;
  END`,
  `CREATE TRIGGER release_replaced_original AFTER UPDATE OF original_path ON recordings
  WHEN new.original_path <> old.original_path BEGIN
    DELETE FROM obsolete_files WHERE path = new.original_path;
    INSERT OR IGNORE INTO obsolete_files (path, directory) VALUES (old.original_path, 'data');
  END`,
  `CREATE TRIGGER release_deleted_original AFTER DELETE ON recordings BEGIN
    INSERT OR IGNORE INTO obsolete_files (path, directory) VALUES (old.original_path, 'data');
  END`,
  `CREATE TRIGGER release_cache_file AFTER DELETE ON cache_entries BEGIN
    INSERT OR IGNORE INTO obsolete_files (path, directory) VALUES (old.path, 'cache');
  END`,
]
