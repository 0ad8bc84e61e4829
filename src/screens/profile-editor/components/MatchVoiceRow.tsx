import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Banner, Button, ListRow, Sheet, TaskProgress, useToast } from '@/components'
import { useIsPro } from '@/features/billing/useIsPro'
import { describeError } from '@/features/errors/userFacingError'
import type { LibraryItem } from '@/features/library/libraryItems'
import { measureReferenceSpectrum } from '@/features/profiles/referenceSpectrum'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useCancellableTask } from '@/features/runtime/useCancellableTask'
import { hasErrorCode } from '@/services/serviceError'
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
  const isPro = useIsPro()
  const { showToast } = useToast()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const [error, setError] = useState<unknown>(null)
  const { fraction, runTask, cancelTask } = useCancellableTask()

  function closeSheet(): void {
    cancelTask()
    setError(null)
    setIsSheetVisible(false)
  }

  function chooseReference(referenceSpectrum: number[] | null): void {
    onChange(referenceSpectrum)
    closeSheet()
  }

  async function matchRecording({ id, title }: LibraryItem): Promise<void> {
    setError(null)
    try {
      await runTask(async (options) => {
        const spectrum = await measureReferenceSpectrum(runtime, id, options)
        if (options.signal.aborted) return
        chooseReference(spectrum)
        showToast({ message: t('match.done', { title }) })
      })
    } catch (failure) {
      if (!hasErrorCode(failure, 'cancelled')) setError(failure)
    }
  }

  function renderFooter(): ReactElement | null {
    if (fraction !== null) {
      return <TaskProgress label={t('match.measuring')} fraction={fraction} onCancel={cancelTask} />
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
        isLocked={!isPro}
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
