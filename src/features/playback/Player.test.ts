import { describe, expect, it } from 'vitest'
import { createTestApp } from '@dev/testing/createTestApp'
import { startTestTake } from '@dev/testing/testTakes'
import { describeError } from '@/features/errors/userFacingError'
import { convertMsToFrames } from '@/services/pcm'
import { Player } from './Player'
import { createMemoryTrack, type PlayerSource, type Track } from './playerSource'

const LEVELS = { loudnessLufs: -18, peakDb: -6 }
const START_DELAY_MS = 20

/** Each sample holds its own time in seconds, plus `offset`. */
function createRampTrack(durationMs: number, offset = 0) {
  const samples = new Float32Array(convertMsToFrames(durationMs))
  return createMemoryTrack(
    samples.map((_, frame) => offset + frame / 48_000),
    LEVELS
  )
}

async function createPlayer(changes: Partial<PlayerSource> = {}) {
  const app = await createTestApp()
  const player = new Player(app.audioOutput)
  const durationMs = changes.durationMs ?? 10_000
  const source = { durationMs, original: createRampTrack(durationMs), ...changes }
  player.setSource(source)
  return { app, player, source, output: app.fakes.audioOutput }
}

function findLargestStep(samples: Float32Array) {
  return samples.reduce(
    (largest, sample, index) =>
      Math.max(largest, Math.abs(sample - (samples[index - 1] ?? sample))),
    0
  )
}

describe('playing', () => {
  it('delivers every sample in order, across reads', async () => {
    const { player, source, output } = await createPlayer({ durationMs: 5000 })

    player.play()
    await output.advanceTime(START_DELAY_MS)
    const samples = await output.advanceTime(5000)

    const expectedSamples = await source.original.readSamples({ startFrame: 0, endFrame: 240_000 })
    expect(samples.findIndex((sample, frame) => sample !== expectedSamples[frame])).toBe(-1)
  })

  it('pauses at the end, and then starts again from the start', async () => {
    const { player, output } = await createPlayer({ durationMs: 500 })
    player.play()
    await output.advanceTime(600)
    expect(player.state.getState()).toMatchObject({ isPlaying: false, positionMs: 500 })

    player.play()

    expect(player.state.getState()).toMatchObject({ isPlaying: true, positionMs: 0 })
  })

  it('continues from where it paused', async () => {
    const { player, output } = await createPlayer()
    player.play()
    await output.advanceTime(START_DELAY_MS + 450)
    player.pause()
    await output.advanceTime(300)

    player.play()
    await output.advanceTime(START_DELAY_MS)

    expect((await output.advanceTime(10))[0]).toBeCloseTo(0.45, 3)
  })

  it('follows only the last of several seeks', async () => {
    const { player, output } = await createPlayer()
    player.play()

    player.seek(2000)
    player.seek(7000)
    await output.advanceTime(START_DELAY_MS)

    expect((await output.advanceTime(10))[0]).toBeCloseTo(7, 3)
  })

  it('stops at the end of a range', async () => {
    const { player, output } = await createPlayer()

    player.playRange({ startMs: 1000, endMs: 1250 })
    await output.advanceTime(500)

    expect(player.state.getState()).toMatchObject({ isPlaying: false, positionMs: 1250 })
  })

  it('repeats a looping source', async () => {
    const { player, output } = await createPlayer({ durationMs: 500, isLooping: true })

    player.play()
    await output.advanceTime(750)

    expect(player.getPositionMs()).toBeCloseTo(200, -2)
  })

  it('advances twice as fast at 2×', async () => {
    const { player, output } = await createPlayer()
    player.setSpeed(2)

    player.play()
    await output.advanceTime(START_DELAY_MS + 500)

    expect(player.getPositionMs()).toBe(1000)
  })

  it('keeps a position that was set before the source', async () => {
    const { app, source } = await createPlayer()
    const player = new Player(app.audioOutput)

    player.seek(4000)
    player.setSource(null)
    player.setSource(source)

    expect(player.getPositionMs()).toBe(4000)
  })

  it('reads only a few seconds ahead', async () => {
    let lastReadFrame = 0
    const original: Track = {
      levels: LEVELS,
      async readSamples({ startFrame, endFrame }) {
        lastReadFrame = endFrame
        return new Float32Array(endFrame - startFrame)
      },
    }
    const { player, output } = await createPlayer()
    player.setSource({ durationMs: 3_600_000, original })

    player.play()
    await output.advanceTime(1000)

    expect(lastReadFrame).toBeLessThan(convertMsToFrames(6000))
  })
})

describe('a change while playing', () => {
  it('of side keeps the position', async () => {
    const { player, output } = await createPlayer({ enhanced: createRampTrack(10_000, 100) })
    player.play()
    const enhancedSamples = await output.advanceTime(START_DELAY_MS + 500)

    player.setSide('original')

    expect(enhancedSamples.at(-1)).toBeCloseTo(100.5, 3)
    expect((await output.advanceTime(10))[0]).toBeCloseTo(0.5, 3)
  })

  it('of source leaves no gap, and repeats nothing', async () => {
    const { player, output, source } = await createPlayer()
    player.play()
    await output.advanceTime(500)

    player.setSource({ ...source, enhanced: createRampTrack(10_000) })

    expect(findLargestStep(await output.advanceTime(500))).toBeLessThan(2 / 48_000)
  })

  it('of speed leaves no gap', async () => {
    const { player, output } = await createPlayer()
    player.play()
    await output.advanceTime(500)

    player.setSpeed(2)

    expect(findLargestStep(await output.advanceTime(500))).toBeLessThan(3 / 48_000)
  })

  it('to a source without the enhanced side plays the original', async () => {
    const { player, output, source } = await createPlayer({
      enhanced: createRampTrack(10_000, 100),
    })
    player.play()
    await output.advanceTime(500)

    player.setSource({ ...source, enhanced: null })

    expect((await output.advanceTime(200)).at(-1)).toBeCloseTo(0.68, 3)
  })
})

describe('a read', () => {
  it('that fails pauses with its error', async () => {
    const error = new Error('The file was purged')
    const original = { levels: LEVELS, readSamples: () => Promise.reject(error) }
    const { player, output } = await createPlayer({ original })

    player.play()
    await output.advanceTime(10)

    expect(player.state.getState()).toMatchObject({ isPlaying: false, error })
  })

  it('that stalls skips no audio', async () => {
    const ramp = createRampTrack(10_000)
    let readCount = 0
    const original: Track = {
      ...ramp,
      readSamples: (range) => (++readCount === 2 ? new Promise(() => {}) : ramp.readSamples(range)),
    }
    const { player, output } = await createPlayer({ original })

    player.play()
    const samples = (await output.advanceTime(2000)).filter((sample) => sample > 0)

    expect(samples.at(-1)).toBeGreaterThan(1.9)
    expect(findLargestStep(samples)).toBeLessThan(2 / 48_000)
  })
})

describe('the audio focus', () => {
  it('goes to the player that started last', async () => {
    const { app, player, source } = await createPlayer()
    const otherPlayer = new Player(app.audioOutput)
    otherPlayer.setSource(source)
    player.play()

    otherPlayer.play()

    expect(player.state.getState().isPlaying).toBe(false)
  })

  it('goes to a take', async () => {
    const { app, player } = await createPlayer()
    player.play()

    await startTestTake(app, 100)

    expect(player.state.getState().isPlaying).toBe(false)
  })

  it('stays with a take', async () => {
    const { app, player } = await createPlayer()
    await startTestTake(app, 100)

    player.play()

    expect(describeError(player.state.getState().error)).toContain('A recording is in progress')
  })

  it.each([{ phoneCall: 'active' }, { externalInput: 'disconnected' }] as const)(
    'pauses playback on %o',
    async (controls) => {
      const { app, player } = await createPlayer()
      player.play()

      app.controls.setState(controls)

      expect(player.state.getState().isPlaying).toBe(false)
    }
  )
})

describe('the lock screen', () => {
  it('skips, and shows the new position', async () => {
    const { player, output } = await createPlayer({ title: 'Take' })
    player.play()

    output.emitEvent({ type: 'skip', offsetMs: 5000 })

    expect(output.nowPlaying).toMatchObject({ title: 'Take', positionMs: 5000, isPlaying: true })
  })

  it('is cleared when the player is released', async () => {
    const { player, output } = await createPlayer({ title: 'Take' })
    player.play()

    player.release()

    expect(output.nowPlaying).toBeNull()
  })
})
