import { describe, expect, it } from 'vitest'
import { createHostAudioProcessor } from '@dev/host/createHostAudioProcessor'
import { measureSpectralDistanceDb, sliceSeconds } from '@dev/sound/acoustics'
import { filterWithFfmpeg, renderWithSettings } from '@dev/sound/rendering'
import { FEMALE_SPEECH, MALE_SPEECH, readCorpusAudio } from './corpus'

const MICROPHONE_PAIRS = [
  {
    name: 'a thin and a dull microphone',
    first: 'highpass=f=250:p=1,equalizer=f=3000:t=q:w=1:g=6,treble=g=4:f=6000',
    second: 'bass=g=6:f=250,treble=g=-6:f=3000',
  },
  {
    name: 'a nasal and a muffled microphone',
    first: 'bass=g=-8:f=300,equalizer=f=1000:t=q:w=2:g=6,treble=g=5:f=5000',
    second: 'bass=g=5:f=200,equalizer=f=3500:t=q:w=1.5:g=-7,lowpass=f=8000',
  },
]

describe.each([MALE_SPEECH, FEMALE_SPEECH, 'speech/de_librivox_long.flac'])('%s', (speechPath) => {
  /** The take is the first 31 s of the reading, and the reference is the rest. */
  async function readPassages() {
    const speech = await readCorpusAudio(speechPath)
    const reference = sliceSeconds(speech, 31, 120).slice()
    const spectrum = await createHostAudioProcessor().measureSampleSpectrum(reference)
    const settings = { tuning: 100, referenceSpectrum: spectrum.speechLevelsDb }
    return { take: sliceSeconds(speech, 0, 31), settings }
  }

  it.for(MICROPHONE_PAIRS)('matches within 1.5 dB on $name', async (pair, { annotate }) => {
    const { take, settings } = await readPassages()
    const firstTake = await filterWithFfmpeg(take, pair.first)
    const secondTake = await filterWithFfmpeg(take, pair.second)

    const first = await renderWithSettings(firstTake, settings)
    const second = await renderWithSettings(secondTake, settings)

    const beforeDb = measureSpectralDistanceDb(firstTake, secondTake)
    const afterDb = measureSpectralDistanceDb(first.samples, second.samples)
    await annotate(`${beforeDb.toFixed(1)} dB before, ${afterDb.toFixed(1)} dB after`)
    expect(afterDb).toBeLessThanOrEqual(1.5)
  })

  it.for([0, 10, 20])(
    'changes the 10 s from %i s by at most 1.5 dB',
    async (startSeconds, { annotate }) => {
      const { take, settings } = await readPassages()
      const shortTake = sliceSeconds(take, startSeconds, startSeconds + 10).slice()

      const tuned = await renderWithSettings(shortTake, settings)

      const untuned = await renderWithSettings(shortTake)
      const changeDb = measureSpectralDistanceDb(tuned.samples, untuned.samples)
      await annotate(`${changeDb.toFixed(1)} dB`)
      expect(changeDb).toBeLessThanOrEqual(1.5)
    }
  )
})
