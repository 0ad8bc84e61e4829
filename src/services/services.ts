import type { AudioCapture } from './audioCapture'
import type { AudioOutput } from './audioOutput'
import type { AudioProcessor } from './audioProcessor'
import type { Billing } from './billing'
import type { CloudStore } from './cloudStore'
import type { Cipher, KeyStore } from './cryptography'
import type { Database } from './database'
import type { AppLifecycle, Clock, Locale, NetworkStatus, SettingsStorage } from './environment'
import type { FileSystem } from './fileSystem'
import type { Summarizer, Synthesizer, Transcriber } from './speech'
import type { BackgroundWork, SystemRequests } from './systemIntegration'
import type {
  Alerts,
  Clipboard,
  DocumentPicker,
  Haptics,
  Links,
  ShareSheet,
  Splash,
} from './userInterface'
import type { ZipArchiver } from './zipArchiver'

/** Records, renders, measures and exports audio. */
export interface AudioEngine {
  audioCapture: AudioCapture
  audioProcessor: AudioProcessor
}

/** Everything that touches the device. An entry point passes it to `<App>`. */
export interface Services extends AudioEngine {
  alerts: Alerts
  appLifecycle: AppLifecycle
  audioOutput: AudioOutput
  backgroundWork: BackgroundWork
  billing: Billing
  cipher: Cipher
  clipboard: Clipboard
  clock: Clock
  cloudStore: CloudStore
  database: Database
  documentPicker: DocumentPicker
  fileSystem: FileSystem
  haptics: Haptics
  keyStore: KeyStore
  links: Links
  locale: Locale
  networkStatus: NetworkStatus
  settingsStorage: SettingsStorage
  shareSheet: ShareSheet
  splash: Splash
  summarizer: Summarizer
  synthesizer: Synthesizer
  systemRequests: SystemRequests
  transcriber: Transcriber
  zipArchiver: ZipArchiver
}
