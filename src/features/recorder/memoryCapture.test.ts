import { expect, it } from 'vitest'
import { createTestApp } from '@dev/testing/createTestApp'
import { startTestTake } from '@dev/testing/testTakes'
import { startMemoryCapture } from './memoryCapture'

it('ends at maxDurationMs, and turns the microphone off', async () => {
  const app = await createTestApp()
  const capture = await startMemoryCapture(app, { maxDurationMs: 1000 })

  await app.fakes.audioCapture.pushAudio(1500)

  expect(await capture.samples).toHaveLength(48_000)
  expect(app.fakes.audioCapture.isCapturing).toBe(false)
})

it('ends with the samples so far when a call begins', async () => {
  const app = await createTestApp()
  const capture = await startMemoryCapture(app, { maxDurationMs: 1000 })
  await app.fakes.audioCapture.pushAudio(500)

  app.controls.setState({ phoneCall: 'active' })

  expect(await capture.samples).toHaveLength(24_000)
})

it('is refused during a take', async () => {
  const app = await createTestApp()
  await startTestTake(app, 100)

  await expect(startMemoryCapture(app, { maxDurationMs: 1000 })).rejects.toThrow('audio focus')
})
