import type { Unsubscribe } from './task'

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number
}

export interface Locale {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[]
  uses24HourClock(): boolean
}

export interface NetworkStatus {
  isOnline(): Promise<boolean>
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe
}

export interface AppLifecycle {
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe
}

/** Key-value storage for small settings. */
export interface SettingsStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}
