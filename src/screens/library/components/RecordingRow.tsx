import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  AppPressable,
  AppText,
  Button,
  SelectionMark,
  SwipeRow,
  type SwipeAction,
} from '@/components'
import { requestRender } from '@/features/enhancement/renderRequests'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useJobProgress } from '@/features/jobs/useJobProgress'
import { describeItem, getItemStatus } from '@/features/library/describeItem'
import { itemRowStyle, ItemSummary } from '@/features/library/ItemSummary'
import type { LibraryItem } from '@/features/library/libraryItems'
import { ProgressLine } from '@/features/library/ProgressLine'
import { setFavorite } from '@/features/recordings/updateRecording'
import { useDeleteRecordings } from '@/features/recordings/useDeleteRecordings'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { MAX_BAR_TEXT_SCALE, SCREEN_MARGIN, useTheme } from '@/theme'

interface RecordingRowProps {
  item: LibraryItem
  dateText: string
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined
  onToggleSelection: (recordingId: string) => void
}

export const RecordingRow = memo(function RecordingRow({
  item,
  dateText,
  isSelected,
  onToggleSelection,
}: RecordingRowProps): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const navigation = useNavigation()
  const { colors } = useTheme()
  const runtime = useRuntime()
  const showError = useErrorToast()
  const deleteRecordings = useDeleteRecordings()
  const renderFraction = useJobProgress('render', item.id)

  const status = getItemStatus(item)
  const detailText = status ? t(`status.${status}`) : `${dateText} • ${item.profileName}`
  const label = describeItem(item, detailText)

  function renderDetail(): ReactNode {
    if (!status) return detailText
    if (status === 'enhancing')
      return <ProgressLine label={detailText} fraction={renderFraction ?? 0} />
    return (
      <AppText variant="secondary" color={status === 'waitingForSpace' ? 'warningText' : 'redText'}>
        {detailText}
      </AppText>
    )
  }

  if (isSelected !== undefined) {
    return (
      <AppPressable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={label}
        onPress={() => onToggleSelection(item.id)}
        style={[itemRowStyle, isSelected && { backgroundColor: colors.accentHighlight }]}
      >
        <ItemSummary
          item={item}
          detail={renderDetail()}
          trailing={<SelectionMark isSelected={isSelected} />}
        />
      </AppPressable>
    )
  }

  const actions: SwipeAction[] = [
    {
      label: t(item.isFavorite ? 'unfavorite' : 'favorite'),
      icon: item.isFavorite ? 'star-off' : 'star',
      onPress: () => setFavorite(runtime.database, item.id, !item.isFavorite).catch(showError),
    },
    {
      label: t('common:delete'),
      icon: 'trash-2',
      variant: 'redTonal',
      onPress: () => deleteRecordings([item.id]),
    },
  ]
  const canRetry = status === 'failed'

  return (
    <SwipeRow itemId={item.id} actions={actions}>
      {(accessibilityProps) => (
        <View style={styles.row}>
          <AppPressable
            {...accessibilityProps}
            aria-label={label}
            onPress={() => navigation.navigate('RecordingDetail', { recordingId: item.id })}
            onLongPress={() => {
              runtime.haptics.playHaptic('medium')
              onToggleSelection(item.id)
            }}
            style={[itemRowStyle, styles.summary]}
          >
            <ItemSummary
              item={item}
              detail={renderDetail()}
              trailing={canRetry ? false : undefined}
            />
          </AppPressable>
          {canRetry && (
            <Button
              label={t('common:retry')}
              variant="outlined"
              size="small"
              maxTextScale={MAX_BAR_TEXT_SCALE}
              onPress={() => requestRender(runtime, item.id).catch(showError)}
              style={styles.retryButton}
            />
          )}
        </View>
      )}
    </SwipeRow>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  retryButton: { marginRight: SCREEN_MARGIN },
})
