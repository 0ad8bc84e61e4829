export function BatchApplyScreen(): null {
  return null
}
