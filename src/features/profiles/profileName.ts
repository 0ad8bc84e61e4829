import { parseTypedName } from '@/features/errors/parseTypedName'
import { i18n } from '@/i18n'
import { truncateText } from '@/utils/text'

export const MAX_PROFILE_NAME_LENGTH = 40

/** Returns `typedName` as it is stored. Throws when it is empty or too long. */
export function parseProfileName(typedName: string): string {
  return parseTypedName(
    typedName,
    MAX_PROFILE_NAME_LENGTH,
    i18n.t('profiles:errors.nameLength', { limit: MAX_PROFILE_NAME_LENGTH })
  )
}

/** Returns `name`, followed by the lowest number from 2 that tells it from `profiles` if needed. */
export function buildUniqueName(name: string, profiles: { name: string }[]): string {
  const usedNames = new Set(profiles.map((profile) => profile.name))
  let uniqueName = name
  for (let number = 2; usedNames.has(uniqueName); number++) {
    const suffix = ` ${number}`
    uniqueName = truncateText(name, MAX_PROFILE_NAME_LENGTH - suffix.length).trimEnd() + suffix
  }
  return uniqueName
}
