import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { announce, AppText, IconButton, IconTile } from '@/components'
import type { ImportItem } from '@/features/import/importQueue'
import { itemRowStyle } from '@/features/library/ItemSummary'
import { ProgressLine } from '@/features/library/ProgressLine'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { spacing, useTheme } from '@/theme'

export function ImportRow({ item }: { item: ImportItem }): ReactElement {
  const { t } = useTranslation('import')
  const { colors } = useTheme()
  const { importQueue } = useRuntime()
  const { name, progressFraction, errorMessage } = item

  useEffect(() => {
    if (errorMessage) announce(`${name}: ${errorMessage}`)
  }, [errorMessage, name])

  return (
    <View style={[itemRowStyle, styles.row]}>
      <IconTile
        icon={errorMessage ? 'file-x' : 'file-up'}
        color={errorMessage ? colors.red : undefined}
      />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {name || t('untitled')}
        </AppText>
        {errorMessage ? (
          <AppText variant="secondary" color="redText">
            {errorMessage}
          </AppText>
        ) : (
          <ProgressLine
            label={t(progressFraction === null ? 'waiting' : 'importing')}
            fraction={progressFraction ?? 0}
          />
        )}
      </View>
      <IconButton
        icon="x"
        label={t(errorMessage ? 'dismiss' : 'cancel', { name })}
        variant="plain"
        color="textTertiary"
        onPress={() => importQueue.removeItem(item.id)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  text: { flex: 1 },
})
