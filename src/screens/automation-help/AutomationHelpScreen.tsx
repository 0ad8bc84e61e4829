export function AutomationHelpScreen(): null {
  return null
}
