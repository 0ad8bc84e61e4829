import { Fragment, type ReactElement } from 'react'
import {
  ListRow,
  OptionRow,
  RowGroup,
  SectionTitle,
  Sheet,
  useActionAfterDismissal,
} from '@/components'
import { useIsPro } from '@/features/billing/useIsPro'
import {
  getPresetDescription,
  getPresetGroupName,
  getPresetName,
  PRESET_GROUPS,
  PRESETS,
  type Preset,
} from '@/features/presets/presets'
import { ProfileTile } from './ProfileTile'

interface PresetSheetProps {
  title: string
  isVisible: boolean
  onClose: () => void
  /** Without it, the rows lead onward instead of showing a selection. */
  selectedPresetId?: string
  /** Called after the sheet has left the screen. */
  onSelect: (presetId: string) => void
}

/** Every preset, by group. Locked presets can be chosen too, so that they can be auditioned. */
export function PresetSheet({
  selectedPresetId,
  onSelect,
  ...sheetProps
}: PresetSheetProps): ReactElement {
  const isPro = useIsPro()
  const { closeThenRun, handleDismissed } = useActionAfterDismissal(sheetProps.onClose)

  function renderPreset({ id, proOnly }: Preset): ReactElement {
    const rowProps = {
      label: getPresetName(id),
      description: getPresetDescription(id),
      leading: <ProfileTile presetId={id} size={40} />,
      isLocked: proOnly && !isPro,
      onPress: () => closeThenRun(() => onSelect(id)),
    }
    return selectedPresetId ? (
      <OptionRow key={id} {...rowProps} isSelected={id === selectedPresetId} />
    ) : (
      <ListRow key={id} {...rowProps} />
    )
  }

  return (
    <Sheet {...sheetProps} onDismissed={handleDismissed}>
      {PRESET_GROUPS.map((group, groupIndex) => (
        <Fragment key={group}>
          <SectionTitle
            title={getPresetGroupName(group)}
            style={groupIndex === 0 && { paddingTop: 0 }}
          />
          <RowGroup
            role={selectedPresetId ? 'radiogroup' : 'group'}
            aria-label={getPresetGroupName(group)}
          >
            {PRESETS.filter((preset) => preset.group === group).map(renderPreset)}
          </RowGroup>
        </Fragment>
      ))}
    </Sheet>
  )
}
