import type { Collection } from '@/features/organization/collections'
import type { SqlValue } from '@/services/database'

/** A recording is listed when it meets every part. */
export interface LibraryFilter {
  /** Any number of tags, and at most one project and one folder. */
  collections: Pick<Collection, 'id' | 'kind'>[]
  isFavoriteOnly: boolean
}

export const EMPTY_FILTER: LibraryFilter = { collections: [], isFavoriteOnly: false }

const CONDITIONS_BY_KIND = {
  project: 'project_id = ?',
  folder: 'folder_id = ?',
  tag: 'EXISTS (SELECT 1 FROM recording_tags WHERE recording_id = recordings.id AND tag_id = ?)',
}

export function isFilterActive(filter: LibraryFilter): boolean {
  return filter.isFavoriteOnly || filter.collections.length > 0
}

export function isCollectionInFilter(filter: LibraryFilter, collectionId: string): boolean {
  return filter.collections.some(({ id }) => id === collectionId)
}

/** Adds or removes a collection. A project replaces the previous project, and so does a folder. */
export function toggleFilterCollection(
  filter: LibraryFilter,
  { id, kind }: Pick<Collection, 'id' | 'kind'>
): LibraryFilter {
  const others = filter.collections.filter(
    (other) => other.id !== id && (kind === 'tag' || other.kind !== kind)
  )
  return {
    ...filter,
    collections: isCollectionInFilter(filter, id) ? others : [...others, { id, kind }],
  }
}

/** Returns a condition on the `recordings` table, which also leaves out Recently Deleted. */
export function buildFilterCondition(filter: LibraryFilter): {
  sql: string
  parameters: SqlValue[]
} {
  const conditions = [
    'deleted_at IS NULL',
    ...(filter.isFavoriteOnly ? ['is_favorite'] : []),
    ...filter.collections.map(({ kind }) => CONDITIONS_BY_KIND[kind]),
  ]
  return { sql: conditions.join(' AND '), parameters: filter.collections.map(({ id }) => id) }
}
