import { useEffect, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { announce, AppText, ProgressBar } from '@/components'
import { useJobProgress } from '@/features/jobs/useJobProgress'
import type { RecordingAudioState } from '@/features/playback/useRecordingAudio'
import type { Recording } from '@/features/recordings/recording'
import { MAX_BAR_TEXT_SCALE, spacing } from '@/theme'

interface EnhancementStatusProps {
  recording: Recording
  audio: RecordingAudioState
  hasEnhanced: boolean
}

const captionProps = { variant: 'caption', maxScale: MAX_BAR_TEXT_SCALE, align: 'center' } as const

function RenderProgress({
  recording,
  audio,
}: Omit<EnhancementStatusProps, 'hasEnhanced'>): ReactElement {
  const { t } = useTranslation('playback')
  const fraction = useJobProgress('render', recording.id)
  return (
    <View style={styles.progress}>
      <AppText {...captionProps} aria-hidden weight="medium" color="accentText">
        {t('enhancing')}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar label={t('enhancing')} fraction={fraction ?? audio.rebuildFraction ?? 0} />
      </View>
    </View>
  )
}

export function EnhancementStatus({
  recording,
  audio,
  hasEnhanced,
}: EnhancementStatusProps): ReactElement | null {
  const { t } = useTranslation('playback')
  const { enhanceState, enhanceErrorCode } = recording
  const isRendering =
    (enhanceState !== 'ready' && enhanceErrorCode === null) || audio.rebuildFraction !== null
  const hasShownProgress = useRef(false)

  useEffect(() => {
    if (isRendering) hasShownProgress.current = true
    else if (hasEnhanced && hasShownProgress.current) announce(t('enhancedReady'))
  }, [isRendering, hasEnhanced, t])

  if (audio.originalError) return null
  if (isRendering) return <RenderProgress recording={recording} audio={audio} />
  const hasFailed = enhanceErrorCode !== null || audio.enhancedError !== null
  if (!hasEnhanced && !hasFailed) return null
  return (
    <AppText {...captionProps} color="textSecondary">
      {t(hasEnhanced ? 'volumeMatched' : 'originalOnly')}
    </AppText>
  )
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  bar: { flexShrink: 1, width: 72 },
})
