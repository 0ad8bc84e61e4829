import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Banner, Icon, IconButton, ListRow, OptionRow, RowGroup } from '@/components'
import type { VoicePreview } from '@/features/speech-synthesis/useVoices'
import type { Voice } from '@/features/speech-synthesis/voices'
import { spacing } from '@/theme'

interface VoiceListProps {
  voices: Voice[]
  selectedVoice: Voice | undefined
  preview: VoicePreview
  isDisabled: boolean
  onSelect: (voice: Voice) => void
}

/** A phone can have hundreds of voices, and Keep My Timing is to stay in view. */
const COLLAPSED_VOICE_COUNT = 4

export function VoiceList({
  voices,
  selectedVoice,
  preview,
  isDisabled,
  onSelect,
}: VoiceListProps): ReactElement {
  const { t } = useTranslation('synthesis')
  const [isExpanded, setIsExpanded] = useState(false)
  const shownVoices = voices.filter(
    (voice, index) =>
      isExpanded ||
      voice.id === selectedVoice?.id ||
      (voice.matchesLanguage && index < COLLAPSED_VOICE_COUNT)
  )
  const hiddenCount = voices.length - shownVoices.length

  function renderVoice(voice: Voice): ReactElement {
    const isPlaying = voice.id === preview.playingVoiceId
    return (
      <OptionRow
        key={voice.id}
        label={voice.name}
        description={voice.languageName}
        isSelected={voice.id === selectedVoice?.id}
        isDisabled={isDisabled}
        onPress={() => onSelect(voice)}
        leadingControl={
          <IconButton
            icon={isPlaying ? 'stop-filled' : 'play-filled'}
            variant={isPlaying ? 'primary' : 'tonal'}
            iconSize={16}
            isDisabled={isDisabled}
            label={t(isPlaying ? 'stopPreview' : 'playPreview', { name: voice.name })}
            onPress={() => (isPlaying ? preview.stopPreview() : preview.playPreview(voice.id))}
          />
        }
      />
    )
  }

  return (
    <>
      {!voices[0]?.matchesLanguage && (
        <Banner tone="information" message={t('noMatchingVoice')} style={styles.banner} />
      )}
      <RowGroup>
        {shownVoices.map(renderVoice)}
        {(isExpanded || hiddenCount > 0) && (
          <ListRow
            label={isExpanded ? t('fewerVoices') : t('moreVoices', { count: hiddenCount })}
            onPress={() => setIsExpanded(!isExpanded)}
            trailing={
              <Icon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                size={16}
                color="textSecondary"
              />
            }
          />
        )}
      </RowGroup>
    </>
  )
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
})
