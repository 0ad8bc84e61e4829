import { FlashList } from '@shopify/flash-list'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Button, IconButton, ListSeparator, OptionRow, Sheet } from '@/components'
import type { CutSuggestion } from '@/features/edits/cutSuggestions'
import { buildCutEdits } from '@/features/edits/editTools'
import { joinWords } from '@/features/transcripts/words'
import { formatDuration } from '@/i18n/format'
import { SCREEN_MARGIN, spacing } from '@/theme'
import { useEditor, useSessionState } from '../EditorContext'
import { useApplyEdits } from '../useApplyEdits'

/** How much a preview plays on each side of the words. */
const PREVIEW_MARGIN_MS = 700

interface SuggestionSheetProps {
  suggestions: CutSuggestion[]
  isVisible: boolean
  onClose: () => void
}

/** Nothing is cut until the user confirms. The chosen suggestions become one undo step. */
export function SuggestionSheet({
  suggestions,
  isVisible,
  onClose,
}: SuggestionSheetProps): ReactElement {
  const { t } = useTranslation('editor')
  const { session, player } = useEditor()
  const timeline = useSessionState((state) => state.timeline)
  const applyEdits = useApplyEdits()
  const [declinedKeys, setDeclinedKeys] = useState<ReadonlySet<string>>(new Set())
  const chosenSuggestions = suggestions.filter(({ key }) => !declinedKeys.has(key))

  function toggleSuggestion(key: string): void {
    const nextKeys = new Set(declinedKeys)
    if (!nextKeys.delete(key)) nextKeys.add(key)
    setDeclinedKeys(nextKeys)
  }

  function closeSheet(): void {
    player.pause()
    onClose()
  }

  function cutChosenSuggestions(): void {
    // The closing sheet keeps this handler, whose ranges are wrong once the timeline has changed.
    if (session.state.getState().timeline !== timeline) return
    closeSheet()
    applyEdits('cut', () =>
      chosenSuggestions.flatMap(({ cutRange }) => buildCutEdits(timeline, cutRange))
    )
  }

  function renderSuggestion({ item }: { item: CutSuggestion }): ReactElement {
    const text = joinWords(item.words)
    const { startMs, endMs } = item.cutRange
    return (
      <View style={styles.row}>
        <OptionRow
          kind="checkbox"
          label={t('suggestions.quote', { text })}
          description={t(`suggestions.${item.kind}`, {
            time: formatDuration(startMs),
            following: item.followingText,
          })}
          isSelected={!declinedKeys.has(item.key)}
          onPress={() => toggleSuggestion(item.key)}
          leadingControl={
            <IconButton
              icon="play-filled"
              variant="tonal"
              size={36}
              iconSize={16}
              label={t('suggestions.listen', { text })}
              onPress={() =>
                player.playRange({
                  startMs: startMs - PREVIEW_MARGIN_MS,
                  endMs: endMs + PREVIEW_MARGIN_MS,
                })
              }
            />
          }
        />
      </View>
    )
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('suggestions.title')}
      isScrollable={false}
      onClose={closeSheet}
      footer={
        <Button
          icon="scissors"
          label={t('suggestions.cut', { count: chosenSuggestions.length })}
          isDisabled={chosenSuggestions.length === 0}
          onPress={cutChosenSuggestions}
        />
      }
    >
      <FlashList
        data={suggestions}
        extraData={declinedKeys}
        keyExtractor={(suggestion) => suggestion.key}
        renderItem={renderSuggestion}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={
          <AppText variant="secondary" color="textSecondary" style={styles.hint}>
            {t('suggestions.hint')}
          </AppText>
        }
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs },
  hint: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
})
