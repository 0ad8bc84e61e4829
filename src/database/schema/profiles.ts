export const profilesSchema: string[] = [
  `CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    preset_id TEXT NOT NULL,
    intensity INTEGER NOT NULL,
    warmth INTEGER NOT NULL DEFAULT 0,
    clarity INTEGER NOT NULL DEFAULT 0,
    presence INTEGER NOT NULL DEFAULT 0,
    body INTEGER NOT NULL DEFAULT 0,
    room INTEGER NOT NULL DEFAULT 0,
    noise_removal INTEGER NOT NULL DEFAULT 0,
    tuning INTEGER NOT NULL DEFAULT 0,
    de_essing INTEGER NOT NULL DEFAULT 0,
    compression INTEGER NOT NULL DEFAULT 0,
    low_cut INTEGER NOT NULL DEFAULT 0,
    -- A JSON array of band levels, or null.
    reference_spectrum TEXT,
    is_default INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    is_pro INTEGER NOT NULL,
    purchased_at INTEGER,
    last_verified_at INTEGER NOT NULL
  )`,
]
