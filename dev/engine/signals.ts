import { SAMPLE_RATE } from '@/services/pcm'

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20)
}

export function generateSilence(seconds: number): Float32Array {
  return new Float32Array(Math.round(seconds * SAMPLE_RATE))
}

/** `levelDb` is the peak level. */
export function generateSine(options: {
  seconds: number
  frequencyHz?: number
  levelDb?: number
  phaseDegrees?: number
  sampleRate?: number
}): Float32Array {
  const { seconds, frequencyHz = 1000, levelDb = -20, phaseDegrees = 0 } = options
  const { sampleRate = SAMPLE_RATE } = options
  const amplitude = convertDbToGain(levelDb)
  return new Float32Array(Math.round(seconds * sampleRate)).map(
    (_, frame) =>
      amplitude * Math.sin(2 * Math.PI * ((frequencyHz * frame) / sampleRate + phaseDegrees / 360))
  )
}

/** Returns repeatable white noise. `levelDb` is the RMS level. */
export function generateNoise(options: {
  seconds: number
  levelDb?: number
  seed?: number
}): Float32Array {
  const { seconds, levelDb = -40, seed = 1 } = options
  const amplitude = Math.sqrt(3) * convertDbToGain(levelDb)
  let state = seed
  return generateSilence(seconds).map(() => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0
    return (amplitude * state) / 2 ** 31
  })
}

/**
 * Returns syllables of a resonant pulse train with varying pitch and level, and short pauses. Its
 * peaks stand about 20 dB above its loudness, as those of unprocessed speech do.
 */
export function generateSyllables(options: { seconds: number; peakDb?: number }): Float32Array {
  let glottalPhase = 0
  let previous = 0
  let beforePrevious = 0
  const samples = generateSilence(options.seconds).map((_, frame) => {
    const time = frame / SAMPLE_RATE
    const syllableIndex = Math.floor(time * 4)
    glottalPhase += (115 + 25 * Math.sin(1.3 * time)) / SAMPLE_RATE
    const pulse = Math.floor(glottalPhase)
    glottalPhase -= pulse

    const formantHz = 500 + 130 * ((syllableIndex * 7) % 5)
    const feedback = 2 * 0.99 * Math.cos((2 * Math.PI * formantHz) / SAMPLE_RATE)
    const output = pulse + feedback * previous - 0.99 ** 2 * beforePrevious
    beforePrevious = previous
    previous = output

    const syllableGain = syllableIndex % 8 === 7 ? 0 : convertDbToGain(-((syllableIndex * 5) % 13))
    return output * syllableGain * Math.sin(4 * Math.PI * time) ** 2
  })
  return scaleSignal(samples, (options.peakDb ?? -6) - measurePeakDb(samples))
}

export function scaleSignal(samples: Float32Array, gainDb: number): Float32Array {
  const gain = convertDbToGain(gainDb)
  return samples.map((sample) => sample * gain)
}

export function concatenateSignals(...signals: Float32Array[]): Float32Array {
  const result = new Float32Array(signals.reduce((sum, signal) => sum + signal.length, 0))
  let offset = 0
  for (const signal of signals) {
    result.set(signal, offset)
    offset += signal.length
  }
  return result
}

/** The result has the length of `first`. */
export function subtractSignals(first: Float32Array, second: Float32Array): Float32Array {
  return first.map((sample, frame) => sample - (second[frame] ?? 0))
}

export function measurePeakDb(samples: Float32Array): number {
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0))
}

export function measureRmsDb(samples: Float32Array): number {
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length)
}
