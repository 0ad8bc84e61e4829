export function RecordingDetailScreen(): null {
  return null
}
