import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  AppPressable,
  AppText,
  Card,
  IconButton,
  IconTile,
  ListRow,
  MenuButton,
  RowGroup,
  useToast,
  type MenuItem,
} from '@/components'
import { useProGate } from '@/features/billing/useProGate'
import { getPresetName } from '@/features/presets/presets'
import { confirmAndDeleteProfile } from '@/features/profiles/deleteProfile'
import type { ProfileSummary } from '@/features/profiles/profileSummaries'
import { ProfileTile } from '@/features/profiles/ProfileTile'
import { shareProfile } from '@/features/profiles/profileTransfer'
import { ToneCurve } from '@/features/profiles/ToneCurve'
import { duplicateProfile, setDefaultProfile } from '@/features/profiles/updateProfile'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme'

export function ProfileCard({ profile }: { profile: ProfileSummary }): ReactElement {
  const { t } = useTranslation(['profiles', 'common'])
  const { colors, hasLargeText } = useTheme()
  const runtime = useRuntime()
  const navigation = useNavigation()
  const { showToast } = useToast()
  const { isPro, openPaywall, runAction } = useProGate()
  const { id, name, isDefault, isLocked, recordingCount, settings } = profile

  async function makeDefault(): Promise<void> {
    await setDefaultProfile(runtime, id)
    showToast({ message: t('defaultChanged', { name }) })
  }

  async function addDuplicate(): Promise<void> {
    await duplicateProfile(runtime, id)
    showToast({ message: t('duplicated') })
  }

  async function requestDeletion(): Promise<void> {
    const isDeleted = await confirmAndDeleteProfile(runtime, profile)
    if (isDeleted) showToast({ message: t('deleted', { name }) })
  }

  if (!settings) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile icon="triangle-alert" color={colors.warningText} />}
          label={name}
          description={t('card.damaged')}
          trailing={
            <IconButton
              icon="trash-2"
              variant="redTonal"
              label={t('card.delete', { name })}
              onPress={() => runAction(requestDeletion)}
            />
          }
        />
      </RowGroup>
    )
  }

  const openEditor = (): void => navigation.navigate('ProfileEditor', { profileId: id })
  const menuItems: MenuItem[] = [
    { label: t('common:edit'), icon: 'sliders-horizontal', isLocked, onPress: openEditor },
    {
      label: t('card.duplicate'),
      icon: 'copy',
      isLocked: !isPro,
      onPress: () => runAction(addDuplicate),
    },
    {
      label: t('common:share'),
      icon: 'share',
      onPress: () => runAction(() => shareProfile(runtime, id)),
    },
    {
      label: t('common:delete'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => runAction(requestDeletion),
    },
  ]
  const details = [
    isDefault ? t('card.default') : getPresetName(settings.presetId),
    recordingCount > 0
      ? t('card.recordingCount', { count: recordingCount })
      : t('card.noRecordings'),
  ]

  return (
    <Card style={styles.card}>
      <AppPressable accessibilityHint={t('card.editHint')} onPress={openEditor} style={styles.body}>
        <View style={hasLargeText ? styles.stackedHeading : styles.heading}>
          <ProfileTile presetId={settings.presetId} />
          <View style={!hasLargeText && styles.text}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {details.join(' • ')}
            </AppText>
          </View>
        </View>
        <ToneCurve settings={settings} height={56} />
      </AppPressable>
      {/* Siblings of the pressable body, because VoiceOver cannot reach a nested control. */}
      <View style={styles.actions}>
        {isLocked && !isDefault ? (
          <IconButton
            icon="lock"
            color="textSecondary"
            variant="plain"
            label={t('card.unlock', { name })}
            onPress={openPaywall}
          />
        ) : (
          <IconButton
            icon={isDefault ? 'star-filled' : 'star'}
            color={isDefault ? 'star' : 'textSecondary'}
            variant="plain"
            label={t(isDefault ? 'card.isDefault' : 'card.makeDefault', { name })}
            onPress={() => runAction(makeDefault)}
          />
        )}
        <MenuButton
          variant="plain"
          color="textSecondary"
          label={t('card.actions', { name })}
          items={menuItems}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  body: { gap: spacing.md, padding: spacing.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingRight: 2 * MIN_TOUCH_SIZE - spacing.md,
  },
  text: { flex: 1, alignSelf: 'center' },
  stackedHeading: { gap: spacing.sm },
  actions: { position: 'absolute', top: spacing.md, right: 2, flexDirection: 'row' },
})
