/** A capture is a take that is not a recording yet. A row that survives a launch is recovered. */
export const capturesSchema = [
  `CREATE TABLE captures (
    -- Becomes the id of the recording.
    id TEXT PRIMARY KEY,
    -- Relative to the data directory.
    path TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    input_device TEXT NOT NULL DEFAULT ''
  )`,
  `CREATE TABLE capture_markers (
    capture_id TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    at_ms INTEGER NOT NULL,
    label TEXT NOT NULL
  )`,
]
