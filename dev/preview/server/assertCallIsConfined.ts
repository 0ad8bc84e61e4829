import { resolve, sep } from 'node:path'
import type { ServiceCall } from '../rpc/protocol'

const PATH_KEY_PATTERN = /(path|directory)s?$/i
const SQL_FILE_ACCESS_PATTERN = /^\s*(attach\b|vacuum\b.*\binto\b)/is

/** Returns the strings, at any depth of `value`, whose nearest key matches `keyPattern`. */
function findStrings(value: unknown, keyPattern: RegExp, key = ''): string[] {
  if (typeof value === 'string') return keyPattern.test(key) ? [value] : []
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return []
  if (Array.isArray(value)) return value.flatMap((item) => findStrings(item, keyPattern, key))
  return Object.entries(value).flatMap(([name, child]) => findStrings(child, keyPattern, name))
}

function listPaths({ serviceName, methodName, args }: ServiceCall): string[] {
  const takesPositionalPaths = ['audioProcessor', 'fileSystem', 'zipArchiver'].includes(serviceName)
  const pathArgs = methodName === 'writeText' ? args.slice(0, 1) : args
  return findStrings(pathArgs, PATH_KEY_PATTERN, takesPositionalPaths ? 'path' : '')
}

/** Throws when `call` names a file outside `rootDirectory`. */
export function assertCallIsConfined(call: ServiceCall, rootDirectory: string): void {
  const outsidePath = listPaths(call).find((path) => !resolve(path).startsWith(rootDirectory + sep))
  if (outsidePath !== undefined) {
    throw new Error(`${call.methodName}: path "${outsidePath}" is outside ${rootDirectory}`)
  }
  const statements =
    call.serviceName === 'database' ? findStrings(call.args[0], /^sql$/, 'sql') : []
  if (statements.some((sql) => SQL_FILE_ACCESS_PATTERN.test(sql))) {
    throw new Error(`${call.methodName}: ATTACH and VACUUM INTO are not allowed in the preview`)
  }
}
