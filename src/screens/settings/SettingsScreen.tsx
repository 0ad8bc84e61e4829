import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconTile, ListRow, RowGroup, Screen, ScreenHeader, SectionTitle } from '@/components'
import { useIsPro } from '@/features/billing/useIsPro'
import { useStorageUse } from '@/features/storage/useStorageUse'
import { TranscriptLanguageRow } from '@/features/transcripts/TranscriptLanguageRow'
import { formatFileSize } from '@/i18n/format'
import type { ScreenProps } from '@/navigation/routes'
import { spacing } from '@/theme'
import { version } from '../../../package.json'
import { AppearanceRow } from './components/AppearanceRow'
import { DeleteAllDataRow } from './components/DeleteAllDataRow'
import { ExportAllDataRow } from './components/ExportAllDataRow'
import { QualityRow } from './components/QualityRow'
import { RestoreArchiveRow } from './components/RestoreArchiveRow'
import { SyncCard } from './components/SyncCard'

function StorageRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('settings')
  const { data: storageUse } = useStorageUse()
  const value = storageUse && formatFileSize(storageUse.totalBytes)
  return <ListRow icon="hard-drive" label={t('storage.title')} value={value} onPress={onPress} />
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings')
  const isPro = useIsPro()

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('title')} onBack={() => navigation.goBack()} />}
    >
      <RowGroup isHighlighted>
        <ListRow
          leading={<IconTile icon={isPro ? 'badge-check' : 'sparkles'} size={40} isSolid />}
          label={t('pro.title')}
          description={t(isPro ? 'pro.unlocked' : 'pro.locked')}
          onPress={() => navigation.navigate('Paywall')}
          style={styles.proRow}
        />
      </RowGroup>

      <SectionTitle title={t('sections.recording')} />
      <RowGroup>
        <QualityRow />
        <TranscriptLanguageRow />
        <ListRow
          icon="zap"
          label={t('shortcuts')}
          onPress={() => navigation.navigate('AutomationHelp')}
        />
      </RowGroup>

      <SectionTitle title={t('sections.sync')} />
      <SyncCard onOpenEncryption={() => navigation.navigate('Encryption')} />

      <SectionTitle title={t('sections.data')} />
      <RowGroup>
        <StorageRow onPress={() => navigation.navigate('Storage')} />
        <ListRow
          icon="history"
          label={t('recentlyDeleted')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <ExportAllDataRow />
        <RestoreArchiveRow />
        <DeleteAllDataRow
          onDeleted={() => navigation.reset({ index: 0, routes: [{ name: 'Library' }] })}
        />
      </RowGroup>

      <SectionTitle title={t('sections.app')} />
      <RowGroup>
        <AppearanceRow />
        <ListRow
          icon="hand"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="scroll-text"
          label={t('licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
        <ListRow icon="info" label={t('version')} value={version} />
      </RowGroup>
    </Screen>
  )
}

const styles = StyleSheet.create({
  proRow: { paddingVertical: spacing.md },
})
