import { type ReactElement, useState } from 'react'
import type { Recording } from '@/features/recordings/recording'
import { UnavailableRecording } from '@/features/recordings/UnavailableRecording'
import { useRecording } from '@/features/recordings/useRecording'
import type { ScreenProps } from '@/navigation/routes'
import { EditorContent } from './components/EditorContent'
import { EditorProvider } from './EditorContext'

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const query = useRecording(route.params.recordingId)
  const recording = !query.isError && query.data?.deletedAt === null ? query.data : null

  // The provider outlives a deletion by sync, so that Restore brings back the unsaved edits too.
  const [lastRecording, setLastRecording] = useState<Recording | null>(recording)
  if (recording && recording !== lastRecording) setLastRecording(recording)

  if (!lastRecording) return <UnavailableRecording query={query} />
  return (
    <EditorProvider recording={lastRecording}>
      {recording ? <EditorContent /> : <UnavailableRecording query={query} />}
    </EditorProvider>
  )
}
