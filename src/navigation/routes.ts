import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type RouteParameters = {
  Library: undefined
  Organize: undefined
  RecentlyDeleted: undefined
  /** Only the app's own controls pass `startsOnEntry`; a link opens the Recorder idle. */
  Recorder: { startsOnEntry: boolean } | undefined
  /** `sourceTimeMs` positions the player, for example at a search hit. */
  RecordingDetail: { recordingId: string; sourceTimeMs?: number }
  Editor: { recordingId: string }
  Export: { recordingId: string }
  ReadByVoice: { recordingId: string }
  Profiles: undefined
  /** Edits an existing profile, or creates one from a preset. */
  ProfileEditor: { profileId: string } | { presetId: string }
  /** Without `recordingIds`, shows the progress of the current batch. */
  BatchApply: { recordingIds: string[] } | undefined
  Paywall: undefined
  Settings: undefined
  Encryption: undefined
  Storage: undefined
  Privacy: undefined
  Licenses: undefined
  AutomationHelp: undefined
}

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParameters {}
  }
}
