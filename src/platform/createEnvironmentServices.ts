import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import { getLocales, uses24HourClock } from 'react-native-localize'
import type { Services } from '@/services/services'

export function createEnvironmentServices(): Pick<
  Services,
  'appLifecycle' | 'clock' | 'locale' | 'networkStatus' | 'settingsStorage'
> {
  // By default the library probes a Google server. `isConnected` needs no request.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    appLifecycle: {
      subscribeToForeground(listener) {
        const subscription = AppState.addEventListener('change', (state) => {
          // iOS reports `inactive` under a system dialog, while the app is still visible.
          if (state !== 'inactive') listener(state === 'active')
        })
        return () => subscription.remove()
      },
    },
    clock: { getTimeMs: () => Date.now() },
    locale: {
      getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
      uses24HourClock,
    },
    networkStatus: {
      isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
      subscribeToConnectivity: (listener) =>
        NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    settingsStorage: createAsyncStorage('settings'),
  }
}
