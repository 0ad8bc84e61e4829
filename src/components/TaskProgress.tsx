import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { MAX_BAR_TEXT_SCALE, spacing } from '@/theme'
import { announce } from './announce'
import { AppText } from './AppText'
import { Button } from './Button'
import { ProgressBar } from './ProgressBar'

interface TaskProgressProps {
  label: string
  /** From 0 to 1. */
  fraction: number
  onCancel: () => void
}

/** Replaces a footer's buttons while a cancellable task runs, and announces `label`. */
export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps): ReactElement {
  const { t } = useTranslation()
  useEffect(() => announce(label), [label])

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText
          aria-hidden
          variant="secondary"
          weight="medium"
          maxScale={MAX_BAR_TEXT_SCALE}
          numberOfLines={2}
        >
          {label}
        </AppText>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <Button
        variant="neutral"
        label={t('cancel')}
        maxTextScale={MAX_BAR_TEXT_SCALE}
        onPress={onCancel}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingLeft: spacing.sm },
  progress: { flex: 1, gap: spacing.sm },
})
