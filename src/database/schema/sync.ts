const NOW_MS = "CAST((julianday('now') - 2440587.5) * 86400000 AS INTEGER)"

/** The id of the one item that holds the choice of default profile. */
export const DEFAULTS_ITEM_ID = 'defaults'

/** A version always exceeds the one that it replaces, even when the phone's clock is behind. */
function buildNextVersion(versionSql: string): string {
  return `max(${NOW_MS}, coalesce(${versionSql}, 0) + 1)`
}

function buildVersionPatch(fieldSql: string): string {
  const versionSql = `json_extract(versions, '$."' || ${fieldSql} || '"')`
  return `json_patch(versions, json_object(${fieldSql}, ${buildNextVersion(versionSql)}))`
}

const QUEUE_UPLOAD = 'change_count = change_count + 1, object_name = NULL, has_error = 0'
const RAISE_REVISION = `revision = ${buildNextVersion('revision')}`

/**
 * Only a change to one of `revisedColumns` outlives a concurrent deletion on another phone. The
 * others can change without the user, for example through a foreign key.
 */
function buildTableTriggers(
  table: string,
  kind: string,
  revisedColumns: string[],
  otherColumns: string[]
): string[] {
  const columns = [...revisedColumns, ...otherColumns]
  const renewedVersions = columns.map((column) => `'${column}', ${buildNextVersion('revision')}`)
  return [
    // A first insertion leaves every field at version 0, so that an untouched Natural profile never
    // replaces a customised one. An outer conflict clause would override OR IGNORE here.
    `CREATE TRIGGER track_${table}_insert AFTER INSERT ON ${table} BEGIN
      UPDATE sync_items SET kind = '${kind}', is_deleted = 0,
        versions = json_object(${renewedVersions.join(', ')}), ${RAISE_REVISION}, ${QUEUE_UPLOAD}
      WHERE id = new.id;
      INSERT INTO sync_items (id, kind)
      SELECT new.id, '${kind}' WHERE NOT EXISTS (SELECT 1 FROM sync_items WHERE id = new.id);
    END`,
    `CREATE TRIGGER track_${table}_delete AFTER DELETE ON ${table} BEGIN
      UPDATE sync_items
      SET is_deleted = 1, versions = '{}', edit_history = '[]', original_sha256 = NULL, ${QUEUE_UPLOAD}
      WHERE id = old.id;
    END`,
    ...columns.map(
      (column) =>
        `CREATE TRIGGER track_${table}_${column} AFTER UPDATE OF ${column} ON ${table}
        WHEN new.${column} IS NOT old.${column} BEGIN
          UPDATE sync_items SET versions = ${buildVersionPatch(`'${column}'`)}, ${QUEUE_UPLOAD}
            ${revisedColumns.includes(column) ? `, ${RAISE_REVISION}` : ''}
          WHERE id = new.id;
        END`
    ),
  ]
}

/** `fieldSql` names the field of the recording whose id `row` holds. */
function buildChildTrigger(name: string, event: string, row: string, fieldSql: string): string {
  return `CREATE TRIGGER ${name} AFTER ${event} BEGIN
    UPDATE sync_items SET versions = ${buildVersionPatch(fieldSql)}, ${QUEUE_UPLOAD}
    WHERE id = ${row}.recording_id AND EXISTS (SELECT 1 FROM recordings WHERE id = ${row}.recording_id);
  END`
}

/** Tracks the rows of `table` as the field of their recording that `buildFieldSql` names. */
function buildChildTriggers(table: string, buildFieldSql: (row: string) => string): string[] {
  return ['INSERT', 'UPDATE', 'DELETE'].map((event) => {
    const row = event === 'DELETE' ? 'old' : 'new'
    const name = `track_${table}_${event.toLowerCase()}`
    return buildChildTrigger(name, `${event} ON ${table}`, row, buildFieldSql(row))
  })
}

function buildDefaultProfileTrigger(name: string, event: string, condition: string): string {
  return `CREATE TRIGGER ${name} AFTER ${event} ON profiles WHEN ${condition} BEGIN
    UPDATE sync_items SET versions = ${buildVersionPatch("'profile_id'")}, ${QUEUE_UPLOAD}
    WHERE id = '${DEFAULTS_ITEM_ID}';
    INSERT INTO sync_items (id, kind) SELECT '${DEFAULTS_ITEM_ID}', 'defaults'
    WHERE NOT EXISTS (SELECT 1 FROM sync_items WHERE id = '${DEFAULTS_ITEM_ID}');
  END`
}

/** Triggers record every change to the library, so that no other feature knows of sync. */
export const syncSchema: string[] = [
  `CREATE TABLE sync_items (
    -- The id of a recording, profile or collection. The row outlives it, as its tombstone.
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    is_deleted INTEGER NOT NULL DEFAULT 0,
    -- A tombstone deletes only the revisions up to its own.
    revision INTEGER NOT NULL DEFAULT 0,
    -- A JSON object: the change time of each field. A field that is absent has version 0.
    versions TEXT NOT NULL DEFAULT '{}',
    -- A JSON array: one random token for each saved edit list, oldest first.
    edit_history TEXT NOT NULL DEFAULT '[]',
    original_sha256 TEXT,
    -- Detects a local change between reading an item and writing it.
    change_count INTEGER NOT NULL DEFAULT 0,
    -- The keyed hash of id in the names of the item's cloud objects.
    item_tag TEXT,
    -- The cloud object that holds the item as it is now. Null queues an upload.
    object_name TEXT,
    -- 1 when the item's row or original cannot be read.
    has_error INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX sync_items_by_tag ON sync_items (item_tag)',
  'CREATE INDEX queued_sync_items ON sync_items (has_error) WHERE object_name IS NULL',
  `CREATE TRIGGER mark_queued_recording AFTER UPDATE OF object_name ON sync_items
  WHEN new.object_name IS NULL AND old.object_name IS NOT NULL BEGIN
    UPDATE recordings SET sync_state = 'uploading' WHERE id = new.id AND sync_state = 'synced';
  END`,

  // The originals that a read has not found, so that sync checks these files and no others.
  `CREATE TABLE missing_originals (
    recording_id TEXT PRIMARY KEY REFERENCES recordings (id) ON DELETE CASCADE
  )`,

  // The latest listing of the cloud. The generated columns are the fixed-width parts of a name.
  `CREATE TABLE cloud_objects (
    name TEXT PRIMARY KEY,
    state TEXT NOT NULL DEFAULT 'listed' CHECK (state IN ('listed', 'merged', 'damaged')),
    -- For a damaged item: the object that failed, which is this one or one of its audio chunks.
    damaged_name TEXT,
    key_id TEXT GENERATED ALWAYS AS (substr(name, 5, 16)),
    type TEXT GENERATED ALWAYS AS (substr(name, 22, 1)),
    item_tag TEXT GENERATED ALWAYS AS (substr(name, 24, 32))
  )`,
  'CREATE INDEX cloud_objects_by_item ON cloud_objects (item_tag, type)',

  `CREATE TABLE sync_keys (
    -- The key itself is in the keychain.
    key_id TEXT PRIMARY KEY,
    -- 1 while the deletion of the key's cloud objects is queued. At most one row has 0.
    is_retired INTEGER NOT NULL DEFAULT 0,
    is_code_saved INTEGER NOT NULL DEFAULT 0,
    last_synced_at INTEGER
  )`,

  // Has a row from the moment that Delete all data commits until no trace is left in any file.
  'CREATE TABLE pending_erasure (id INTEGER PRIMARY KEY CHECK (id = 1))',

  ...buildTableTriggers('collections', 'collection', ['name', 'color'], []),
  ...buildTableTriggers(
    'profiles',
    'profile',
    // prettier-ignore
    [
      'name', 'preset_id', 'intensity', 'warmth', 'clarity', 'presence', 'body', 'room',
      'noise_removal', 'tuning', 'de_essing', 'compression', 'low_cut', 'reference_spectrum',
    ],
    ['created_at', 'updated_at']
  ),
  buildDefaultProfileTrigger('track_inserted_default', 'INSERT', 'new.is_default'),
  buildDefaultProfileTrigger(
    'track_changed_default',
    'UPDATE OF is_default',
    'new.is_default AND NOT old.is_default'
  ),

  ...buildTableTriggers(
    'recordings',
    'recording',
    ['title', 'deleted_at'],
    // prettier-ignore
    [
      'has_custom_title', 'created_at', 'input_device', 'profile_id', 'is_favorite', 'folder_id',
      'project_id', 'is_synthesized', 'source_recording_id', 'summary', 'keywords',
    ]
  ),
  `CREATE TRIGGER track_recordings_edits AFTER UPDATE OF edits, undone_edits ON recordings
  WHEN new.edits <> old.edits OR new.undone_edits <> old.undone_edits BEGIN
    UPDATE sync_items SET versions = ${buildVersionPatch("'edits'")}, ${RAISE_REVISION}, ${QUEUE_UPLOAD},
      edit_history = json_insert(edit_history, '$[#]', lower(hex(randomblob(6))))
    WHERE id = new.id;
  END`,
  `CREATE TRIGGER track_recordings_original AFTER UPDATE OF original_path ON recordings BEGIN
    UPDATE sync_items SET original_sha256 = NULL, ${QUEUE_UPLOAD} WHERE id = new.id;
    DELETE FROM missing_originals WHERE recording_id = new.id;
  END`,
  ...buildChildTriggers('recording_tags', (row) => `'tag:' || ${row}.tag_id`),
  ...buildChildTriggers('markers', (row) => `'marker:' || ${row}.id`),
  ...buildChildTriggers('transcripts', () => "'transcript'"),
  ...buildChildTriggers('transcript_segments', () => "'transcript'"),
  // The version of 'transcription' identifies one result of the recogniser. Corrections keep it.
  buildChildTrigger('track_first_transcription', 'INSERT ON transcripts', 'new', "'transcription'"),
  buildChildTrigger(
    'track_next_transcription',
    'UPDATE OF language_tag ON transcripts',
    'new',
    "'transcription'"
  ),
  buildChildTrigger(
    'track_corrected_segment',
    'UPDATE ON transcript_segments',
    'new',
    "'segment:' || new.segment_index"
  ),
  ...buildChildTriggers('chapters', () => "'chapters'"),
]
