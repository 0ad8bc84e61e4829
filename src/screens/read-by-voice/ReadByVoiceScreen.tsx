export function ReadByVoiceScreen(): null {
  return null
}
