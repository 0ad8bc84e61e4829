import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { AppText, EmptyState, IconTile, Screen, ScreenHeader } from '@/components'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { ScreenProps } from '@/navigation/routes'
import { spacing } from '@/theme'

const PLATFORM = Platform.OS === 'android' ? 'android' : 'ios'

const TOPICS = [
  { name: 'device', icon: 'smartphone' },
  { name: 'sync', icon: 'shield-check' },
  { name: `backups.${PLATFORM}`, icon: 'database-backup' },
  { name: `purchases.${PLATFORM}`, icon: 'shopping-bag' },
  { name: 'control', icon: 'archive' },
] as const

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation('settings')
  const provider = useRuntime().cloudStore.providerName

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('privacy.title')} onBack={() => navigation.goBack()} />}
    >
      <EmptyState
        title={t('privacy.headline')}
        message={t('privacy.summary')}
        style={styles.introduction}
      />
      {TOPICS.map(({ name, icon }) => (
        <View key={name} style={styles.topic}>
          <IconTile icon={icon} size={40} />
          <View style={styles.text}>
            <AppText role="heading" variant="rowTitle">
              {t(`privacy.${name}.title`)}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t(`privacy.${name}.text`, { provider })}
            </AppText>
          </View>
        </View>
      ))}
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 0, paddingTop: spacing.lg, paddingHorizontal: spacing.sm },
  topic: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm, marginBottom: spacing.xs },
  text: { flex: 1, gap: 2 },
})
