import { expect, it } from 'vitest'
import { createTimeStretcher } from './createTimeStretcher'

it.each([0.75, 2])('keeps the pitch and changes the duration at speed %d', (speed) => {
  const stretchBlock = createTimeStretcher(speed)
  const tone = new Float32Array(4800).map((_, frame) =>
    Math.sin((2 * Math.PI * 200 * frame) / 48_000)
  )

  const output = Array.from({ length: 30 }, () => [...stretchBlock(tone)]).flat()

  const durationSeconds = output.length / 48_000
  const cycleCount = output.filter((sample, frame) => sample > 0 && output[frame - 1] <= 0).length
  expect(durationSeconds).toBeCloseTo(3 / speed, 1)
  expect(cycleCount / durationSeconds).toBeCloseTo(200, -1)
})
