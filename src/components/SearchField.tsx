import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppTextInput, type AppTextInputProps } from './AppTextInput'
import { Icon } from './Icon'
import { IconButton } from './IconButton'

interface SearchFieldProps extends Omit<AppTextInputProps, 'leading' | 'trailing' | 'hasError'> {
  value: string
  onChangeText: (text: string) => void
  /** Also the label for screen readers. */
  placeholder: string
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  return (
    <AppTextInput
      role="searchbox"
      aria-label={inputProps.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...inputProps}
      leading={<Icon name="search" size={18} color="textTertiary" />}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="circle-x"
            label={t('clear')}
            variant="plain"
            color="textTertiary"
            size={32}
            iconSize={18}
            onPress={() => inputProps.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  )
}

const styles = StyleSheet.create({
  clearButton: { margin: -2 },
})
