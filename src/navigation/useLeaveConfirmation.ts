import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useRuntime } from '@/features/runtime/RuntimeContext'

/** Asks before the screen closes with unsaved changes. The returned function closes it unasked. */
export function useLeaveConfirmation(hasChanges: boolean, message: string): () => void {
  const { t } = useTranslation(['profiles', 'common'])
  const { alerts } = useRuntime()
  const navigation = useNavigation()
  const stateRef = useRef<'editing' | 'asking' | 'leaving'>('editing')

  usePreventRemove(hasChanges, async ({ data }) => {
    if (stateRef.current === 'editing') {
      stateRef.current = 'asking'
      const isDiscarded = await alerts.requestConfirmation({
        title: t('editor.discardTitle'),
        message,
        confirmLabel: t('common:discard'),
        cancelLabel: t('editor.keepEditing'),
        isDestructive: true,
      })
      stateRef.current = isDiscarded ? 'leaving' : 'editing'
    }
    if (stateRef.current === 'leaving') navigation.dispatch(data.action)
  })

  return function leaveScreen() {
    if (stateRef.current === 'leaving') return
    stateRef.current = 'leaving'
    navigation.goBack()
  }
}
