export function EditorScreen(): null {
  return null
}
