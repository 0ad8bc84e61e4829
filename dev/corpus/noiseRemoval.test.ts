import { expect, it } from 'vitest'
import {
  computeMean,
  findLag,
  measureEnvelopeDb,
  mixAtSnr,
  sliceSeconds,
} from '@dev/sound/acoustics'
import { filterWithFfmpeg, renderWithSettings } from '@dev/sound/rendering'
import {
  corpusOptions,
  FEMALE_SPEECH,
  listCorpusFiles,
  MALE_SPEECH,
  readCorpusAudio,
} from './corpus'
import { isPesqInstalled, scorePesq } from './pesq'

const MISSING_PESQ_NOTE = `${corpusOptions.python} cannot import pesq and numpy; pass --python`

async function removeNoise(samples) {
  return (await renderWithSettings(samples, { intensity: 0, noiseRemoval: 100 })).samples
}

it('reaches a mean PESQ of 1.93 on the noisy pairs', async ({ skip, annotate }) => {
  skip(!isPesqInstalled(), MISSING_PESQ_NOTE)
  const scores = []
  for (const noisyPath of listCorpusFiles('noisy', '_noisy.flac')) {
    const clean = await readCorpusAudio(noisyPath.replace('_noisy.', '_clean.'))
    scores.push(await scorePesq(clean, await removeNoise(await readCorpusAudio(noisyPath))))
  }

  await annotate(`Mean PESQ: ${computeMean(scores).toFixed(2)}`)
  expect(computeMean(scores)).toBeGreaterThanOrEqual(1.93)
})

it('scores higher than arnndn on speech mixed with each noise', async ({ skip, annotate }) => {
  skip(!isPesqInstalled(), MISSING_PESQ_NOTE)
  skip(!corpusOptions.arnndnModel, 'pass --arnndn-model')
  const scores = { unprocessed: [], arnndn: [], tonewell: [] }
  for (const speechPath of [MALE_SPEECH, FEMALE_SPEECH]) {
    const clean = sliceSeconds(await readCorpusAudio(speechPath), 0, 12)
    for (const noisePath of listCorpusFiles('noise')) {
      const noisy = mixAtSnr(clean, await readCorpusAudio(noisePath), 10)
      const baseline = await filterWithFfmpeg(noisy, `arnndn=m=${corpusOptions.arnndnModel}`)
      scores.unprocessed.push(await scorePesq(clean, noisy))
      scores.arnndn.push(await scorePesq(clean, baseline))
      scores.tonewell.push(await scorePesq(clean, await removeNoise(noisy)))
    }
  }

  for (const [name, values] of Object.entries(scores)) {
    await annotate(`Mean PESQ, ${name}: ${computeMean(values).toFixed(2)}`)
  }
  expect(computeMean(scores.tonewell)).toBeGreaterThan(computeMean(scores.arnndn))
})

it.for([MALE_SPEECH, FEMALE_SPEECH])('does not shift %s in time', async (speechPath) => {
  const clean = sliceSeconds(await readCorpusAudio(speechPath), 0, 5)

  const denoised = await removeNoise(mixAtSnr(clean, await readCorpusAudio('noise/rain.flac'), 10))

  // The network's DC filter shifts the phase of the bass, which is not a delay.
  const removeBass = (samples) => filterWithFfmpeg(samples, 'highpass=1000,highpass=1000')
  expect(findLag(await removeBass(clean), await removeBass(denoised), 1000)).toBe(0)
})

it.for([MALE_SPEECH, FEMALE_SPEECH])(
  'keeps the quiet fricatives of %s over a fan',
  async (speechPath, { annotate }) => {
    const clean = sliceSeconds(await readCorpusAudio(speechPath), 0, 30)
    const fan = await readCorpusAudio('noise/ventilation_aircraft_cabin.flac')

    const result = await renderWithSettings(mixAtSnr(clean, fan, 10), { noiseRemoval: 100 })

    const measureTrebleDb = async (samples) =>
      measureEnvelopeDb(await filterWithFfmpeg(samples, 'highpass=3500,highpass=3500'))
    const cleanTrebleDb = await measureTrebleDb(clean)
    const outputTrebleDb = await measureTrebleDb(result.samples)
    const speechDb = result.originalLevels.loudnessLufs
    const gainDb = result.enhancedLevels.loudnessLufs - speechDb
    // A quiet fricative is mostly treble, and lies 12 to 27 dB below the take's loudness.
    const changesDb = measureEnvelopeDb(clean).flatMap((levelDb, step) => {
      const trebleDb = cleanTrebleDb[step]
      const isQuietFricative =
        trebleDb > levelDb - 5 && trebleDb < speechDb - 12 && trebleDb > speechDb - 27
      return isQuietFricative ? [outputTrebleDb[step] - gainDb - trebleDb] : []
    })
    await annotate(`${changesDb.length} steps change by ${computeMean(changesDb).toFixed(1)} dB`)
    expect(changesDb.length).toBeGreaterThan(10)
    expect(computeMean(changesDb)).toBeGreaterThan(-3)
  }
)
