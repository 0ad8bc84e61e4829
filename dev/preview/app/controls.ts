import { createStore, type StoreApi } from 'zustand/vanilla'
import { CONTROL_OPTIONS, type ControlValues } from '../previewApi'

const STORAGE_KEY = 'controls'

/** Returns the controls of the fakes and the device. They survive a reload of the tab. */
export function createControls(values: Partial<ControlValues> = {}): StoreApi<ControlValues> {
  const defaultValues = Object.fromEntries(
    Object.entries(CONTROL_OPTIONS).map(([name, options]) => [name, options[0]])
  )
  const storedValues = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}')
  const controls = createStore<ControlValues>(() => ({ ...defaultValues, ...storedValues }))
  controls.subscribe((state) => sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state)))
  controls.setState({ appState: 'foreground', ...values })
  return controls
}
