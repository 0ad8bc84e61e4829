import { expect, it } from 'vitest'
import { findClosestLanguage } from './languages'

const languages = [
  { languageTag: 'en-AU', isInstalled: false },
  { languageTag: 'en-GB', isInstalled: true },
  { languageTag: 'fr-BE', isInstalled: false },
  { languageTag: 'fr-FR', isInstalled: false },
  { languageTag: 'cmn-Hans-CN', isInstalled: true },
  { languageTag: 'cmn-Hant-TW', isInstalled: false },
]

it.each([
  ['the same region', 'en-AU', 'en-AU'],
  ['an installed model when the region is missing', 'en-DE', 'en-GB'],
  ['the main region when none is installed', 'fr-MA', 'fr-FR'],
  ['Mandarin under its Android name', 'zh-Hant-TW', 'cmn-Hant-TW'],
  ['nothing for an unsupported language', 'cy-GB', undefined],
])('finds %s', (_, languageTag, expectedTag) => {
  expect(findClosestLanguage(languages, languageTag)?.languageTag).toBe(expectedTag)
})
