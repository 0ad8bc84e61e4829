import type { ReactElement } from 'react'
import { useRecording } from '@/features/recordings/useRecording'
import type { ScreenProps } from '@/navigation/routes'
import { RecordingContent } from './components/RecordingContent'
import { UnavailableRecording } from './components/UnavailableRecording'

export function RecordingDetailScreen({ route }: ScreenProps<'RecordingDetail'>): ReactElement {
  const query = useRecording(route.params.recordingId)
  const recording = query.isError ? null : query.data
  if (!recording || recording.deletedAt !== null) return <UnavailableRecording query={query} />
  return <RecordingContent recording={recording} parameters={route.params} />
}
