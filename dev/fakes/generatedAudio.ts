import { convertMsToFrames, SAMPLE_RATE } from '@/services/pcm'

const SYLLABLE_FRAME_COUNT = convertMsToFrames(240)
const WAV_HEADER_SIZE_BYTES = 44

/** Returns a speech-like signal: a buzz at 120 Hz, in syllables of varying level. */
export function generateSyllables(durationMs: number): Float32Array {
  const period = Float32Array.from({ length: SAMPLE_RATE / 120 }, (_, frame) => {
    let sample = 0
    for (let harmonic = 1; harmonic <= 40; harmonic++) {
      sample +=
        Math.sin((2 * Math.PI * 120 * harmonic * frame) / SAMPLE_RATE + harmonic ** 2) / harmonic
    }
    return sample
  })
  const samples = new Float32Array(convertMsToFrames(durationMs))
  for (let frame = 0; frame < samples.length; frame++) {
    const syllable = frame / SYLLABLE_FRAME_COUNT
    const level = 0.09 + 0.05 * Math.sin(Math.floor(syllable) ** 2)
    samples[frame] =
      level * Math.abs(Math.sin(Math.PI * syllable)) * (period[frame % period.length] ?? 0)
  }
  return samples
}

/** Returns the little-endian 24-bit bytes of `samples`. */
export function encodePcm24(samples: Float32Array): Uint8Array {
  const bytes = new Uint8Array(samples.length * 3)
  samples.forEach((sample, index) => {
    const value = Math.round(Math.min(Math.max(sample, -1), 1) * 0x7fffff)
    bytes[index * 3] = value
    bytes[index * 3 + 1] = value >> 8
    bytes[index * 3 + 2] = value >> 16
  })
  return bytes
}

/** Returns the header of a mono 48 kHz 24-bit WAV. A killed recorder leaves `frameCount` at 0. */
export function encodeWavHeader(frameCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_SIZE_BYTES)
  const view = new DataView(header.buffer)
  const encoder = new TextEncoder()
  header.set(encoder.encode('RIFF'), 0)
  view.setUint32(4, WAV_HEADER_SIZE_BYTES - 8 + frameCount * 3, true)
  header.set(encoder.encode('WAVEfmt '), 8)
  view.setUint32(16, 16, true) // Size of the format chunk
  view.setUint16(20, 1, true) // Integer PCM
  view.setUint16(22, 1, true) // Channel count
  view.setUint32(24, SAMPLE_RATE, true)
  view.setUint32(28, SAMPLE_RATE * 3, true) // Bytes per second
  view.setUint16(32, 3, true) // Bytes per frame
  view.setUint16(34, 24, true) // Bits per sample
  header.set(encoder.encode('data'), 36)
  view.setUint32(40, frameCount * 3, true)
  return header
}

/** Returns a complete mono 48 kHz 24-bit WAV file. */
export function encodeWav(samples: Float32Array): Uint8Array {
  const bytes = new Uint8Array(WAV_HEADER_SIZE_BYTES + samples.length * 3)
  bytes.set(encodeWavHeader(samples.length))
  bytes.set(encodePcm24(samples), WAV_HEADER_SIZE_BYTES)
  return bytes
}
