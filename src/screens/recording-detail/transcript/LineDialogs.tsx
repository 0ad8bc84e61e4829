import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  AppText,
  ListRow,
  RowGroup,
  Sheet,
  TextPromptDialog,
  useActionAfterDismissal,
} from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { correctSegment, MAX_LINE_LENGTH } from '@/features/transcripts/correctSegment'
import type { EditedSegment } from '@/features/transcripts/transcript'
import { formatDuration } from '@/i18n/format'
import { spacing } from '@/theme'
import type { LineAction } from './TranscriptLine'

export interface OpenLineDialog {
  kind: 'menu' | 'correct'
  line: EditedSegment
}

interface LineDialogsProps {
  recordingId: string
  dialog: OpenLineDialog | null
  onAction: (action: LineAction, line: EditedSegment) => void
  onClose: () => void
}

const MENU_ITEMS = [
  { action: 'play', icon: 'play' },
  { action: 'copy', icon: 'copy' },
  { action: 'correct', icon: 'pencil' },
] as const

/** The menu of one line, and the form that corrects it. */
export function LineDialogs({
  recordingId,
  dialog,
  onAction,
  onClose,
}: LineDialogsProps): ReactElement {
  const { t } = useTranslation('transcripts')
  const { database } = useRuntime()
  const { closeThenRun, handleDismissed } = useActionAfterDismissal(onClose)
  const line = dialog?.line
  const time = formatDuration(line?.startMs ?? 0)
  const hasCutWords = line?.words.length !== line?.source.words.length

  return (
    <>
      <Sheet
        isVisible={dialog?.kind === 'menu'}
        title={t('line.title', { time })}
        onClose={onClose}
        onDismissed={handleDismissed}
      >
        <AppText color="textSecondary" style={styles.text}>
          {line?.text}
        </AppText>
        <RowGroup>
          {MENU_ITEMS.map(({ action, icon }) => (
            <ListRow
              key={action}
              icon={icon}
              label={t(`line.${action}`)}
              trailing={null}
              onPress={() => closeThenRun(() => line && onAction(action, line))}
            />
          ))}
        </RowGroup>
      </Sheet>
      <TextPromptDialog
        isVisible={dialog?.kind === 'correct'}
        title={t('line.correctAt', { time })}
        message={t(hasCutWords ? 'correct.messageWithCuts' : 'correct.message')}
        label={t('correct.label')}
        initialValue={line?.source.text}
        maxLength={MAX_LINE_LENGTH}
        inputProps={{ multiline: true }}
        describeError={describeError}
        onSubmit={(text) => line && correctSegment(database, recordingId, line.source, text)}
        onClose={onClose}
      />
    </>
  )
}

const styles = StyleSheet.create({
  text: { marginBottom: spacing.lg },
})
