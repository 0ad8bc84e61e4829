import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components'
import { usePlayerState } from '@/features/playback/usePlayer'
import { spacing } from '@/theme'
import { useEditor, useSessionState } from '../EditorContext'
import { useIsCompact } from '../useIsCompact'

interface TransportProps {
  leading?: ReactNode
  trailing?: ReactNode
}

export function Transport({ leading, trailing }: TransportProps): ReactElement {
  const { t } = useTranslation(['common', 'editor'])
  const { session, player } = useEditor()
  const isCompact = useIsCompact()
  const isPlaying = usePlayerState(player, (state) => state.isPlaying)
  const canUndo = useSessionState((state) => state.history.edits.length > 0)
  const canRedo = useSessionState((state) => state.history.undoneEdits.length > 0)

  function undoStep(): void {
    session.undoStep()
    session.setNotice(t('editor:notices.undone'))
  }

  function redoStep(): void {
    session.redoStep()
    session.setNotice(t('editor:notices.redone'))
  }

  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {leading}
      <IconButton
        icon="undo-2"
        label={t('undo')}
        variant="plain"
        iconSize={22}
        isDisabled={!canUndo}
        onPress={undoStep}
      />
      <IconButton
        icon={isPlaying ? 'pause-filled' : 'play-filled'}
        label={t(isPlaying ? 'pause' : 'play')}
        variant="primary"
        size={isCompact ? 46 : 60}
        onPress={() => session.togglePlayback()}
      />
      <IconButton
        icon="redo-2"
        label={t('redo')}
        variant="plain"
        iconSize={22}
        isDisabled={!canRedo}
        onPress={redoStep}
      />
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  compactRow: { gap: spacing.lg, paddingTop: 0, paddingBottom: spacing.xs },
})
