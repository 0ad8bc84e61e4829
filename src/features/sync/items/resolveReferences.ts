import { z } from 'zod'
import { JSON_LIST, queryRows } from '@/database/rows'
import type { Database } from '@/services/database'
import { sortKeys, type LibraryItem } from './libraryItem'

const REFERENCE_KINDS = { profile_id: 'profile', folder_id: 'collection', project_id: 'collection' }

const targetSchema = z.object({ id: z.string(), kind: z.string(), is_deleted: z.number() })

export interface ResolvedItem {
  /** Holds only the references that this phone can store. */
  item: LibraryItem
  /** False when the item refers to something that has not arrived: merge it again later. */
  isComplete: boolean
  /** True when a reference was dropped because its target is deleted, which is a new change. */
  isChanged: boolean
}

/** Removes the references of `item` to profiles and collections that this phone does not hold. */
export async function resolveReferences(
  database: Database,
  item: LibraryItem
): Promise<ResolvedItem> {
  if (item.kind !== 'recording' && item.kind !== 'defaults') {
    return { item, isComplete: true, isChanged: false }
  }
  const values: Record<string, unknown> = { ...item.values }
  const tags = item.kind === 'recording' ? { ...item.tags } : {}
  const references = [
    ...Object.entries(REFERENCE_KINDS)
      .filter(([field]) => values[field])
      .map(([field, kind]) => ({ field, kind, id: String(values[field]) })),
    ...Object.keys(tags).map((id) => ({ field: `tag:${id}`, kind: 'collection', id })),
  ]
  const targets = await queryRows(
    database,
    targetSchema,
    `SELECT id, kind, is_deleted FROM sync_items WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(references.map(({ id }) => id))]
  )

  const versions = { ...item.versions }
  let isComplete = true
  let isChanged = false
  for (const { field, kind, id } of references) {
    const target = targets.find((other) => other.id === id)
    if (target?.kind === kind && !target.is_deleted) continue
    if (field in values) values[field] = null
    else delete tags[id]

    if (target) {
      versions[field] = (versions[field] ?? 0) + 1
      isChanged = true
    } else {
      // At version 0 the gap loses every merge, so the reference returns when its target arrives.
      delete versions[field]
      isComplete = false
    }
  }
  const resolvedItem = {
    ...item,
    versions: sortKeys(versions),
    values,
    ...(item.kind === 'recording' && { tags }),
  } as LibraryItem
  return { item: resolvedItem, isComplete, isChanged }
}
