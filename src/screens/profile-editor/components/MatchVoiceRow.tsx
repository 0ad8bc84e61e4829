import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText, Banner, Button, ListRow, ProgressBar, Sheet, useToast } from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import type { LibraryItem } from '@/features/library/libraryItems'
import { measureReferenceSpectrum } from '@/features/profiles/referenceSpectrum'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { SCREEN_MARGIN, spacing } from '@/theme'
import { ReferenceList } from './ReferenceList'

interface MatchVoiceRowProps {
  hasReference: boolean
  onChange: (referenceSpectrum: number[] | null) => void
}

/** Opens a sheet in which the user chooses the recording that voice tuning aims for. */
export function MatchVoiceRow({ hasReference, onChange }: MatchVoiceRowProps): ReactElement {
  const { t } = useTranslation(['profiles', 'common'])
  const runtime = useRuntime()
  const { showToast } = useToast()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const [progressFraction, setProgressFraction] = useState<number | null>(null)
  const [error, setError] = useState<unknown>(null)
  const controllerRef = useRef<AbortController | null>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  function cancelMeasurement(): void {
    controllerRef.current?.abort()
    setProgressFraction(null)
    setError(null)
  }

  function closeSheet(): void {
    cancelMeasurement()
    setIsSheetVisible(false)
  }

  function chooseReference(referenceSpectrum: number[] | null): void {
    onChange(referenceSpectrum)
    closeSheet()
  }

  async function matchRecording({ id, title }: LibraryItem): Promise<void> {
    cancelMeasurement()
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) setProgressFraction(fraction)
    }
    try {
      onProgress(0)
      const spectrum = await measureReferenceSpectrum(runtime, id, { signal, onProgress })
      if (signal.aborted) return
      chooseReference(spectrum)
      showToast({ message: t('match.done', { title }) })
    } catch (failure) {
      if (signal.aborted) return
      setProgressFraction(null)
      setError(failure)
    }
  }

  function renderFooter(): ReactElement | null {
    if (progressFraction !== null) {
      return (
        <>
          <AppText weight="medium">{t('match.measuring')}</AppText>
          <ProgressBar label={t('match.measuring')} fraction={progressFraction} />
          <Button label={t('common:cancel')} variant="neutral" onPress={cancelMeasurement} />
        </>
      )
    }
    if (!hasReference) return null
    return (
      <Button
        label={t('match.useNeutral')}
        variant="neutral"
        onPress={() => chooseReference(null)}
      />
    )
  }

  return (
    <>
      <ListRow
        icon={hasReference ? 'circle-check' : 'audio-waveform'}
        label={t('settings.referenceSpectrum')}
        description={t(hasReference ? 'match.matched' : 'match.neutral')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('settings.referenceSpectrum')}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        isScrollable={false}
        footer={renderFooter()}
      >
        {error !== null && <Banner message={describeError(error)} style={styles.banner} />}
        <ReferenceList onSelect={matchRecording} />
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.md },
})
