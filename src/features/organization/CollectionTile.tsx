import type { ReactElement } from 'react'
import { IconTile } from '@/components'
import type { Collection } from './collections'
import { COLLECTION_ICONS } from './useCollections'

export function CollectionTile({ collection }: { collection: Collection }): ReactElement {
  return <IconTile icon={COLLECTION_ICONS[collection.kind]} color={collection.color} size={30} />
}
