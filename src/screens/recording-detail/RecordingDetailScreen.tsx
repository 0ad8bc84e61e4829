import type { ReactElement } from 'react'
import { UnavailableRecording } from '@/features/recordings/UnavailableRecording'
import { useRecording } from '@/features/recordings/useRecording'
import type { ScreenProps } from '@/navigation/routes'
import { RecordingContent } from './components/RecordingContent'

export function RecordingDetailScreen({ route }: ScreenProps<'RecordingDetail'>): ReactElement {
  const query = useRecording(route.params.recordingId)
  const recording = query.isError ? null : query.data
  if (!recording || recording.deletedAt !== null) return <UnavailableRecording query={query} />
  // A link can change `recordingId` in place, and the player and the dialogs must not carry over.
  return <RecordingContent key={recording.id} recording={recording} parameters={route.params} />
}
