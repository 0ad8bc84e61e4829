import { useNavigation } from '@react-navigation/native'
import { useCallback, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, Screen, ScreenHeader, useToast } from '@/components'
import { useAudition } from '@/features/audition/useAudition'
import { useProGate } from '@/features/billing/useProGate'
import { createDefaultSettings, type SoundSettings } from '@/features/presets/soundSettings'
import { areDraftsEqual, changePreset, type EditedProfile } from '@/features/profiles/editedProfile'
import { isFreeEligible } from '@/features/profiles/freeTier'
import type { ProfileDraft } from '@/features/profiles/profile'
import { areSettingsEqual } from '@/features/profiles/profileRows'
import type { ProfileSummary } from '@/features/profiles/profileSummaries'
import { createProfile, saveProfile } from '@/features/profiles/updateProfile'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useLeaveConfirmation } from '@/navigation/useLeaveConfirmation'
import { MAX_BAR_TEXT_SCALE } from '@/theme'
import { AuditionCard } from './AuditionCard'
import { PresetPicker } from './PresetPicker'
import { ProfileNameButton } from './ProfileNameButton'
import { ProNotice } from './ProNotice'
import { SoundControls } from './SoundControls'

interface ProfileFormProps {
  profile: EditedProfile
  /** The stored profile as it is now. Undefined for a new one, and for one deleted by sync. */
  summary: ProfileSummary | undefined
}

export function ProfileForm({ profile, summary }: ProfileFormProps): ReactElement {
  const { t } = useTranslation(['profiles', 'common'])
  const runtime = useRuntime()
  const navigation = useNavigation()
  const { showToast } = useToast()
  const { isPro, runAction } = useProGate()
  const [draft, setDraft] = useState<ProfileDraft>(profile)
  const { settings } = draft
  const audition = useAudition(settings)
  const hasChanges = !areDraftsEqual(draft, profile)
  const leaveScreen = useLeaveConfirmation(hasChanges, { message: t('editor.discardMessage') })
  const defaultSettings = createDefaultSettings(settings.presetId)
  const isProfileLocked = !isPro && (summary?.isLocked ?? true)
  const needsPro = isProfileLocked || (!isPro && !isFreeEligible(settings))

  const updateSettings = useCallback((changes: Partial<SoundSettings>) => {
    setDraft((current) => ({ ...current, settings: { ...current.settings, ...changes } }))
  }, [])
  const selectPreset = useCallback((presetId: string) => {
    setDraft((current) => changePreset(current, presetId))
  }, [])

  function resetSliders(): void {
    updateSettings(defaultSettings)
    showToast({
      message: t('editor.resetDone'),
      actionLabel: t('common:undo'),
      onAction: () => updateSettings(settings),
    })
  }

  async function saveDraft(): Promise<void> {
    if (summary && !hasChanges) return leaveScreen()
    let count = 0
    if (summary) count = await saveProfile(runtime, profile.id, draft)
    else await createProfile(runtime, draft, profile.id)
    leaveScreen()
    showToast({ message: count > 0 ? t('editor.savedAndUpdating', { count }) : t('editor.saved') })
  }

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={
        <ScreenHeader
          onClose={navigation.goBack}
          title={
            <ProfileNameButton
              name={draft.name}
              onRename={(name) => setDraft((current) => ({ ...current, name }))}
            />
          }
          trailing={
            <Button
              label={t('common:save')}
              aria-label={needsPro ? t('editor.saveWithPro') : undefined}
              icon={needsPro ? 'lock' : undefined}
              size="small"
              maxTextScale={MAX_BAR_TEXT_SCALE}
              onPress={() => runAction(saveDraft)}
            />
          }
        />
      }
      footer={
        <AuditionCard audition={audition}>
          {needsPro && <ProNotice settings={settings} isProfileLocked={isProfileLocked} />}
        </AuditionCard>
      }
    >
      <PresetPicker presetId={settings.presetId} onChange={selectPreset} />
      <SoundControls settings={settings} onChange={updateSettings} />
      <Button
        label={t('editor.reset')}
        icon="rotate-ccw"
        variant="text"
        size="small"
        isDisabled={areSettingsEqual(settings, defaultSettings)}
        onPress={resetSliders}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: 10 },
})
