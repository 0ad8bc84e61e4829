import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { type ColorName, useTheme } from '@/theme'

interface SpinnerProps {
  color?: ColorName

  /** Hides the spinner from screen readers, where adjacent text says the same. */
  isDecorative?: boolean
}

export function Spinner({
  color = 'accent',

  isDecorative = false,
}: SpinnerProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <ActivityIndicator
      color={colors[color]}
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      aria-label={isDecorative ? undefined : t('loading')}
    />
  )
}
