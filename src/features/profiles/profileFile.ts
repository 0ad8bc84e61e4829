import { z } from 'zod'
import { UserFacingError } from '@/features/errors/userFacingError'
import { soundSettingsSchema, type SoundSettings } from '@/features/presets/soundSettings'
import { i18n } from '@/i18n'
import { truncateText } from '@/utils/text'
import type { ProfileDraft } from './profile'
import { MAX_PROFILE_NAME_LENGTH, parseProfileName } from './profileName'

export const PROFILE_FILE_EXTENSION = 'tonewell'
export const MAX_PROFILE_FILE_SIZE_BYTES = 64 * 1024

const FORMAT_NAME = 'tonewell-profile'
const FORMAT_VERSION = 1
const BYTE_ORDER_MARK = /^\uFEFF/
/** What a decoder puts in place of bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD'

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.unknown().optional() })
const newerVersionSchema = z.int().gt(FORMAT_VERSION)
const bodySchema = z.object({ name: z.string(), settings: soundSettingsSchema })

export function formatProfileFile({ name, settings }: ProfileDraft): string {
  const content = { format: FORMAT_NAME, version: FORMAT_VERSION, name, settings }
  return `${JSON.stringify(content, null, 2)}\n`
}

export function checkProfileFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_PROFILE_FILE_SIZE_BYTES) return
  throw new UserFacingError(
    `sizeBytes (${sizeBytes}) exceeds the limit (${MAX_PROFILE_FILE_SIZE_BYTES})`,
    i18n.t('profiles:file.tooLarge')
  )
}

function parseJson(text: string): unknown {
  try {
    if (text.includes(REPLACEMENT_CHARACTER)) throw new SyntaxError('text is not UTF-8')
    return JSON.parse(text.replace(BYTE_ORDER_MARK, ''))
  } catch (error) {
    throw new UserFacingError(String(error), i18n.t('profiles:file.malformed'))
  }
}

function checkVersion(version: unknown): void {
  if (version === FORMAT_VERSION) return
  const isNewer = newerVersionSchema.safeParse(version).success
  throw new UserFacingError(
    `version (${JSON.stringify(version)}) is not the supported version (${FORMAT_VERSION})`,
    i18n.t(isNewer ? 'profiles:file.newerVersion' : 'profiles:file.invalidVersion')
  )
}

function describeIssue(issue: z.core.$ZodIssue): string {
  const [section, settingName] = issue.path as [string, keyof SoundSettings | undefined]
  if (section === 'name') return i18n.t('profiles:file.missingName')
  if (!settingName) return i18n.t('profiles:file.missingSettings')

  const setting = i18n.t(`profiles:settings.${settingName}`)
  if (issue.input === undefined) return i18n.t('profiles:file.missingSetting', { setting })
  if (settingName === 'presetId' && typeof issue.input === 'string') {
    const presetId = truncateText(issue.input, MAX_PROFILE_NAME_LENGTH)
    return i18n.t('profiles:file.unknownPreset', { presetId })
  }
  const schema = soundSettingsSchema.shape[settingName]
  if (!(schema instanceof z.ZodNumber)) return i18n.t('profiles:file.damagedSetting', { setting })
  return i18n.t('profiles:file.outOfRange', {
    setting,
    minimum: schema.minValue,
    maximum: schema.maxValue,
  })
}

/** Throws a `UserFacingError` that names the first fault. Unknown keys are ignored. */
export function parseProfileFile(text: string): ProfileDraft {
  const content = parseJson(text)
  const header = headerSchema.safeParse(content)
  if (!header.success) {
    throw new UserFacingError(header.error.message, i18n.t('profiles:file.notAProfile'))
  }
  checkVersion(header.data.version)

  const body = bodySchema.safeParse(content, { reportInput: true })
  if (body.success) return { name: parseProfileName(body.data.name), settings: body.data.settings }
  const [firstIssue] = body.error.issues as [z.core.$ZodIssue]
  throw new UserFacingError(body.error.message, describeIssue(firstIssue))
}
