import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconTile, ListRow, RowGroup } from '@/components'
import { PRESETS } from '@/features/presets/presets'
import { FREE_PROFILE_LIMIT } from '@/features/profiles/freeTier'

interface FreeTierCardProps {
  profileCount: number
  onPress: () => void
}

export function FreeTierCard({ profileCount, onPress }: FreeTierCardProps): ReactElement {
  const { t } = useTranslation('profiles')
  const usedCount = Math.min(profileCount, FREE_PROFILE_LIMIT)
  return (
    <RowGroup isHighlighted>
      <ListRow
        leading={<IconTile icon="sparkles" isSolid />}
        label={t('usage', { usedCount, limit: FREE_PROFILE_LIMIT })}
        description={
          profileCount > FREE_PROFILE_LIMIT
            ? t('lockedDescription')
            : t('usageDescription', { presetCount: PRESETS.length })
        }
        onPress={onPress}
      />
    </RowGroup>
  )
}
