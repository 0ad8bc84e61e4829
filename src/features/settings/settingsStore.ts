import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { jsonColumn } from '@/database/rows'
import type { SettingsStorage } from '@/services/environment'

const STORAGE_KEY = 'settings'

/** A missing or invalid field takes its default, and leaves the other fields as they are. */
const settingsSchema = z.object({
  quality: z.enum(['compact', 'standard', 'lossless']).catch('standard'),
  /** Null follows the phone's language. */
  transcriptLanguageTag: z.string().nullable().catch(null),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  isSyncEnabled: z.boolean().catch(false),
  outputProfileId: z.enum(['social', 'voiceover', 'podcast', 'message']).catch('voiceover'),
  voiceId: z.string().nullable().catch(null),
  hasSeenBatteryAdvice: z.boolean().catch(false),
})

export type Settings = z.infer<typeof settingsSchema>

const DEFAULT_SETTINGS = settingsSchema.parse({})

export interface SettingsStore {
  state: StoreApi<Settings>
  updateSettings(changes: Partial<Settings>): Promise<void>
  resetSettings(): Promise<void>
}

export async function loadSettingsStore(storage: SettingsStorage): Promise<SettingsStore> {
  const storedSettings = jsonColumn(settingsSchema).safeParse(await storage.getItem(STORAGE_KEY))
  const state = createStore<Settings>(() => storedSettings.data ?? DEFAULT_SETTINGS)

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    state.setState(changes)
    await storage.setItem(STORAGE_KEY, JSON.stringify(state.getState()))
  }

  return { state, updateSettings, resetSettings: () => updateSettings(DEFAULT_SETTINGS) }
}
