import { collapseWhitespace, countCharacters } from '@/utils/text'
import { UserFacingError } from './userFacingError'

/** Returns `typedName` as it is stored. Throws with `userMessage` when it is blank or too long. */
export function parseTypedName(typedName: string, maxLength: number, userMessage: string): string {
  const name = collapseWhitespace(typedName).normalize('NFC')
  const nameLength = countCharacters(name)
  if (nameLength > 0 && nameLength <= maxLength) return name
  throw new UserFacingError(`nameLength (${nameLength}) is outside 1 to ${maxLength}`, userMessage)
}
