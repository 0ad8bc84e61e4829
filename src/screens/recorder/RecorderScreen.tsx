export function RecorderScreen(): null {
  return null
}
