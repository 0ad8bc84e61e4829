import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react'
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native'
import { type Colors, darkColors, lightColors } from './colors'
import { MAX_TEXT_SCALE } from './typography'
import { useReduceMotion } from './useReduceMotion'

export type Appearance = 'system' | 'light' | 'dark'

export interface Theme {
  isDark: boolean
  colors: Colors
  /** The multiplier that the app applies to font sizes, on top of the system's. */
  fontScale: number
  /** The effective text scale: the system's times `fontScale`, at most `MAX_TEXT_SCALE`. */
  textScale: number
  /** True when side-by-side text should stack instead. */
  hasLargeText: boolean
  /** The duration of transitions; 0 under Reduce Motion. */
  motionDurationMs: number
}

const MOTION_DURATION_MS = 220
const LARGE_TEXT_SCALE = 1.35

const ThemeContext = createContext<Theme | null>(null)

interface ThemeProviderProps {
  appearance: Appearance
  fontScale?: number
  children: ReactNode
}

export function ThemeProvider({
  appearance,
  fontScale = 1,
  children,
}: ThemeProviderProps): ReactElement {
  const systemAppearance = useColorScheme()
  const systemFontScale = useWindowDimensions().fontScale
  const reducesMotion = useReduceMotion()
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark'

  const theme = useMemo(() => {
    const textScale = Math.min(systemFontScale * fontScale, MAX_TEXT_SCALE)
    return {
      isDark,
      colors: isDark ? darkColors : lightColors,
      fontScale,
      textScale,
      hasLargeText: textScale >= LARGE_TEXT_SCALE,
      motionDurationMs: reducesMotion ? 0 : MOTION_DURATION_MS,
    }
  }, [isDark, fontScale, systemFontScale, reducesMotion])

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  )
}

export function useTheme(): Theme {
  const theme = use(ThemeContext)
  if (!theme) throw new Error('useTheme was called outside ThemeProvider')
  return theme
}
