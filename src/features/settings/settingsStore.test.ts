import { describe, expect, it } from 'vitest'
import { createHostSettingsStorage } from '@dev/host/createHostSettingsStorage'
import { createTestDirectory } from '@dev/testing/createTestApp'
import { loadSettingsStore } from './settingsStore'

describe('settings', () => {
  it('loads what was saved', async () => {
    const storage = createHostSettingsStorage(createTestDirectory())
    await (await loadSettingsStore(storage)).updateSettings({ quality: 'lossless' })

    expect((await loadSettingsStore(storage)).state.getState().quality).toBe('lossless')
  })

  it('resets only the field that is invalid', async () => {
    const storage = createHostSettingsStorage(createTestDirectory())
    await storage.setItem('settings', '{"quality":7,"appearance":"dark"}')

    expect((await loadSettingsStore(storage)).state.getState()).toMatchObject({
      quality: 'standard',
      appearance: 'dark',
    })
  })
})
