import { type ReactElement, useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { type StoreApi, useStore } from 'zustand'
import { App } from '@/App'
import type { Services } from '@/services/services'
import type { ControlValues } from '../previewApi'

const MAX_HOME_BUTTON_PHONE_HEIGHT = 667
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 }
const HOME_INDICATOR_INSETS = { top: 50, bottom: 34, left: 0, right: 0 }

interface SimulatedPhoneProps {
  services: Services
  controls: StoreApi<ControlValues>
}

/** The app with the safe area, system bars and text size of a phone as large as the window. */
export function SimulatedPhone({ services, controls }: SimulatedPhoneProps): ReactElement {
  const { width, height } = useWindowDimensions()
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height])
  const insets = height > MAX_HOME_BUTTON_PHONE_HEIGHT ? HOME_INDICATOR_INSETS : HOME_BUTTON_INSETS
  const fontScale = useStore(controls, ({ textSize }) => parseInt(textSize) / 100)

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <App services={services} fontScale={fontScale} />
      </SafeAreaInsetsContext>
      <div aria-hidden className="status-bar" style={{ height: insets.top + 4 }} />
      {insets.bottom > 0 && <div className="home-indicator" />}
    </SafeAreaFrameContext>
  )
}
