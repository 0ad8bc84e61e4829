import { queryNumber } from '@/database/rows'
import { ensureFreeSpace } from '@/features/cache/cacheSpace'
import { createOriginalPath, storeOriginal } from '@/features/files/originalFiles'
import { runInTemporaryDirectory } from '@/features/files/temporaryFiles'
import type { AppCore } from '@/features/runtime/appCore'
import type { SqlStatement } from '@/services/database'
import { buildMarkSyncedStatement } from '../syncSummary'
import { buildAddRecordingStatements, buildChangeStatements } from './itemStatements'
import { areValuesEqual, type LibraryItem, type RecordingItem } from './libraryItem'
import { buildConflictCopy, mergeItems } from './mergeItems'
import { readLocalItem, type LocalItem } from './readLocalItem'
import { resolveReferences } from './resolveReferences'

/** Where an incoming item came from. */
export interface ItemSource {
  /** Returns the path of a verified temporary copy of the original, which is then moved. */
  fetchOriginal(item: RecordingItem): Promise<string>
  /** The cloud object that holds the item. Absent for an archive. */
  cloudObject?: { name: string; itemTag: string }
  /** True to add the item even when this phone has deleted it. */
  overridesTombstone?: boolean
}

export interface MergeOutcome {
  /** False when the item refers to something that has not arrived: merge it again later. */
  isComplete: boolean
  isAdded: boolean
}

const MAX_ATTEMPT_COUNT = 5

/** Violates NOT NULL, and so rolls the batch back, when the item has changed since it was read. */
function buildUnchangedAssertion(id: string, local: LocalItem | null): SqlStatement {
  return {
    sql: 'UPDATE sync_items SET change_count = NULL WHERE id = ? AND change_count IS NOT ?',
    parameters: [id, local?.changeCount ?? null],
  }
}

/** Comes last in a batch, and so replaces the versions that the triggers gave its writes. */
function buildVersionsStatement(
  item: LibraryItem,
  cloudObject?: ItemSource['cloudObject']
): SqlStatement {
  return {
    sql: `INSERT INTO sync_items
            (id, kind, is_deleted, revision, versions, edit_history, object_name, item_tag)
          VALUES (?, ?, ?, ?, ?, ?, ?, ?)
          ON CONFLICT (id) DO UPDATE SET kind = excluded.kind, is_deleted = excluded.is_deleted,
            revision = excluded.revision, versions = excluded.versions,
            edit_history = excluded.edit_history, object_name = excluded.object_name,
            item_tag = coalesce(excluded.item_tag, item_tag), change_count = change_count + 1`,
    parameters: [
      item.id,
      item.kind,
      Number(item.kind === 'tombstone'),
      item.revision,
      JSON.stringify(item.kind === 'tombstone' ? {} : item.versions),
      JSON.stringify(item.kind === 'recording' ? item.values.edits.history : []),
      cloudObject?.name ?? null,
      cloudObject?.itemTag ?? null,
    ],
  }
}

async function addConflictCopy(core: AppCore, copy: RecordingItem, path: string): Promise<void> {
  await runInTemporaryDirectory(core.fileSystem, (directory) =>
    mergeIncomingItem(core, copy, {
      async fetchOriginal({ original }) {
        await ensureFreeSpace(core, original.size_bytes)
        await core.fileSystem.copyFile(path, `${directory}/original`)
        return `${directory}/original`
      },
    })
  )
}

/** Raises the revision above any tombstone: this phone's, and one that has not arrived yet. */
function reviveItem(item: LibraryItem, local: LocalItem | null, nowMs: number): LibraryItem {
  if (local && local.item.kind !== 'tombstone') return item
  return { ...item, revision: Math.max(nowMs, item.revision, (local?.item.revision ?? 0) + 1) }
}

async function commitMerge(
  core: AppCore,
  incomingItem: LibraryItem,
  local: LocalItem | null,
  source: ItemSource
): Promise<MergeOutcome> {
  const resolved = await resolveReferences(
    core.database,
    source.overridesTombstone
      ? reviveItem(incomingItem, local, core.clock.getTimeMs())
      : incomingItem
  )
  const { item: remote, isComplete } = resolved
  const merged = local ? mergeItems(local.item, remote) : remote
  const isUploaded = !resolved.isChanged && areValuesEqual(merged, remote)
  const cloudObject = isUploaded ? source.cloudObject : undefined
  if (!cloudObject && areValuesEqual(merged, local?.item)) return { isComplete, isAdded: false }

  const previous = local?.item.kind === 'tombstone' ? undefined : local?.item
  const wrapStatements = (statements: SqlStatement[]): SqlStatement[] => [
    buildUnchangedAssertion(merged.id, local),
    ...statements,
    buildVersionsStatement(merged, cloudObject),
    ...(cloudObject ? [buildMarkSyncedStatement(merged.id)] : []),
  ]

  if (merged.kind === 'recording' && !previous) {
    const originalPath = createOriginalPath(merged.original.extension)
    await storeOriginal(core, {
      temporaryPath: await source.fetchOriginal(merged),
      originalPath,
      statements: wrapStatements(buildAddRecordingStatements(merged, originalPath)),
    })
    return { isComplete, isAdded: true }
  }
  if (
    merged.kind === 'recording' &&
    previous?.kind === 'recording' &&
    remote.kind === 'recording'
  ) {
    // The copy comes first, so that an interruption cannot lose the dropped edits.
    const copy = buildConflictCopy(previous, remote, merged)
    if (copy && local?.originalPath) await addConflictCopy(core, copy, local.originalPath)
  }
  await core.database.executeBatch(wrapStatements(buildChangeStatements(merged, previous)))
  return { isComplete, isAdded: !previous && merged.kind !== 'tombstone' }
}

/**
 * Merges `item` into the library in one transaction. It starts again if the user changes the item
 * meanwhile. Call `ensureDefaultProfile` after the last item.
 */
export async function mergeIncomingItem(
  core: AppCore,
  item: LibraryItem,
  source: ItemSource
): Promise<MergeOutcome> {
  for (let attemptCount = 1; ; attemptCount++) {
    const local = await readLocalItem(core, item.id)
    try {
      return await commitMerge(core, item, local, source)
    } catch (error) {
      const sql = 'SELECT change_count FROM sync_items WHERE id = ?'
      const changeCount = await queryNumber(core.database, sql, [item.id])
      const wasChanged = local !== null && changeCount !== local.changeCount
      if (!wasChanged || attemptCount === MAX_ATTEMPT_COUNT) throw error
    }
  }
}
