// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules'
import { createInstance } from 'i18next'
import type { Locale } from '@/services/environment'
import { en } from './locales/en'
import { fr } from './locales/fr'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}

/** The annotation makes a missing French key a type error. */
const resources: Record<'en' | 'fr', typeof en> = { en, fr }

/** Feature logic calls `i18n.t`; components use `useTranslation`. */
export const i18n = createInstance()

void i18n.init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // The text goes to native views, not into HTML. `skipOnVariables` keeps users' text literal.
  interpolation: { escapeValue: false, skipOnVariables: true },
})

let is24HourClock = false

export function uses24HourClock(): boolean {
  return is24HourClock
}

/** Selects the first preferred language that has a translation, and keeps its region for formats. */
export async function applyLocale(locale: Locale): Promise<void> {
  is24HourClock = locale.uses24HourClock()
  const languageTag = locale.getLanguageTags().find((tag) => (tag.split('-')[0] ?? '') in resources)
  await i18n.changeLanguage(languageTag ?? 'en')
}
