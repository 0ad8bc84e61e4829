import { type ReactElement, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { announce } from './announce'
import { AppText } from './AppText'
import { AppTextInput, type AppTextInputProps } from './AppTextInput'

interface TextFieldProps extends Omit<AppTextInputProps, 'hasError'> {
  label: string
  error?: string | null
}

export function TextField({
  label,
  error,

  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  useEffect(() => {
    if (error) announce(error)
  }, [error])

  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="section" color="textSecondary">
        {label}
      </AppText>
      <AppTextInput aria-label={label} hasError={Boolean(error)} {...inputProps} />
      {error ? (
        <AppText variant="section" weight="regular" color="redText">
          {error}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
})
