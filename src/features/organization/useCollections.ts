import type { IconName } from '@/components'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { listCollections, type Collection, type CollectionKind } from './collections'

export const COLLECTION_ICONS: Record<CollectionKind, IconName> = {
  project: 'briefcase',
  folder: 'folder',
  tag: 'tag',
}

const NO_COLLECTIONS: Collection[] = []

/** All projects, folders and tags, by name; empty while they load. */
export function useCollections(): Collection[] {
  const { data } = useDatabaseQuery({
    queryKey: ['collections'],
    tables: ['collections'],
    queryFn: ({ database }) => listCollections(database),
  })
  return data ?? NO_COLLECTIONS
}
