import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { MenuButton, type MenuItem } from '@/components'
import type { Player } from '@/features/playback/Player'
import type { EditedSegment } from '@/features/transcripts/transcript'
import { spacing } from '@/theme'
import { findActiveIndex } from './playbackPosition'
import type { LineActions } from './useLineActions'

interface TranscriptMenuProps {
  lines: EditedSegment[]
  player: Player
  lineActions: LineActions
  /** An action that is undefined is not available, and is left out. */
  onSuggest?: () => unknown
  onChangeLanguage?: () => unknown
  onTranscribe?: () => unknown
}

export function TranscriptMenu({
  lines,
  player,
  lineActions,
  onSuggest,
  onChangeLanguage,
  onTranscribe,
}: TranscriptMenuProps): ReactElement {
  const { t } = useTranslation(['transcripts', 'suggestions'])

  function correctActiveLine(): void {
    const line = lines[Math.max(0, findActiveIndex(lines, player.getPositionMs()))]
    if (line) lineActions.runLineAction('correct', line)
  }

  const items: (MenuItem | undefined)[] = [
    { icon: 'copy', label: t('copyAll'), onPress: () => lineActions.copyLines(lines) },
    { icon: 'pencil', label: t('line.correctActive'), onPress: correctActiveLine },
    onSuggest && { icon: 'sparkles', label: t('suggestions:request'), onPress: onSuggest },
    onChangeLanguage && {
      icon: 'languages',
      label: t('changeLanguage'),
      onPress: onChangeLanguage,
    },
    onTranscribe && { icon: 'refresh-cw', label: t('transcribeAgain'), onPress: onTranscribe },
  ]
  return (
    <MenuButton
      label={t('actions')}
      variant="plain"
      color="textSecondary"
      items={items.filter((item) => item !== undefined)}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.sm },
})
