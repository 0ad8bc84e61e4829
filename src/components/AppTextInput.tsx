import { type ReactElement, type ReactNode, type Ref, useState } from 'react'
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native'
import {
  createThemedStyles,
  fontFamilies,
  MAX_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typeScale,
  useTheme,
} from '@/theme'

export interface AppTextInputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>
  leading?: ReactNode
  trailing?: ReactNode
  hasError?: boolean
  style?: StyleProp<ViewStyle>
}

/** The filled box that `TextField` and `SearchField` share. */
export function AppTextInput({
  leading,
  trailing,
  hasError = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const styles = useStyles()
  const { colors, isDark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
      />
      {trailing}
    </View>
  )
}

const BORDER_WIDTH = 2

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.inset,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
  leading: { marginLeft: 10, marginRight: -2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -BORDER_WIDTH,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.body.fontSize * fontScale,
    // The box draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {
    minHeight: Math.max(104, 70 * fontScale),
    maxHeight: 180,
    paddingTop: 12,
    textAlignVertical: 'top',
  },
}))
