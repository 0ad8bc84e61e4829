import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { announce, AppText, Button, ProgressBar } from '@/components'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { spacing } from '@/theme'

interface NarrationProgressProps {
  title: string
  fraction: number
  onCancel: () => void
}

/** While it is mounted, leaving the screen asks first, because that cancels the work. */
export function NarrationProgress({
  title,
  fraction,
  onCancel,
}: NarrationProgressProps): ReactElement {
  const { t } = useTranslation(['synthesis', 'common'])
  const navigation = useNavigation()
  const { alerts } = useRuntime()
  useEffect(() => announce(title), [title])

  usePreventRemove(true, async ({ data }) => {
    const isConfirmed = await alerts.requestConfirmation({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('common:stop'),
      cancelLabel: t('common:continue'),
      isDestructive: true,
    })
    if (isConfirmed) navigation.dispatch(data.action)
  })

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="secondary" weight="medium" maxScale={1.5} numberOfLines={2}>
          {title}
        </AppText>
        <ProgressBar label={title} fraction={fraction} />
      </View>
      <Button variant="neutral" label={t('common:cancel')} onPress={onCancel} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingLeft: spacing.sm },
  progress: { flex: 1, gap: spacing.sm },
})
