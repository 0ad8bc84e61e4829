import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { FloatingCard, ToolbarButton, useToast } from '@/components'
import {
  buildCutEdits,
  buildFadeEdits,
  buildSplitEdits,
  buildTrimEdits,
} from '@/features/edits/editTools'
import type { AudioAnalysis } from '@/services/audioProcessor'
import { useEditor } from '../EditorContext'
import { useApplyEdits } from '../useApplyEdits'
import { useSmartTrim } from './useSmartTrim'

interface ToolbarProps {
  analysis: AudioAnalysis
  onStartSelection: () => void
}

export function Toolbar({ analysis, onStartSelection }: ToolbarProps): ReactElement {
  const { t } = useTranslation('editor')
  const { session, player } = useEditor()
  const { showToast } = useToast()
  const applyEdits = useApplyEdits()
  const runSmartTrim = useSmartTrim(analysis)

  /** Without a selection, starts one and says what to do next. */
  function removeAudio(tool: 'cut' | 'trim'): void {
    const { selection } = session.state.getState()
    if (!selection) {
      onStartSelection()
      showToast({ message: t(`selection.${tool}Prompt`) })
    } else if (tool === 'cut') {
      applyEdits('cut', (timeline) => buildCutEdits(timeline, selection))
    } else {
      applyEdits('trimmed', (timeline) => buildTrimEdits(timeline, selection))
    }
  }

  function addSplit(): void {
    applyEdits('split', (timeline) => buildSplitEdits(timeline, player.getPositionMs()))
  }

  function addFade(direction: 'in' | 'out'): void {
    const { selection } = session.state.getState()
    applyEdits(direction === 'in' ? 'fadeIn' : 'fadeOut', (timeline) =>
      buildFadeEdits(timeline, direction, selection)
    )
  }

  const tools = [
    { name: 'cut', icon: 'scissors', onPress: () => removeAudio('cut') },
    { name: 'trim', icon: 'crop', onPress: () => removeAudio('trim') },
    { name: 'split', icon: 'flip-horizontal-2', onPress: addSplit },
    { name: 'fadeIn', icon: 'trending-up', onPress: () => addFade('in') },
    { name: 'fadeOut', icon: 'trending-down', onPress: () => addFade('out') },
    { name: 'smartTrim', icon: 'wand-sparkles', onPress: runSmartTrim },
  ] as const

  return (
    <FloatingCard style={styles.card}>
      {tools.map(({ name, icon, onPress }) => (
        <ToolbarButton
          key={name}
          icon={icon}
          label={t(`tools.${name}`)}
          accessibilityHint={t(`toolHints.${name}`)}
          color={name === 'smartTrim' ? 'accentText' : 'text'}
          onPress={onPress}
          style={styles.tool}
        />
      ))}
    </FloatingCard>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 4, paddingVertical: 6 },
  tool: { flexGrow: 1, minWidth: '15.3%', maxWidth: '18.5%' },
})
