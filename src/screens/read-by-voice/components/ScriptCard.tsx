import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Card } from '@/components'
import { joinWords, type TranscriptSegment } from '@/features/transcripts/transcript'
import { spacing, useTheme } from '@/theme'

interface ScriptCardProps {
  title: string
  script: TranscriptSegment[]
}

const MAX_EXCERPT_LENGTH = 72

function buildExcerpt(script: TranscriptSegment[]): string {
  const words = script.slice(0, MAX_EXCERPT_LENGTH).flatMap((sentence) => sentence.words)
  const endIndex = words.findIndex(
    (_, index) => index > 0 && joinWords(words.slice(0, index + 1)).length > MAX_EXCERPT_LENGTH
  )
  if (endIndex < 0) return joinWords(words)
  return `${joinWords(words.slice(0, endIndex)).replace(/\p{P}+$/u, '')}…`
}

/** What will be read. */
export function ScriptCard({ title, script }: ScriptCardProps): ReactElement {
  const { t } = useTranslation('synthesis')
  const { hasLargeText } = useTheme()
  const count = t('sentenceCount', { count: script.length })
  return (
    <Card style={styles.card}>
      <View style={!hasLargeText && styles.row}>
        <AppText variant="caption" color="textTertiary" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {hasLargeText ? count : `• ${count}`}
        </AppText>
      </View>
      <AppText style={styles.excerpt}>{t('excerpt', { text: buildExcerpt(script) })}</AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  title: { flexShrink: 1 },
  excerpt: { lineHeight: 22 },
})
