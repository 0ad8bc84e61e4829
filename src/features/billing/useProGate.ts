import { useNavigation } from '@react-navigation/native'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { ProRequiredError } from './entitlement'
import { useIsPro } from './useIsPro'

interface ProGate {
  isPro: boolean
  openPaywall: () => void
  /** Opens the Paywall for a `ProRequiredError`, and shows any other error in a toast. */
  reportError: (error: unknown) => void
  /** Runs `action`, and passes its failure to `reportError`. */
  runAction: (action: () => unknown) => Promise<void>
  /** Like `runAction`, but opens the Paywall instead on the free tier. */
  runProAction: (action: () => unknown) => Promise<void>
}

export function useProGate(): ProGate {
  const isPro = useIsPro()
  const navigation = useNavigation()
  const showError = useErrorToast()

  function openPaywall(): void {
    navigation.navigate('Paywall')
  }

  function reportError(error: unknown): void {
    if (error instanceof ProRequiredError) openPaywall()
    else showError(error)
  }

  async function runAction(action: () => unknown): Promise<void> {
    try {
      await action()
    } catch (error) {
      reportError(error)
    }
  }

  const runProAction = (action: () => unknown): Promise<void> =>
    runAction(isPro ? action : openPaywall)

  return { isPro, openPaywall, reportError, runAction, runProAction }
}
