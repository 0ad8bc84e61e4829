export function SystemRequestListener(): null {
  return null
}
