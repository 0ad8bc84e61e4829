import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { scheduleOnUI } from 'react-native-worklets'
import { MenuButton } from '@/components'
import { useEditor, useSessionState } from '../EditorContext'
import type { ViewportController } from './useViewport'

interface EditorMenuProps {
  controller: ViewportController
  /** Null while the recording has no markers. */
  onEditMarkers: (() => void) | null
  onSavePart: () => Promise<void>
}

export function EditorMenu({
  controller,
  onEditMarkers,
  onSavePart,
}: EditorMenuProps): ReactElement {
  const { t } = useTranslation(['editor', 'detail'])
  const { session } = useEditor()
  const hasSelection = useSessionState((state) => state.selection !== null)

  return (
    <MenuButton
      variant="plain"
      items={[
        {
          icon: 'move-horizontal',
          label: t('zoom.fit'),
          onPress: () => scheduleOnUI(controller.zoomViewport, 0, Number.EPSILON),
        },
        {
          icon: 'square-dashed',
          label: t('selection.all'),
          onPress: () => session.setSelection({ startMs: 0, endMs: controller.bounds.durationMs }),
        },
        {
          icon: 'file-plus',
          label: t('part.save'),
          isDisabled: !hasSelection,
          onPress: onSavePart,
        },
        {
          icon: 'bookmark',
          label: t('detail:markers.editAll'),
          isDisabled: !onEditMarkers,
          onPress: () => onEditMarkers?.(),
        },
      ]}
    />
  )
}
