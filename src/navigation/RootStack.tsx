import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { AutomationHelpScreen } from '@/screens/automation-help/AutomationHelpScreen'
import { BatchApplyScreen } from '@/screens/batch-apply/BatchApplyScreen'
import { EditorScreen } from '@/screens/editor/EditorScreen'
import { EncryptionScreen } from '@/screens/encryption/EncryptionScreen'
import { ExportScreen } from '@/screens/export/ExportScreen'
import { LibraryScreen } from '@/screens/library/LibraryScreen'
import { LicensesScreen } from '@/screens/licenses/LicensesScreen'
import { OrganizeScreen } from '@/screens/organize/OrganizeScreen'
import { PaywallScreen } from '@/screens/paywall/PaywallScreen'
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen'
import { ProfileEditorScreen } from '@/screens/profile-editor/ProfileEditorScreen'
import { ProfilesScreen } from '@/screens/profiles/ProfilesScreen'
import { ReadByVoiceScreen } from '@/screens/read-by-voice/ReadByVoiceScreen'
import { RecentlyDeletedScreen } from '@/screens/recently-deleted/RecentlyDeletedScreen'
import { RecorderScreen } from '@/screens/recorder/RecorderScreen'
import { RecordingDetailScreen } from '@/screens/recording-detail/RecordingDetailScreen'
import { SettingsScreen } from '@/screens/settings/SettingsScreen'
import { StorageScreen } from '@/screens/storage/StorageScreen'
import type { RouteParameters } from './routes'

const Stack = createNativeStackNavigator<RouteParameters>()

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="Organize" component={OrganizeScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen
        name="RecordingDetail"
        component={RecordingDetailScreen}
        // From iOS 26 a drag anywhere goes back by default, which competes with scrubbing.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="ReadByVoice" component={ReadByVoiceScreen} />
      <Stack.Screen name="Profiles" component={ProfilesScreen} />
      <Stack.Screen name="BatchApply" component={BatchApplyScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Encryption" component={EncryptionScreen} />
      <Stack.Screen name="Storage" component={StorageScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="AutomationHelp" component={AutomationHelpScreen} />
      {/* These hold unsaved work and horizontal gestures, so an edge swipe does not close them. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
        <Stack.Screen name="Recorder" component={RecorderScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      </Stack.Group>
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ presentation: 'fullScreenModal' }}
      />
      <Stack.Screen
        name="Export"
        component={ExportScreen}
        options={{
          presentation: 'transparentModal',
          animation: 'fade',
          contentStyle: { backgroundColor: 'transparent' },
        }}
      />
    </Stack.Navigator>
  )
}
