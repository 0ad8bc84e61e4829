import type { LiveItem } from './libraryItem'

/** Any total order makes the phones agree. A value beats its absence. */
function breakTie<Value>(first: Value, second: Value): Value {
  if (first === second || first == null || second == null) return first ?? second
  return JSON.stringify(first) >= JSON.stringify(second) ? first : second
}

/** Is positive when `local` changed the field `name` last, and negative when `remote` did. */
export function compareVersions(local: LiveItem, remote: LiveItem, name: string): number {
  return (local.versions[name] ?? 0) - (remote.versions[name] ?? 0)
}

/** Takes each field from the item that changed it last. `prefix` starts its key in `versions`. */
export function mergeFields<Item extends LiveItem, Fields extends object>(
  local: Item,
  remote: Item,
  getFields: (item: Item) => Fields,
  prefix = ''
): Fields {
  const localFields = getFields(local) as Record<string, unknown>
  const remoteFields = getFields(remote) as Record<string, unknown>
  const entries = Object.keys({ ...localFields, ...remoteFields }).map((name) => {
    const lead = compareVersions(local, remote, prefix + name)
    if (lead === 0) return [name, breakTie(localFields[name], remoteFields[name])]
    return [name, lead > 0 ? localFields[name] : remoteFields[name]]
  })
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined))
}
