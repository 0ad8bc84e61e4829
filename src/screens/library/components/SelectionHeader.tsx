import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { announce, Button, ScreenHeader } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import type { LibraryFilter } from '@/features/library/libraryFilter'
import { listFilteredIds } from '@/features/library/libraryItems'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { MAX_BAR_TEXT_SCALE } from '@/theme'

interface SelectionHeaderProps {
  filter: LibraryFilter
  selectedIds: ReadonlySet<string>
  onChange: (selectedIds: ReadonlySet<string>) => void
  onClose: () => void
}

export function SelectionHeader({
  filter,
  selectedIds,
  onChange,
  onClose,
}: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation('library')
  const { database } = useRuntime()
  const showError = useErrorToast()

  const title = t('selection.count', { count: selectedIds.size })
  useEffect(() => announce(title), [title])

  async function selectAll(): Promise<void> {
    onChange(new Set(await listFilteredIds(database, filter)))
  }

  return (
    <ScreenHeader
      title={title}
      onClose={onClose}
      trailing={
        <Button
          label={t('selection.all')}
          variant="text"
          size="small"
          maxTextScale={MAX_BAR_TEXT_SCALE}
          onPress={() => selectAll().catch(showError)}
        />
      }
    />
  )
}
