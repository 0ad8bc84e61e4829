import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Banner,
  Button,
  ErrorState,
  FloatingCard,
  IconButton,
  Introduction,
  Screen,
  ScreenHeader,
  SkeletonRows,
  useToast,
} from '@/components'
import { ProRequiredError } from '@/features/billing/entitlement'
import { useProGate } from '@/features/billing/useProGate'
import { describeError } from '@/features/errors/userFacingError'
import { PresetSheet } from '@/features/profiles/PresetSheet'
import { importProfileFile } from '@/features/profiles/profileTransfer'
import { useProfileSummaries } from '@/features/profiles/useProfiles'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { ScreenProps } from '@/navigation/routes'
import { spacing } from '@/theme'
import { FreeTierCard } from './components/FreeTierCard'
import { ProfileCard } from './components/ProfileCard'

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>): ReactElement {
  const { t } = useTranslation('profiles')
  const runtime = useRuntime()
  const { showToast } = useToast()
  const { isPro, openPaywall, runProAction } = useProGate()
  const { data: profiles, error, isPending, refetch } = useProfileSummaries()
  const [isPresetSheetVisible, setIsPresetSheetVisible] = useState(false)
  const [importError, setImportError] = useState<unknown>(null)

  async function importProfile(): Promise<void> {
    setImportError(null)
    try {
      const [file] = await runtime.documentPicker.pickDocuments('profile')
      if (!file) return
      const { name } = await importProfileFile(runtime, file)
      showToast({ message: t('imported', { name }) })
    } catch (failure) {
      if (failure instanceof ProRequiredError) openPaywall()
      else setImportError(failure)
    }
  }

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={
        <>
          <ScreenHeader
            title={t('title')}
            onBack={navigation.goBack}
            trailing={
              <IconButton icon="file-up" label={t('importProfile')} onPress={importProfile} />
            }
          />
          {importError !== null && (
            <Banner
              tone="error"
              title={t('importFailed')}
              message={describeError(importError)}
              onDismiss={() => setImportError(null)}
              style={styles.banner}
            />
          )}
        </>
      }
      footer={
        <FloatingCard direction="column">
          <Button
            label={t('newProfile')}
            icon="plus"
            onPress={() => runProAction(() => setIsPresetSheetVisible(true))}
          />
        </FloatingCard>
      }
    >
      <Introduction>{t('introduction')}</Introduction>
      {isPending && <SkeletonRows rowCount={3} />}
      {error && <ErrorState message={describeError(error)} onRetry={refetch} />}
      {profiles?.map((profile) => (
        <ProfileCard key={profile.id} profile={profile} />
      ))}
      {profiles && !isPro && <FreeTierCard profileCount={profiles.length} onPress={openPaywall} />}
      <PresetSheet
        title={t('choosePreset')}
        isVisible={isPresetSheetVisible}
        onClose={() => setIsPresetSheetVisible(false)}
        onSelect={(presetId) => navigation.navigate('ProfileEditor', { presetId })}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
})
