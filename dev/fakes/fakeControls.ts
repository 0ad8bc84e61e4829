import { createStore, type StoreApi } from 'zustand/vanilla'

/** The values of each control of the fakes. The first one is the default. */
export const FAKE_CONTROL_OPTIONS = {
  /** `ask` shows the permission prompt once, and then becomes the answer. */
  microphonePermission: ['ask', 'granted', 'denied'],
  inputSignal: ['speech', 'silence', 'clipping'],
  externalInput: ['connected', 'disconnected'],
  phoneCall: ['none', 'active'],
  /** `low` reports 150 MB and `critical` 40 MB. */
  freeSpace: ['real', 'low', 'critical'],
  /** `stalled` holds a render at half its progress, until the control changes. */
  audioProcessor: ['real', 'copying', 'stalled', 'failing'],
  network: ['online', 'offline'],
  cloud: ['normal', 'slow', 'late-listing', 'full', 'signed-out'],
  purchaseResult: ['purchased', 'cancelled', 'pending', 'slow', 'unavailable'],
  /** What the store answers about Pro. `remembered` follows the purchases made through the fake. */
  storeOwnership: ['remembered', 'owned', 'refunded'],
  transcriber: ['ready', 'stalled', 'needs-model', 'unsupported', 'failing'],
  synthesizer: ['ready', 'slow-voice', 'stalled', 'no-voices', 'failing'],
  summarizer: ['supported', 'unsupported', 'failing'],
} as const

export type FakeControlValues = {
  -readonly [Name in keyof typeof FAKE_CONTROL_OPTIONS]: (typeof FAKE_CONTROL_OPTIONS)[Name][number]
}

export type FakeControls = StoreApi<FakeControlValues>

export function createFakeControls(initialValues: Partial<FakeControlValues> = {}): FakeControls {
  const defaultValues = Object.fromEntries(
    Object.entries(FAKE_CONTROL_OPTIONS).map(([name, options]) => [name, options[0]])
  ) as FakeControlValues
  return createStore(() => ({ ...defaultValues, ...initialValues }))
}
