import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TextPromptDialog } from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import type { Recording } from '@/features/recordings/recording'
import { renameRecording } from '@/features/recordings/updateRecording'
import { useRuntime } from '@/features/runtime/RuntimeContext'

interface RenameDialogProps {
  recording: Recording
  isVisible: boolean
  onClose: () => void
}

export function RenameDialog({ recording, ...modalProps }: RenameDialogProps): ReactElement {
  const { t } = useTranslation('detail')
  const { database } = useRuntime()
  return (
    <TextPromptDialog
      {...modalProps}
      title={t('renameTitle')}
      label={t('titleLabel')}
      initialValue={recording.title}
      onSubmit={(title) => renameRecording(database, recording.id, title)}
      describeError={describeError}
    />
  )
}
