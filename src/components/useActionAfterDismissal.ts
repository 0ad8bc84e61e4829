import { useCallback, useEffect, useRef } from 'react'

interface ActionAfterDismissal {
  /** Closes the modal, and runs `action` once it has left the screen. */
  closeThenRun: (action: () => unknown) => void
  /** Pass this as the modal's `onDismissed`. */
  handleDismissed: () => void
}

export function useActionAfterDismissal(onClose: () => void): ActionAfterDismissal {
  const pendingActionRef = useRef<(() => unknown) | null>(null)

  const handleDismissed = useCallback(() => {
    const action = pendingActionRef.current
    pendingActionRef.current = null
    action?.()
  }, [])

  // A modal that is unmounted while it closes reports no dismissal.
  useEffect(() => handleDismissed, [handleDismissed])

  function closeThenRun(action: () => unknown): void {
    pendingActionRef.current = action
    onClose()
  }

  return { closeThenRun, handleDismissed }
}
