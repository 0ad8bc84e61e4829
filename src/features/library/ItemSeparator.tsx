import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createThemedStyles, SCREEN_MARGIN } from '@/theme'
import { ITEM_TEXT_INSET } from './ItemSummary'

export function ItemSeparator(): ReactElement {
  return <View style={useStyles().separator} />
}

const useStyles = createThemedStyles(({ colors }) => ({
  separator: {
    height: 1,
    marginLeft: ITEM_TEXT_INSET,
    marginRight: SCREEN_MARGIN,
    backgroundColor: colors.border,
  },
}))
