/** The coefficients of a second-order section at 48 kHz, normalized so that `a0` is 1. */
export interface BiquadCoefficients {
  b0: number
  b1: number
  b2: number
  a1: number
  a2: number
}

export interface ExpanderParameters {
  /** The attenuation of pauses. */
  rangeDb: number
  /** The largest attenuation of the decay that follows a syllable, which makes a room sound drier. */
  decayRangeDb: number
}

export interface LevelerParameters {
  /** The share of a passage's deviation from the take's level that is corrected, from 0 to 1. */
  amount: number
}

export interface DeEsserParameters {
  /** The largest attenuation of the sibilant band. */
  rangeDb: number
}

export interface CompressorParameters {
  /** Relative to the take's loudness, so that it does not depend on the input level. */
  thresholdDb: number
  /** 1 bypasses the stage. */
  ratio: number
  attackMs: number
  releaseMs: number
}

export interface SaturationParameters {
  /** From 0 (bypass) to 1. */
  drive: number
  /** From 0 (odd harmonics only, like tape) to 1 (mostly even harmonics, like a tube). */
  asymmetry: number
}

export interface RoomParameters {
  /** The amplitude of the reverberation relative to the dry signal. 0 bypasses the stage. */
  wetGain: number
  /** The time in which the reverberation decays by 60 dB. */
  decayMs: number
  preDelayMs: number
  /** The frequency above which the reverberation decays faster. */
  dampingHz: number
}

/** The parameters of every stage of a render, as plain data, in processing order. */
export interface DspChain {
  /** The share of denoised signal in the mix, from 0 to 1. Above 0, a render needs denoised PCM. */
  denoiseAmount: number
  highPassFilters: BiquadCoefficients[]
  tuningFilters: BiquadCoefficients[]
  expander: ExpanderParameters
  leveler: LevelerParameters
  toneFilters: BiquadCoefficients[]
  deEsser: DeEsserParameters
  compressor: CompressorParameters
  saturation: SaturationParameters
  room: RoomParameters
}

/** The centers of the third-octave bands of a `SpeechSpectrum`, from 50 Hz to 16 kHz. */
export const SPECTRUM_BAND_CENTERS_HZ = Array.from(
  { length: 26 },
  (_, bandIndex) => 1000 * 2 ** ((bandIndex - 13) / 3)
)
