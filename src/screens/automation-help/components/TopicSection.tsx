import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconTile, ListRow, RowGroup } from '@/components'
import type { HelpSection, HelpTopic } from '../helpSections'
import { CopyRow } from './CopyRow'
import { SectionHeader } from './SectionHeader'

export function TopicSection({ section }: { section: HelpSection }): ReactElement {
  const { t } = useTranslation('automation')

  function renderTopic({ key, icon, intentAction }: HelpTopic): ReactElement {
    const rowProps = {
      label: t(`help.${key}.label`),
      description: t(`help.${key}.description`),
      leading: <IconTile icon={icon} size={36} />,
    }
    return intentAction ? (
      <CopyRow key={key} {...rowProps} copiedText={intentAction} />
    ) : (
      <ListRow key={key} {...rowProps} />
    )
  }

  return (
    <>
      <SectionHeader
        title={t(`help.${section.titleKey}`)}
        note={section.noteKey && t(`help.${section.noteKey}`)}
      />
      <RowGroup>{section.topics.map(renderTopic)}</RowGroup>
    </>
  )
}
