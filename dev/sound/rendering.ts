import { join } from 'node:path'
import { PROJECT_DIRECTORY } from '@dev/engine/engineBuild'
import { EngineFixture } from '@dev/engine/engineFixture'
import { decodeWithFfmpeg } from '@dev/engine/ffmpeg'
import { createHostAudioProcessor } from '@dev/host/createHostAudioProcessor'
import { createSampleRenderer } from '@/features/audition/sampleRenderer'
import { buildDspChain } from '@/features/presets/buildDspChain'
import { NATURAL_PRESET_ID } from '@/features/presets/presets'
import { createDefaultSettings, type SoundSettings } from '@/features/presets/soundSettings'
import type { SampleRenderResult } from '@/services/audioProcessor'
import type { DspChain } from '@/services/dspChain'

/** Returns the default settings of Natural, with `overrides`. */
export function createSettings(overrides: Partial<SoundSettings> = {}): SoundSettings {
  return { ...createDefaultSettings(NATURAL_PRESET_ID), ...overrides }
}

/** Renders `samples` as the app does, with noise removal and tuning where the settings ask. */
export function renderWithSettings(
  samples: Float32Array,
  overrides: Partial<SoundSettings> = {}
): Promise<SampleRenderResult> {
  const { signal } = new AbortController()
  const renderer = createSampleRenderer(createHostAudioProcessor(), samples, signal)
  return renderer.renderSample(createSettings(overrides))
}

/** Renders `samples` through `stages` alone. */
export async function renderStages(
  samples: Float32Array,
  stages: Partial<DspChain>
): Promise<Float32Array> {
  const chain = { ...buildDspChain(createSettings({ intensity: 0 }), null), ...stages }
  const request = { samples, denoisedSamples: null, chain }
  return (await createHostAudioProcessor().renderSamples(request)).samples
}

/** Returns 50 s of synthesized speech, with digital silence in its pauses. */
export function readSpeechSample(): Promise<Float32Array> {
  return decodeWithFfmpeg(join(PROJECT_DIRECTORY, 'dev/samples/speech.wav'))
}

/** Returns `samples` through an FFmpeg filter graph. Call it inside a test. */
export async function filterWithFfmpeg(
  samples: Float32Array,
  filterGraph: string
): Promise<Float32Array> {
  const outputArguments = ['-af', filterGraph, '-c:a', 'pcm_f32le']
  return decodeWithFfmpeg(
    await new EngineFixture().encodeFile('filtered.wav', [samples], { outputArguments })
  )
}
