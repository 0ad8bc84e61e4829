import { useStore } from 'zustand'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { Settings } from './settingsStore'

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useRuntime().settings.state, (settings) => settings[name])
}
