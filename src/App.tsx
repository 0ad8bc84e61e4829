import { SafeAreaProviderCompat } from '@react-navigation/elements'
import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, type ReactElement } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import { ToastProvider } from '@/components'
import { launchApp, type LaunchedApp } from '@/features/runtime/launchApp'
import { RuntimeContext } from '@/features/runtime/RuntimeContext'
import { i18n } from '@/i18n'
import { Navigation } from '@/navigation/Navigation'
import { LaunchErrorScreen } from '@/screens/launch-error/LaunchErrorScreen'
import type { Services } from '@/services/services'
import { ServicesContext } from '@/services/ServicesContext'
import { ThemeProvider } from '@/theme'

interface AppProps {
  services: Services
  /** Multiplies text sizes, on top of the system's text size. */
  fontScale?: number
}

export function App({ services, fontScale }: AppProps): ReactElement {
  const [outcome, setOutcome] = useState<{ app: LaunchedApp } | { error: unknown } | null>(null)

  useEffect(() => {
    if (outcome) return
    launchApp(services).then(
      (app) => setOutcome({ app }),
      (error: unknown) => setOutcome({ error })
    )
  }, [outcome, services])

  // The native splash screen stays until one of the two branches hides it.
  return (
    <GestureHandlerRootView>
      <SafeAreaProviderCompat>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            {outcome && 'app' in outcome && <RunningApp {...outcome.app} fontScale={fontScale} />}
            {outcome && 'error' in outcome && (
              <ThemeProvider appearance="system" fontScale={fontScale}>
                <LaunchErrorScreen error={outcome.error} onRetry={() => setOutcome(null)} />
              </ThemeProvider>
            )}
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProviderCompat>
    </GestureHandlerRootView>
  )
}

function RunningApp({
  runtime,
  queryClient,
  fontScale,
}: LaunchedApp & Pick<AppProps, 'fontScale'>): ReactElement {
  const appearance = useStore(runtime.settings.state, (settings) => settings.appearance)
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider appearance={appearance} fontScale={fontScale}>
          <ToastProvider>
            <Navigation />
          </ToastProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </RuntimeContext>
  )
}
