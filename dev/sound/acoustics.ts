import { measureRmsDb, scaleSignal } from '@dev/engine/signals'
import { SPECTRUM_BAND_CENTERS_HZ } from '@/services/dspChain'
import { SAMPLE_RATE } from '@/services/pcm'

// Measurements for tests. They share no code with the engine.

const FFT_SIZE = 8192
const ENVELOPE_STEP_FRAME_COUNT = SAMPLE_RATE / 20

/** The third-octave bands from 125 Hz to 10 kHz. */
export const VOICE_BAND_CENTERS_HZ = SPECTRUM_BAND_CENTERS_HZ.slice(4, 24)

export function sliceSeconds(samples: Float32Array, start: number, end: number): Float32Array {
  return samples.subarray(Math.round(start * SAMPLE_RATE), Math.round(end * SAMPLE_RATE))
}

export function measureRangeDb(samples: Float32Array, start: number, end: number): number {
  return measureRmsDb(sliceSeconds(samples, start, end))
}

/** Adds `second`, repeated as needed, to `first`. */
export function addSignals(first: Float32Array, second: Float32Array): Float32Array {
  return first.map((sample, frame) => sample + second[frame % second.length]!)
}

export function mixAtSnr(speech: Float32Array, noise: Float32Array, snrDb: number): Float32Array {
  return addSignals(speech, scaleSignal(noise, measureRmsDb(speech) - measureRmsDb(noise) - snrDb))
}

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length
}

/** Returns the RMS difference of two curves in decibels, with its mean removed. */
export function computeShapeDistanceDb(firstDb: number[], secondDb: number[]): number {
  const differencesDb = firstDb.map((levelDb, index) => levelDb - secondDb[index]!)
  const meanDb = computeMean(differencesDb)
  return Math.sqrt(computeMean(differencesDb.map((value) => (value - meanDb) ** 2)))
}

/** Returns the RMS level of each 50 ms. */
export function measureEnvelopeDb(samples: Float32Array): number[] {
  const stepCount = Math.floor(samples.length / ENVELOPE_STEP_FRAME_COUNT)
  return Array.from({ length: stepCount }, (_, step) =>
    measureRangeDb(samples, step / 20, (step + 1) / 20)
  )
}

/** A radix-2 FFT in place. Its output is in bit-reversed order. */
function transformInPlace(real: Float64Array, imaginary: Float64Array): void {
  for (let halfSize = FFT_SIZE / 2; halfSize >= 1; halfSize /= 2) {
    for (let offset = 0; offset < halfSize; offset++) {
      const cosine = Math.cos((Math.PI * offset) / halfSize)
      const sine = -Math.sin((Math.PI * offset) / halfSize)
      for (let first = offset; first < FFT_SIZE; first += 2 * halfSize) {
        const second = first + halfSize
        const realDifference = real[first]! - real[second]!
        const imaginaryDifference = imaginary[first]! - imaginary[second]!
        real[first]! += real[second]!
        imaginary[first]! += imaginary[second]!
        real[second] = realDifference * cosine - imaginaryDifference * sine
        imaginary[second] = realDifference * sine + imaginaryDifference * cosine
      }
    }
  }
}

const BIT_REVERSED_INDICES = Array.from({ length: FFT_SIZE / 2 }, (_, bin) =>
  parseInt([...bin.toString(2).padStart(Math.log2(FFT_SIZE), '0')].reverse().join(''), 2)
)
/** A squared Hann window, whose leakage is low enough to reveal aliases. */
const WINDOW = new Float64Array(FFT_SIZE).map(
  (_, index) => Math.sin((Math.PI * index) / FFT_SIZE) ** 4
)

export class PowerSpectrum {
  private readonly powers = new Float64Array(FFT_SIZE / 2)

  /** `samples` must last at least 171 ms. */
  constructor(samples: Float32Array) {
    const hopSize = FFT_SIZE / 4
    const windowCount = Math.floor((samples.length - FFT_SIZE) / hopSize) + 1
    const windowEnergy = WINDOW.reduce((sum, weight) => sum + weight * weight, 0)
    const scale = 2 / (FFT_SIZE * windowEnergy * windowCount)
    for (let start = 0; start + FFT_SIZE <= samples.length; start += hopSize) {
      const real = WINDOW.map((weight, index) => weight * samples[start + index]!)
      const imaginary = new Float64Array(FFT_SIZE)
      transformInPlace(real, imaginary)
      BIT_REVERSED_INDICES.forEach((index, bin) => {
        this.powers[bin]! += scale * (real[index]! ** 2 + imaginary[index]! ** 2)
      })
    }
  }

  getRangeLevelDb(lowHz: number, highHz: number): number {
    const findBin = (frequencyHz: number): number =>
      Math.ceil((frequencyHz * FFT_SIZE) / SAMPLE_RATE)
    const powers = this.powers.subarray(findBin(lowHz), findBin(highHz))
    return 10 * Math.log10(powers.reduce((sum, power) => sum + power, 0))
  }

  getToneLevelDb(frequencyHz: number): number {
    return this.getRangeLevelDb(frequencyHz - 25, frequencyHz + 25)
  }

  getBandLevelDb(centerHz: number): number {
    return this.getRangeLevelDb(centerHz / 2 ** (1 / 6), centerHz * 2 ** (1 / 6))
  }
}

export function measureVoiceBandsDb(samples: Float32Array): number[] {
  const spectrum = new PowerSpectrum(samples)
  return VOICE_BAND_CENTERS_HZ.map((centerHz) => spectrum.getBandLevelDb(centerHz))
}

export function measureSpectralDistanceDb(first: Float32Array, second: Float32Array): number {
  return computeShapeDistanceDb(measureVoiceBandsDb(first), measureVoiceBandsDb(second))
}

/** Returns the delay of `delayed` in frames, within ±`maxLag`, at which it best matches `reference`. */
export function findLag(reference: Float32Array, delayed: Float32Array, maxLag: number): number {
  const correlations = Array.from({ length: 2 * maxLag + 1 }, (_, index) => {
    let sum = 0
    for (let frame = maxLag; frame < reference.length - maxLag; frame++) {
      sum += reference[frame]! * delayed[frame + index - maxLag]!
    }
    return sum
  })
  return correlations.indexOf(Math.max(...correlations)) - maxLag
}
