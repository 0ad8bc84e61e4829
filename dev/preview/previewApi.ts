import type { FakeServices } from '@dev/fakes/createFakeServices'
import { FAKE_CONTROL_OPTIONS, type FakeControlValues } from '@dev/fakes/fakeControls'
import type { Services } from '@/services/services'
import type { SharedFile } from '@/services/userInterface'
import type { PreviewAudioCapture } from './audio/createPreviewAudioCapture'
import type { PreviewAudioOutput } from './audio/createPreviewAudioOutput'

/** The values of each system setting of the simulated phone. The first one is the default. */
export const DEVICE_CONTROL_OPTIONS = {
  language: ['en-US', 'fr-FR'],
  textSize: ['100%', '130%', '200%'],
  appState: ['foreground', 'background'],
} as const

export const CONTROL_OPTIONS = { ...DEVICE_CONTROL_OPTIONS, ...FAKE_CONTROL_OPTIONS }

export type ControlValues = FakeControlValues & {
  -readonly [
    Name in keyof typeof DEVICE_CONTROL_OPTIONS
  ]: (typeof DEVICE_CONTROL_OPTIONS)[Name][number]
}

/** Applied once: a reload keeps the controls, and repeats nothing else. */
export interface LaunchOptions {
  controls?: Partial<ControlValues>
  erasesData?: boolean
  seedsSampleLibrary?: boolean
  /** The `tonewell://` link that launches the app. */
  link?: string
}

export const LAUNCH_PARAMETER = 'launch'

export function getAppPagePath(options: LaunchOptions = {}): string {
  return `/app.html?${new URLSearchParams({ [LAUNCH_PARAMETER]: JSON.stringify(options) })}`
}

/** What the app page offers to the panel and to the end-to-end tests, as `window.preview`. */
export interface PreviewApi {
  services: Services &
    Pick<FakeServices, 'systemRequests'> & {
      audioCapture: PreviewAudioCapture
      audioOutput: PreviewAudioOutput
    }
  getControls(): ControlValues
  setControls(values: Partial<ControlValues>): void
  openLink(url: string): void
  /** Queues `file` as the share extension would. */
  receiveSharedFile(file: File): void
  sharedFiles: SharedFile[]
  copiedTexts: string[]
}

/** Dispatched on the parent window when the app page has started or its controls have changed. */
export const PREVIEW_CHANGE_EVENT = 'previewchange'

declare global {
  interface Window {
    preview?: PreviewApi
  }
}
