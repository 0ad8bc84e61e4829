import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, Banner, Card, RowGroup, SkeletonRows } from '@/components'
import { useRecentRecordings } from '@/features/automation/useRecentRecordings'
import { describeError } from '@/features/errors/userFacingError'
import { CopyRow } from './CopyRow'
import { SectionHeader } from './SectionHeader'

export function RecordingIdSection(): ReactElement {
  const { t } = useTranslation(['automation', 'common'])
  const { data: recordings, error, refetch } = useRecentRecordings()

  function renderContent(): ReactElement {
    if (error) {
      return (
        <Banner
          tone="error"
          message={describeError(error)}
          actionLabel={t('common:retry')}
          onAction={() => refetch()}
        />
      )
    }
    if (!recordings) return <SkeletonRows rowCount={2} />
    if (recordings.length === 0) {
      return (
        <Card>
          <AppText variant="secondary" color="textSecondary">
            {t('help.noRecordings')}
          </AppText>
        </Card>
      )
    }
    return (
      <RowGroup>
        {recordings.map(({ id, title }) => (
          <CopyRow key={id} label={title} copiedText={id} />
        ))}
      </RowGroup>
    )
  }

  return (
    <>
      <SectionHeader title={t('help.idsSection')} note={t('help.idsNote')} />
      {renderContent()}
    </>
  )
}
