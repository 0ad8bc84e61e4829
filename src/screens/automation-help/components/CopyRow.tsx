import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, ListRow, useToast } from '@/components'
import { useRuntime } from '@/features/runtime/RuntimeContext'

interface CopyRowProps extends ComponentProps<typeof ListRow> {
  copiedText: string
}

export function CopyRow({ copiedText, ...rowProps }: CopyRowProps): ReactElement {
  const { t } = useTranslation('automation')
  const { clipboard } = useRuntime()
  const { showToast } = useToast()

  function copyText(): void {
    clipboard.copyText(copiedText)
    showToast({ message: t('help.copied') })
  }

  return (
    <ListRow
      {...rowProps}
      onPress={copyText}
      trailing={<Icon name="copy" size={16} color="textSecondary" />}
    />
  )
}
