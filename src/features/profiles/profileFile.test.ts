import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { buildTestDraft } from '@dev/testing/testProfiles'
import { UserFacingError } from '@/features/errors/userFacingError'
import { soundSettingsSchema } from '@/features/presets/soundSettings'
import { SPECTRUM_BAND_CENTERS_HZ } from '@/services/dspChain'
import { formatProfileFile, parseProfileFile } from './profileFile'

const draft = buildTestDraft('velvet', {
  warmth: -35,
  tuning: 80,
  referenceSpectrum: SPECTRUM_BAND_CENTERS_HZ.map((_, index) => -20.5 - index),
})
const fileText = formatProfileFile(draft)

function changeFile(changes: object) {
  return JSON.stringify({ ...JSON.parse(fileText), ...changes })
}

function changeSettings(changes: object) {
  return changeFile({ settings: { ...draft.settings, ...changes } })
}

/** Returns the draft or the message for the user. Any other error fails the test. */
function parseOrDescribe(text: string) {
  try {
    return parseProfileFile(text)
  } catch (error) {
    if (error instanceof UserFacingError) return error.userMessage
    throw error
  }
}

describe('parseProfileFile', () => {
  it.each([
    ['as written', fileText],
    ['with a byte order mark', `\uFEFF${fileText}`],
    ['with CRLF line ends', fileText.replaceAll('\n', '\r\n')],
    ['with its keys in another order', JSON.stringify({ ...draft, ...JSON.parse(fileText) })],
    ['with an unknown key', changeSettings({ sparkle: 5 })],
  ])('reads a file %s', (_, text) => {
    expect(parseProfileFile(text)).toEqual(draft)
  })

  it.each([
    ['a truncated file', fileText.slice(0, 90), 'it’s damaged'],
    ['other JSON', '{"name":"package"}', 'This file isn’t a Tonewell profile.'],
    ['a newer version', changeFile({ version: 2, settings: [] }), 'newer version of Tonewell'],
    ['a quoted version', changeFile({ version: '1' }), 'no valid version number'],
    ['no name', changeFile({ name: undefined }), 'has no name'],
    ['a long name', changeFile({ name: 'a'.repeat(41) }), '1 to 40 characters'],
    ['no settings', changeFile({ settings: null }), 'has no settings'],
    ['a missing setting', changeSettings({ body: undefined }), '“Body” is missing'],
    ['an unknown preset', changeSettings({ presetId: 'opera' }), 'the preset “opera”'],
    [
      'a high value',
      changeSettings({ warmth: 101 }),
      '“Warmth” must be a whole number from -100 to 100',
    ],
    [
      'a low value',
      changeSettings({ tuning: -1 }),
      '“Voice tuning” must be a whole number from 0 to 100',
    ],
    ['a quoted value', changeSettings({ room: '5' }), '“Room” must be a whole number'],
    ['a short spectrum', changeSettings({ referenceSpectrum: [1] }), '“Match my voice” is damaged'],
  ])('names the cause for %s', (_, text, expectedMessage) => {
    expect(parseOrDescribe(text)).toContain(expectedMessage)
  })

  it('returns valid settings or a message for any mutation', () => {
    const splicedText = fc
      .tuple(fc.nat(fileText.length), fc.nat(8), fc.string({ unit: 'binary', maxLength: 4 }))
      .map(
        ([index, count, text]) => fileText.slice(0, index) + text + fileText.slice(index + count)
      )
    const replacedSetting = fc
      .tuple(fc.constantFrom(...Object.keys(draft.settings)), fc.jsonValue())
      .map(([key, value]) => changeSettings({ [key]: value }))
    const replacedField = fc
      .tuple(fc.constantFrom('format', 'version', 'name', 'settings'), fc.jsonValue())
      .map(([key, value]) => changeFile({ [key]: value }))

    fc.assert(
      fc.property(fc.oneof(splicedText, replacedSetting, replacedField, fc.json()), (text) => {
        const result = parseOrDescribe(text)

        if (typeof result === 'string') expect(result).toMatch(/^(This|A|“).*\.$/su)
        else expect(soundSettingsSchema.safeParse(result.settings).success).toBe(true)
      }),
      { numRuns: 1000 }
    )
  })
})
