import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  announce,
  AppText,
  Badge,
  Button,
  Card,
  EmptyState,
  FloatingCard,
  Screen,
} from '@/components'
import type { ReadByVoiceResult } from '@/features/speech-synthesis/readByVoice'
import { spacing } from '@/theme'

interface NarrationResultProps extends ReadByVoiceResult {
  header: ReactElement
  onOpen: () => void
}

export function NarrationResult({
  header,
  title,
  sentenceCount,
  delayedCount,
  onOpen,
}: NarrationResultProps): ReactElement {
  const { t } = useTranslation(['synthesis', 'library'])
  useEffect(() => announce(t('result.title')), [t])

  function describeTiming(): string {
    if (delayedCount === null) return t('result.ownPace')
    if (delayedCount === 0) return t('result.onTime')
    return t('result.delayed', { count: delayedCount, total: sentenceCount })
  }

  return (
    <Screen
      header={header}
      isScrollable
      footer={
        <FloatingCard direction="column">
          <Button label={t('result.open')} onPress={onOpen} />
        </FloatingCard>
      }
    >
      <EmptyState
        icon="circle-check"
        title={t('result.title')}
        message={describeTiming()}
        style={styles.state}
      >
        <Card style={styles.card}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <Badge icon="bot" label={t('library:synthesized')} />
          <AppText variant="secondary" color="textSecondary">
            {t('result.unchanged')}
          </AppText>
        </Card>
      </EmptyState>
    </Screen>
  )
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: 0 },
  card: { alignSelf: 'stretch', alignItems: 'flex-start', gap: 6, marginTop: spacing.xl },
})
