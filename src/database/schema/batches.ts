export const batchesSchema: string[] = [
  // The recordings of the current Batch Apply. Local to this phone.
  `CREATE TABLE batch_items (
    recording_id TEXT PRIMARY KEY REFERENCES recordings (id) ON DELETE CASCADE,
    profile_id TEXT NOT NULL,
    -- The profile that cancelling restores. Null selects the default.
    previous_profile_id TEXT REFERENCES profiles (id) ON DELETE SET NULL,
    state TEXT NOT NULL DEFAULT 'unfinished' CHECK (state IN ('unfinished', 'done', 'cancelled'))
  )`,
  // An item stays done when a later edit makes its recording render again.
  `CREATE TRIGGER finish_batch_item AFTER UPDATE OF enhance_state ON recordings
  WHEN new.enhance_state = 'ready' BEGIN
    UPDATE batch_items SET state = 'done' WHERE recording_id = new.id AND state = 'unfinished';
  END`,
]
