import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '@/theme'
import { AppText, type AppTextProps } from './AppText'

/** The sentence under a screen's header that says what the screen is for. */
export function Introduction({
  style,
  children,
}: Pick<AppTextProps, 'style' | 'children'>): ReactElement {
  return (
    <AppText color="textSecondary" style={[styles.text, style]}>
      {children}
    </AppText>
  )
}

const styles = StyleSheet.create({
  text: { marginVertical: spacing.xs, lineHeight: 22 },
})
