import { expect, it } from 'vitest'
import { createTestApp } from '@dev/testing/createTestApp'
import { addTestRecording } from '@dev/testing/testRecordings'
import { createDefaultSettings, soundSettingsSchema } from '@/features/presets/soundSettings'
import { SAMPLE_RATE } from '@/services/pcm'
import { applyReferenceSpectrum, measureReferenceSpectrum } from './referenceSpectrum'

it('turns tuning on with a reference that a profile can store', async () => {
  const app = await createTestApp()
  const recordingId = await addTestRecording(app, { durationMs: 8000 })

  const spectrum = await measureReferenceSpectrum(app, recordingId)
  const settings = applyReferenceSpectrum(createDefaultSettings('natural'), spectrum)

  expect(soundSettingsSchema.parse(settings)).toMatchObject({
    tuning: 100,
    referenceSpectrum: spectrum,
  })
})

it('refuses a silent recording', async () => {
  const app = await createTestApp()
  const recordingId = await addTestRecording(app, { samples: new Float32Array(5 * SAMPLE_RATE) })

  await expect(measureReferenceSpectrum(app, recordingId)).rejects.toMatchObject({
    userMessage: expect.stringContaining('too little speech'),
  })
})
