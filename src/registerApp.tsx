import { AppRegistry } from 'react-native'
import { name as appName } from '../app.json'
import { App } from './App'
import type { Services } from './services/services'

/** Called by each phone entry point. */
export function registerApp(services: Services): void {
  AppRegistry.registerComponent(appName, () => () => <App services={services} />)
}
