import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { ConfirmationRequest } from '@/services/userInterface'

/** Without the optional texts, the question is about discarding changes. */
type Question = Partial<ConfirmationRequest> & Pick<ConfirmationRequest, 'message'>

/** Asks before the screen closes with unsaved changes. The returned function closes it unasked. */
export function useLeaveConfirmation(hasChanges: boolean, question: Question): () => void {
  const { t } = useTranslation()
  const { alerts } = useRuntime()
  const navigation = useNavigation()
  const stateRef = useRef<'editing' | 'asking' | 'leaving'>('editing')

  usePreventRemove(hasChanges, async ({ data }) => {
    if (stateRef.current === 'editing') {
      stateRef.current = 'asking'
      const isDiscarded = await alerts.requestConfirmation({
        title: t('discardTitle'),
        confirmLabel: t('discard'),
        cancelLabel: t('keepEditing'),
        isDestructive: true,
        ...question,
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
