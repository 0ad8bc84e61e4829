import type { ReactElement } from 'react'
import { IconTile, type IconName } from '@/components'
import { PRESETS } from '@/features/presets/presets'

interface ProfileTileProps {
  /** A null or unknown id, as in a corrupt row, shows a neutral tile. */
  presetId: string | null
  size?: number
}

/** The preset's icon on its tint, shown wherever a profile appears. */
export function ProfileTile({ presetId, size }: ProfileTileProps): ReactElement {
  const preset = PRESETS.find(({ id }) => id === presetId)
  const icon = (preset?.icon ?? 'audio-lines') as IconName
  return <IconTile icon={icon} color={preset?.color} size={size} />
}
