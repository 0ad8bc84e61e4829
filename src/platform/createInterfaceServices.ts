import Clipboard from '@react-native-clipboard/clipboard'
import { Alert, Linking } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback'
import type { Services } from '@/services/services'
import type { ConfirmationRequest, HapticKind } from '@/services/userInterface'

const HAPTIC_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  light: HapticFeedbackTypes.impactLight,
  medium: HapticFeedbackTypes.impactMedium,
  heavy: HapticFeedbackTypes.impactHeavy,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
}

function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      request.title,
      request.message,
      [
        { text: request.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: request.confirmLabel,
          style: request.isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) }
    )
  })
}

export function createInterfaceServices(): Pick<
  Services,
  'alerts' | 'clipboard' | 'haptics' | 'links' | 'splash'
> {
  return {
    alerts: { requestConfirmation },
    clipboard: { copyText: (text) => Clipboard.setString(text) },
    haptics: { playHaptic: (kind) => trigger(HAPTIC_TYPES[kind]) },
    links: {
      getInitialLink: async () => (await Linking.getInitialURL()) ?? null,
      subscribeToLinks(listener) {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
        return () => subscription.remove()
      },
      openAppSettings: () => Linking.openSettings(),
    },
    splash: { hideSplash: () => BootSplash.hide({ fade: true }) },
  }
}
