import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  AppPressable,
  AppText,
  Button,
  Icon,
  OptionSheet,
  Skeleton,
  useActionAfterDismissal,
} from '@/components'
import { useProGate } from '@/features/billing/useProGate'
import type { Recording } from '@/features/recordings/recording'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { createThemedStyles, radii, spacing } from '@/theme'
import { assignProfile } from './assignProfile'
import { buildProfileOption } from './profileOptions'
import { ProfileTile } from './ProfileTile'
import { useProfileOrDefault, useProfiles } from './useProfiles'

const ROW_HEIGHT = 54

interface ProfilePickerRowProps {
  recording: Pick<Recording, 'id' | 'profileId'>
}

/** Shows a recording's profile, and opens a sheet that changes it. */
export function ProfilePickerRow({ recording }: ProfilePickerRowProps): ReactElement {
  const { t } = useTranslation('profiles')
  const styles = useStyles()
  const runtime = useRuntime()
  const navigation = useNavigation()
  const { runAction } = useProGate()
  const { data: profiles = [] } = useProfiles()
  const { data: profile } = useProfileOrDefault(recording.profileId)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const closeSheet = (): void => setIsSheetVisible(false)
  const { closeThenRun, handleDismissed } = useActionAfterDismissal(closeSheet)

  if (!profile) return <Skeleton width="100%" height={ROW_HEIGHT} radius={radii.card} />

  async function selectProfile(profileId: string): Promise<void> {
    if (profileId === recording.profileId) return
    await runAction(() => assignProfile(runtime, [recording.id], profileId))
  }

  return (
    <>
      <AppPressable
        aria-label={t('picker.label', { name: profile.name })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.row}
      >
        <ProfileTile presetId={profile.settings.presetId} size={36} />
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {t('picker.title')}
          </AppText>
          <AppText weight="semibold" numberOfLines={2}>
            {profile.name}
          </AppText>
        </View>
        <Icon name="chevrons-up-down" size={16} color="textSecondary" />
      </AppPressable>
      <OptionSheet
        title={t('picker.title')}
        message={t('picker.message')}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        onDismissed={handleDismissed}
        options={profiles.map(buildProfileOption)}
        value={profile.id}
        onSelect={selectProfile}
        footer={
          <Button
            label={t('picker.manage')}
            icon="sliders-horizontal"
            variant="neutral"
            onPress={() => closeThenRun(() => navigation.navigate('Profiles'))}
          />
        }
      />
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
}))
