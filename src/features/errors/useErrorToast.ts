import { useCallback } from 'react'
import { useToast } from '@/components'
import { hasErrorCode } from '@/services/serviceError'
import { describeError } from './userFacingError'

/** Returns a rejection handler that shows the error as a toast. A cancellation shows nothing. */
export function useErrorToast(): (error: unknown) => void {
  const { showToast } = useToast()
  return useCallback(
    (error) => {
      if (!hasErrorCode(error, 'cancelled')) showToast({ message: describeError(error) })
    },
    [showToast]
  )
}
