import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { AppText, Banner, Card, IconTile, Screen, ScreenHeader } from '@/components'
import type { ScreenProps } from '@/navigation/routes'
import { spacing } from '@/theme'
import { RecordingIdSection } from './components/RecordingIdSection'
import { TopicSection } from './components/TopicSection'
import { ANDROID_SECTIONS, IOS_SECTIONS } from './helpSections'

export function AutomationHelpScreen({ navigation }: ScreenProps<'AutomationHelp'>): ReactElement {
  const { t } = useTranslation('automation')
  const sections = Platform.OS === 'android' ? ANDROID_SECTIONS : IOS_SECTIONS

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('help.title')} onBack={() => navigation.goBack()} />}
    >
      <Card isHighlighted style={styles.intro}>
        <IconTile icon="zap" isSolid />
        <View style={styles.introText}>
          <AppText weight="semibold">{t('help.introTitle')}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('help.introMessage')}
          </AppText>
        </View>
      </Card>
      {sections.map((section) => (
        <TopicSection key={section.titleKey} section={section} />
      ))}
      <RecordingIdSection />
      <Banner
        tone="information"
        icon="shield-check"
        message={t('help.privacy')}
        style={styles.privacy}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  introText: { flex: 1 },
  privacy: { marginTop: spacing.xl },
})
