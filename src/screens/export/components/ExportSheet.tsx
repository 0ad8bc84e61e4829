import { usePreventRemove } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { announce, Banner, Button, SheetScreen, TaskProgress, useToast } from '@/components'
import { ProRequiredError } from '@/features/billing/entitlement'
import { useProGate } from '@/features/billing/useProGate'
import { describeError } from '@/features/errors/userFacingError'
import {
  buildExportRequest,
  getAvailableChoices,
  type ExportChoices,
} from '@/features/export/exportChoices'
import { exportRecording, type ExportResult } from '@/features/export/exportRecording'
import { useTextAvailability } from '@/features/export/useTextAvailability'
import type { Recording } from '@/features/recordings/recording'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useCancellableTask } from '@/features/runtime/useCancellableTask'
import { hasErrorCode } from '@/services/serviceError'
import { spacing } from '@/theme'
import { ExportOptions } from './ExportOptions'

import { ExportSummary } from './ExportSummary'

interface ExportSheetProps {
  recording: Recording
  onClose: () => void
}

/**
 * Progress, errors and the result are all part of this one sheet, because iOS cannot present the
 * share sheet while another modal opens or closes.
 */
export function ExportSheet({ recording, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation(['export', 'common'])
  const runtime = useRuntime()
  const { showToast } = useToast()
  const { isPro, openPaywall } = useProGate()
  const textAvailability = useTextAvailability(recording.id)
  const { fraction, runTask, cancelTask } = useCancellableTask()
  const [result, setResult] = useState<ExportResult | null>(null)
  const [error, setError] = useState<unknown>(null)
  const [storedChoices, setStoredChoices] = useState<ExportChoices>(() => ({
    source: 'enhanced',
    outputProfileId: runtime.settings.state.getState().outputProfileId,
    enhancedFormat: 'm4a',
    originalFormat: 'original',
    textFormats: [],
  }))

  const hasWords = textAvailability === 'available'
  const choices = getAvailableChoices(storedChoices, { isPro, hasWords })
  const request = buildExportRequest(recording.id, choices)
  const fileCount = request.textFormats.length + (request.audioFormat ? 1 : 0)

  // A stray tap or swipe must not cancel the export.
  usePreventRemove(fraction !== null, () => showToast({ message: t('stillExporting') }))

  function showError(cause: unknown): void {
    if (cause instanceof ProRequiredError) openPaywall()
    else if (hasErrorCode(cause, 'cancelled')) announce(t('cancelled'))
    else setError(cause)
  }

  async function exportAndShare(): Promise<void> {
    setError(null)
    const nextResult = await runTask((options) => exportRecording(runtime, request, options))
    setResult(nextResult)
    announce(t('result.title', { count: nextResult.files.length }))
    await runtime.shareSheet.shareFiles(nextResult.files)
  }

  function renderActions(): ReactElement {
    if (result) {
      return (
        <View style={styles.row}>
          <Button
            variant="neutral"
            label={t('common:done')}
            onPress={onClose}
            style={styles.fill}
          />
          <Button
            icon="share"
            label={t('common:share')}
            onPress={() => runtime.shareSheet.shareFiles(result.files).catch(showError)}
            style={styles.fill}
          />
        </View>
      )
    }
    if (fraction !== null)
      return <TaskProgress label={t('progress')} fraction={fraction} onCancel={cancelTask} />
    return (
      <Button
        icon={fileCount > 0 ? 'share' : undefined}
        label={fileCount > 0 ? t('submit', { count: fileCount }) : t('nothingChosen')}
        isDisabled={fileCount === 0}
        onPress={() => exportAndShare().catch(showError)}
      />
    )
  }

  return (
    <SheetScreen
      title={result ? t('result.title', { count: result.files.length }) : t('title')}
      onClose={onClose}
      footer={
        <>
          {error !== null && (
            <Banner
              tone="error"
              title={result ? undefined : t('failedTitle')}
              message={describeError(error)}
            />
          )}
          {renderActions()}
        </>
      }
    >
      {result ? (
        <ExportSummary result={result} onChangeOptions={() => setResult(null)} />
      ) : (
        <ExportOptions
          recording={recording}
          choices={choices}
          textAvailability={textAvailability}
          isDisabled={fraction !== null}
          onChange={(changes) => setStoredChoices({ ...choices, ...changes })}
        />
      )}
    </SheetScreen>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
})
