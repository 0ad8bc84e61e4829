import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { onTestFinished } from 'vitest'

import { SAMPLE_RATE, type PcmSource } from '@/services/pcm'
import { createHostAudioProcessor } from '@dev/host/createHostAudioProcessor'

import { runFfmpeg } from './ffmpeg'

export const MAX_DURATION_MS = 8 * 60 * 60 * 1000

/** The real engine and a temporary directory, which is deleted when the current test ends. */
export class EngineFixture {
  readonly processor = createHostAudioProcessor()
  readonly directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tonewell-engine-'))
  private fileCount = 0

  constructor() {
    onTestFinished(() => fs.rmSync(this.directory, { recursive: true }))
  }

  /** Returns an unused path that ends in `name`. */
  createPath(name: string): string {
    return path.join(this.directory, `${++this.fileCount}-${name}`)
  }

  listFiles(): string[] {
    return fs.readdirSync(this.directory).sort()
  }

  writeFile(name: string, content: string | NodeJS.ArrayBufferView): string {
    const filePath = this.createPath(name)
    fs.writeFileSync(filePath, content)
    return filePath
  }

  writeSource(samples: Float32Array): PcmSource {
    const filePath = this.writeFile('source.pcm', samples)
    const frameCount = samples.length
    return { path: filePath, dataOffsetBytes: 0, frameCount, sampleFormat: 'float32' }
  }

  /** Returns silence in a sparse file, which takes neither time nor space to create. */
  createSilentSource(seconds: number): PcmSource {
    const source = { ...this.writeSource(new Float32Array()), frameCount: seconds * SAMPLE_RATE }
    fs.truncateSync(source.path, source.frameCount * Float32Array.BYTES_PER_ELEMENT)
    return source
  }

  /** Encodes `channels` with FFmpeg, in the format that `name` and `outputArguments` select. */
  async encodeFile(
    name: string,
    channels: Float32Array[],
    options: { sampleRate?: number; outputArguments?: string[] } = {}
  ): Promise<string> {
    const { sampleRate = SAMPLE_RATE, outputArguments = [] } = options
    const channelCount = channels.length
    const interleaved = new Float32Array(channels[0]!.length * channelCount).map(
      (_, index) => channels[index % channelCount]![Math.floor(index / channelCount)]!
    )
    const inputFormat = ['-f', 'f32le', '-ar', String(sampleRate), '-ac', String(channelCount)]
    const inputPath = this.writeFile('interleaved.pcm', interleaved)
    const outputPath = this.createPath(name)
    await runFfmpeg([...inputFormat, '-i', inputPath, ...outputArguments, outputPath])
    return outputPath
  }

  readSource(source: PcmSource): Promise<Float32Array> {
    const range = { startFrame: 0, endFrame: source.frameCount }
    return this.processor.readSamples({ source, edits: null, range })
  }

  /** Returns the mono 48 kHz samples that the engine decodes from `inputPath`. */
  async decodeFile(inputPath: string, maxDurationMs = MAX_DURATION_MS): Promise<Float32Array> {
    const outputPath = this.createPath('decoded.pcm')
    return this.readSource(
      await this.processor.decodeFile({ inputPath, outputPath, maxDurationMs })
    )
  }

  /** Returns the path of the analysis of `source`. */
  async analyzeSource(source: PcmSource): Promise<string> {
    const outputPath = this.createPath('analysis')
    return (await this.processor.analyzeSource({ source, outputPath })).path
  }
}
