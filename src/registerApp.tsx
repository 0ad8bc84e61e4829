// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import '@formatjs/intl-pluralrules/polyfill-force.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'
import '@formatjs/intl-pluralrules/locale-data/fr.js'
import { AppRegistry } from 'react-native'
import { name as appName } from '../app.json'
import { App } from './App'
import type { Services } from './services/services'

/** Called by each phone entry point. */
export function registerApp(services: Services): void {
  AppRegistry.registerComponent(appName, () => () => <App services={services} />)
}
