import type { IconName } from '@/components'

export interface HelpTopic {
  key:
    | 'controlCenter'
    | 'lockScreen'
    | 'siri'
    | 'tile'
    | 'launcher'
    | 'shareAudio'
    | 'openProfile'
    | 'record'
    | 'enhance'
    | 'export'
  icon: IconName
  /** The Android intent action that tapping the topic copies. */
  intentAction?: string
}

export interface HelpSection {
  titleKey: 'quickRecordSection' | 'sharingSection' | 'shortcutsSection' | 'intentsSection'
  noteKey?: 'intentsNote'
  topics: HelpTopic[]
}

const SHARING_SECTION: HelpSection = {
  titleKey: 'sharingSection',
  topics: [
    { key: 'shareAudio', icon: 'audio-lines' },
    { key: 'openProfile', icon: 'sliders-horizontal' },
  ],
}

const ACTION_TOPICS: HelpTopic[] = [
  { key: 'record', icon: 'mic' },
  { key: 'enhance', icon: 'sparkles' },
  { key: 'export', icon: 'share' },
]

export const IOS_SECTIONS: HelpSection[] = [
  {
    titleKey: 'quickRecordSection',
    topics: [
      { key: 'controlCenter', icon: 'toggle-right' },
      { key: 'lockScreen', icon: 'lock' },
      { key: 'siri', icon: 'message-circle' },
    ],
  },
  SHARING_SECTION,
  { titleKey: 'shortcutsSection', topics: ACTION_TOPICS },
]

export const ANDROID_SECTIONS: HelpSection[] = [
  {
    titleKey: 'quickRecordSection',
    topics: [
      { key: 'tile', icon: 'toggle-right' },
      { key: 'launcher', icon: 'layout-grid' },
    ],
  },
  SHARING_SECTION,
  {
    titleKey: 'intentsSection',
    noteKey: 'intentsNote',
    topics: ACTION_TOPICS.map((topic) => ({
      ...topic,
      intentAction: `app.tonewell.action.${topic.key.toUpperCase()}`,
    })),
  },
]
