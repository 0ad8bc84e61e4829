export function RecoveryDialog(): null {
  return null
}
