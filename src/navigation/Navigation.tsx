import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { useMemo, useState, type ReactElement } from 'react'
import { SystemRequestListener } from '@/features/automation/SystemRequestListener'
import { RecoveryDialog } from '@/screens/recorder/RecoveryDialog'
import { useServices } from '@/services/ServicesContext'
import { useTheme } from '@/theme'
import { LinkListener } from './LinkListener'
import { RootStack } from './RootStack'

export function Navigation(): ReactElement {
  const { splash } = useServices()
  const { colors, isDark } = useTheme()
  const [isReady, setIsReady] = useState(false)

  const theme = useMemo((): Theme => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }
  }, [colors, isDark])

  function handleReady(): void {
    setIsReady(true)
    void splash.hideSplash()
  }

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={handleReady}>
      <RootStack />
      {isReady && (
        <>
          <LinkListener />
          <SystemRequestListener />
          <RecoveryDialog />
        </>
      )}
    </NavigationContainer>
  )
}
