import { beforeAll, describe, expect, it } from 'vitest'
import { concatenateSignals, scaleSignal } from '@dev/engine/signals'
import {
  computeMean,
  computeShapeDistanceDb,
  measureEnvelopeDb,
  measureRangeDb,
  measureVoiceBandsDb,
  mixAtSnr,
  sliceSeconds,
} from '@dev/sound/acoustics'
import { filterWithFfmpeg, renderWithSettings } from '@dev/sound/rendering'
import { PRESETS } from '@/features/presets/presets'
import { DEFAULT_INTENSITY } from '@/features/presets/soundSettings'
import { FEMALE_SPEECH, listCorpusFiles, MALE_SPEECH, readCorpusAudio } from './corpus'

describe.each([
  [MALE_SPEECH, DEFAULT_INTENSITY],
  [FEMALE_SPEECH, DEFAULT_INTENSITY],
  [MALE_SPEECH, 100],
  [FEMALE_SPEECH, 100],
])('the presets on %s at intensity %i', (speechPath, intensity) => {
  const renders = []

  beforeAll(async () => {
    const speech = sliceSeconds(await readCorpusAudio(speechPath), 0, 15).slice()
    for (const { id } of PRESETS) {
      const result = await renderWithSettings(speech, { presetId: id, intensity })
      renders.push({ id, ...result.enhancedLevels, bandsDb: measureVoiceBandsDb(result.samples) })
    }
  })

  it('differ pairwise by 0.5 dB RMS in third-octave spectrum', async ({ annotate }) => {
    const pairs = renders.flatMap((first, index) =>
      renders.slice(index + 1).map((second) => ({
        name: `${first.id} and ${second.id}`,
        distanceDb: computeShapeDistanceDb(first.bandsDb, second.bandsDb),
      }))
    )

    const [closest] = pairs.sort((first, second) => first.distanceDb - second.distanceDb)
    await annotate(`Closest: ${closest.name}, ${closest.distanceDb.toFixed(2)} dB`)
    expect(closest.distanceDb).toBeGreaterThanOrEqual(0.5)
  })

  it('lie within 0.5 LU of each other', () => {
    const loudnesses = renders.map((render) => render.loudnessLufs)

    expect(Math.max(...loudnesses) - Math.min(...loudnesses)).toBeLessThanOrEqual(0.5)
  })
})

describe('Natural', () => {
  /** Returns the gain in the quietest tenth of `clean` minus the gain in its loudest third. */
  async function measurePauseGainDb(clean, input) {
    // Removing rumble must not count as lowering the pauses.
    const measureLevelsDb = async (samples) =>
      measureEnvelopeDb(await filterWithFfmpeg(samples, 'highpass=150,highpass=150'))
    const cleanDb = await measureLevelsDb(clean)
    const inputDb = await measureLevelsDb(input)
    const outputDb = await measureLevelsDb((await renderWithSettings(input)).samples)
    const gainsDb = cleanDb
      .map((_, step) => step)
      .sort((first, second) => cleanDb[first] - cleanDb[second])
      .map((step) => outputDb[step] - inputDb[step])
    return (
      computeMean(gainsDb.slice(0, gainsDb.length / 10)) -
      computeMean(gainsDb.slice(-gainsDb.length / 3))
    )
  }

  it.for(listCorpusFiles('speech'))(
    'does not raise the pauses of %s',
    async (path, { annotate }) => {
      const speech = await readCorpusAudio(path)

      const pauseGainDb = await measurePauseGainDb(speech, speech)

      await annotate(`${pauseGainDb.toFixed(1)} dB`)
      expect(pauseGainDb).toBeLessThanOrEqual(0)
    }
  )

  it.for(listCorpusFiles('noise'))('does not raise %s in pauses', async (path, { annotate }) => {
    const speech = await readCorpusAudio(FEMALE_SPEECH)
    const noisy = mixAtSnr(speech, await readCorpusAudio(path), 20)

    const pauseGainDb = await measurePauseGainDb(speech, noisy)

    await annotate(`${pauseGainDb.toFixed(1)} dB`)
    expect(pauseGainDb).toBeLessThanOrEqual(0)
  })

  it.for([MALE_SPEECH, FEMALE_SPEECH])('halves a 12 dB drop in %s', async (path, { annotate }) => {
    const passage = sliceSeconds(await readCorpusAudio(path), 0, 15)

    const { samples } = await renderWithSettings(
      concatenateSignals(passage, scaleSignal(passage, -12))
    )

    const dropDb = measureRangeDb(samples, 0, 15) - measureRangeDb(samples, 15, 30)
    await annotate(`${dropDb.toFixed(1)} dB remain`)
    expect(Math.abs(dropDb)).toBeLessThan(6)
  })
})
