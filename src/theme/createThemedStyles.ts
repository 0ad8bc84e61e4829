import { StyleSheet } from 'react-native'
import { type Theme, useTheme } from './ThemeProvider'

/** Returns a hook that gives the style sheet for the current theme, built once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>()

  return function useStyles() {
    const theme = useTheme()
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme))
    stylesByTheme.set(theme, styles)
    return styles
  }
}
