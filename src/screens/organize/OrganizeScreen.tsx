export function OrganizeScreen(): null {
  return null
}
