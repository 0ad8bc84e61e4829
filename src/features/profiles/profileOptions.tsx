import type { SheetOption } from '@/components'
import { getPresetDescription } from '@/features/presets/presets'
import type { VoiceProfile } from './profile'
import { ProfileTile } from './ProfileTile'

/** Describes a profile as a row of a list of choices. */
export function buildProfileOption({ id, name, settings }: VoiceProfile): SheetOption<string> {
  return {
    value: id,
    label: name,
    description: getPresetDescription(settings.presetId),
    leading: <ProfileTile presetId={settings.presetId} size={36} />,
  }
}
