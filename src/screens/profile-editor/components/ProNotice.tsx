import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { announce, AppPressable, AppText, Icon, ProBadge } from '@/components'
import { useProGate } from '@/features/billing/useProGate'
import { getPresetName } from '@/features/presets/presets'
import type { SoundSettings } from '@/features/presets/soundSettings'
import { listProSettings } from '@/features/profiles/freeTier'
import { MAX_BAR_TEXT_SCALE, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme'

interface ProNoticeProps {
  settings: SoundSettings
  isProfileLocked: boolean
}

/** Tells the free tier what keeps the profile from being saved. */
export function ProNotice({ settings, isProfileLocked }: ProNoticeProps): ReactElement {
  const { t } = useTranslation('profiles')
  const { colors } = useTheme()
  const { openPaywall } = useProGate()
  const settingNames = listProSettings(settings).map((name) =>
    name === 'presetId' ? getPresetName(settings.presetId) : t(`settings.${name}`)
  )
  const message = isProfileLocked
    ? t('editor.lockedProfile')
    : t('editor.proSettings', { settings: settingNames.join(', ') })

  useEffect(() => announce(message), [message])

  return (
    <AppPressable
      onPress={openPaywall}
      style={[styles.notice, { backgroundColor: colors.accentHighlight }]}
      pressedStyle={{ backgroundColor: colors.accentTonal }}
    >
      <ProBadge />
      <AppText
        variant="caption"
        weight="medium"
        color="accentText"
        maxScale={MAX_BAR_TEXT_SCALE}
        numberOfLines={3}
        style={styles.message}
      >
        {message}
      </AppText>
      <Icon name="chevron-right" size={16} color="accentText" />
    </AppPressable>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: 2,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
})
