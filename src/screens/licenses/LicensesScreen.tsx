import { FlashList } from '@shopify/flash-list'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import licenses from '@/assets/licenses.json'
import {
  AppText,
  Introduction,
  ListRow,
  ListSeparator,
  Screen,
  ScreenHeader,
  Sheet,
  useBottomInset,
} from '@/components'
import type { ScreenProps } from '@/navigation/routes'
import { SCREEN_MARGIN } from '@/theme'

type Component = (typeof licenses.components)[number]

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation('settings')
  const bottomInset = useBottomInset()
  const [openComponent, setOpenComponent] = useState<Component | null>(null)

  function buildLicenseText({ license, paragraphs }: Component): string {
    const text = paragraphs.map((index) => licenses.paragraphs[index]).join('\n\n')
    return text || t('licenses.noText', { license })
  }

  return (
    <Screen
      header={<ScreenHeader title={t('licenses.title')} onBack={() => navigation.goBack()} />}
    >
      <FlashList
        data={licenses.components}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={
          <Introduction style={styles.introduction}>{t('licenses.intro')}</Introduction>
        }
        renderItem={({ item }) => (
          <ListRow
            label={item.name}
            description={item.license}
            onPress={() => setOpenComponent(item)}
            style={styles.row}
          />
        )}
      />
      <Sheet
        isVisible={openComponent !== null}
        title={openComponent?.name ?? ''}
        onClose={() => setOpenComponent(null)}
      >
        <AppText selectable variant="secondary" color="textSecondary">
          {openComponent && buildLicenseText(openComponent)}
        </AppText>
      </Sheet>
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SCREEN_MARGIN },
  row: { paddingHorizontal: SCREEN_MARGIN },
})
