import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppPressable, AppText, Icon, TextPromptDialog } from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import { parseProfileName } from '@/features/profiles/profileName'
import { MAX_BAR_TEXT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '@/theme'

interface ProfileNameButtonProps {
  name: string
  onRename: (name: string) => void
}

export function ProfileNameButton({ name, onRename }: ProfileNameButtonProps): ReactElement {
  const { t } = useTranslation(['profiles', 'common'])
  const [isDialogVisible, setIsDialogVisible] = useState(false)

  return (
    <>
      <AppPressable
        aria-label={t('editor.rename', { name })}
        onPress={() => setIsDialogVisible(true)}
        style={styles.button}
      >
        <AppText
          variant="header"
          maxScale={MAX_BAR_TEXT_SCALE}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
        <Icon name="pencil" size={15} color="textSecondary" />
      </AppPressable>
      <TextPromptDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        title={t('editor.renameTitle')}
        label={t('common:name')}
        confirmLabel={t('common:rename')}
        initialValue={name}
        onSubmit={(typedName) => onRename(parseProfileName(typedName))}
        describeError={describeError}
      />
    </>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  name: { flexShrink: 1 },
})
