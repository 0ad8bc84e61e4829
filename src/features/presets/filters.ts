import type { BiquadCoefficients } from '@/services/dspChain'
import { SAMPLE_RATE } from '@/services/pcm'

export const FILTER_TYPES = ['highPass', 'lowPass', 'lowShelf', 'highShelf', 'peak'] as const
export const BUTTERWORTH_Q = Math.SQRT1_2

export interface Filter {
  type: (typeof FILTER_TYPES)[number]
  frequencyHz: number
  /** Ignored by `highPass` and `lowPass`. */
  gainDb: number
  q: number
}

type Polynomial = [number, number, number]

/** Returns the numerator and denominator of the analog prototype, as coefficients of 1, s and s². */
function createPrototype({ type, gainDb, q }: Filter): [Polynomial, Polynomial] {
  const amplitude = 10 ** (gainDb / 40)
  const shelfDamping = Math.sqrt(amplitude) / q
  const resonance: Polynomial = [1, 1 / q, 1]
  switch (type) {
    case 'highPass':
      return [[0, 0, 1], resonance]
    case 'lowPass':
      return [[1, 0, 0], resonance]
    case 'peak':
      return [
        [1, amplitude / q, 1],
        [1, 1 / (amplitude * q), 1],
      ]
    case 'lowShelf':
      return [
        [amplitude * amplitude, amplitude * shelfDamping, amplitude],
        [1, shelfDamping, amplitude],
      ]
    case 'highShelf':
      return [
        [amplitude, amplitude * shelfDamping, amplitude * amplitude],
        [amplitude, shelfDamping, 1],
      ]
  }
}

function applyBilinearTransform([constant, linear, square]: Polynomial, warp: number): Polynomial {
  const scaledConstant = constant * warp * warp
  return [
    scaledConstant + linear * warp + square,
    2 * (scaledConstant - square),
    scaledConstant - linear * warp + square,
  ]
}

export function designBiquad(filter: Filter): BiquadCoefficients {
  const warp = Math.tan((Math.PI * filter.frequencyHz) / SAMPLE_RATE)
  const [numerator, denominator] = createPrototype(filter)
  const [b0, b1, b2] = applyBilinearTransform(numerator, warp)
  const [a0, a1, a2] = applyBilinearTransform(denominator, warp)
  return { b0: b0 / a0, b1: b1 / a0, b2: b2 / a0, a1: a1 / a0, a2: a2 / a0 }
}

/** Returns |c0 + c1·z⁻¹ + c2·z⁻²|² on the unit circle, where `phi` is sin²(ω/2). */
function computePower(c0: number, c1: number, c2: number, phi: number): number {
  return (c0 + c1 + c2) ** 2 - 4 * (c0 * c1 + 4 * c0 * c2 + c1 * c2) * phi + 16 * c0 * c2 * phi ** 2
}

/** Returns the gain of `biquads` in series. */
export function computeResponseDb(biquads: BiquadCoefficients[], frequencyHz: number): number {
  const phi = Math.sin((Math.PI * frequencyHz) / SAMPLE_RATE) ** 2
  let power = 1
  for (const { b0, b1, b2, a1, a2 } of biquads) {
    power *= computePower(b0, b1, b2, phi) / computePower(1, a1, a2, phi)
  }
  return 10 * Math.log10(power)
}
