import type { Unsubscribe } from './task'

export interface ConfirmationRequest {
  title: string
  message: string
  confirmLabel: string
  cancelLabel: string
  isDestructive: boolean
}

/** The system's alert dialogs. */
export interface Alerts {
  /** Resolves to true when the user chooses `confirmLabel`. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>
}

export type HapticKind = 'selection' | 'light' | 'medium' | 'heavy' | 'success' | 'warning'

export interface Haptics {
  playHaptic(kind: HapticKind): void
}

export interface SharedFile {
  path: string
  mimeType: string
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user chose an app. */
  shareFiles(files: SharedFile[]): Promise<void>
}

/** A file from outside the app. */
export interface IncomingFile {
  /** The name that the user knows the file by. */
  name: string
  /** Null when the provider does not report it. */
  sizeBytes: number | null
  /** An opaque reference that `DocumentPicker.copyDocument` accepts. */
  uri: string
}

export interface DocumentPicker {
  /** Resolves to an empty list when the user cancels. Only `audio` allows several files. */
  pickDocuments(kind: 'audio' | 'profile' | 'archive'): Promise<IncomingFile[]>
  /** Copies the file's bytes to `destinationPath`, in app storage. */
  copyDocument(file: IncomingFile, destinationPath: string): Promise<void>
}

export interface Clipboard {
  copyText(text: string): void
}

export interface Links {
  /** The `tonewell://` link that launched the app, if any. */
  getInitialLink(): Promise<string | null>
  subscribeToLinks(listener: (url: string) => void): Unsubscribe
  /** Opens the app's page in the system settings. */
  openAppSettings(): Promise<void>
}

export interface Splash {
  hideSplash(): Promise<void>
}
