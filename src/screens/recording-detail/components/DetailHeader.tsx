import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton, MenuButton, ScreenHeader, type MenuItem } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { AssignmentSheet, type AssignmentKind } from '@/features/organization/AssignmentSheet'
import type { Recording } from '@/features/recordings/recording'
import { setFavorite } from '@/features/recordings/updateRecording'
import { useDeleteRecordings } from '@/features/recordings/useDeleteRecordings'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { InfoSheet } from './InfoSheet'
import { RenameDialog } from './RenameDialog'

interface DetailHeaderProps {
  recording: Recording
  /** True once the title under the header has scrolled away. */
  showsTitle: boolean
}

export function DetailHeader({ recording, showsTitle }: DetailHeaderProps): ReactElement {
  const { t } = useTranslation(['detail', 'common'])
  const { database } = useRuntime()
  const navigation = useNavigation()
  const showError = useErrorToast()
  const deleteRecordings = useDeleteRecordings()
  const [modal, setModal] = useState<AssignmentKind | 'rename' | 'info' | null>(null)
  const closeModal = (): void => setModal(null)
  const { id, isFavorite } = recording

  function deleteRecording(): Promise<void> {
    navigation.goBack()
    return deleteRecordings([id])
  }

  const menuItems: MenuItem[] = [
    { label: t('common:rename'), icon: 'pencil', onPress: () => setModal('rename') },
    { label: t('move'), icon: 'folder', onPress: () => setModal('location') },
    { label: t('tags'), icon: 'tag', onPress: () => setModal('tags') },
    { label: t('info.title'), icon: 'info', onPress: () => setModal('info') },
    { label: t('common:delete'), icon: 'trash-2', isDestructive: true, onPress: deleteRecording },
  ]

  return (
    <>
      <ScreenHeader
        maxTitleLineCount={1}
        title={showsTitle ? recording.title : undefined}
        onBack={() => navigation.goBack()}
        trailing={
          <>
            <IconButton
              icon={isFavorite ? 'star-filled' : 'star'}
              color={isFavorite ? 'star' : 'text'}
              label={t(isFavorite ? 'unfavorite' : 'favorite')}
              onPress={() => setFavorite(database, id, !isFavorite).catch(showError)}
            />
            <MenuButton items={menuItems} />
          </>
        }
      />
      <RenameDialog recording={recording} isVisible={modal === 'rename'} onClose={closeModal} />
      <InfoSheet recording={recording} isVisible={modal === 'info'} onClose={closeModal} />
      <AssignmentSheet
        recordingIds={[id]}
        kind={modal === 'location' || modal === 'tags' ? modal : null}
        onClose={closeModal}
      />
    </>
  )
}
