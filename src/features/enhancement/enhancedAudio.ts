import { z } from 'zod'
import { combineLeases, runWithLease, type Lease } from '@/features/files/lease'
import { buildDspChain } from '@/features/presets/buildDspChain'
import type { SoundSettings } from '@/features/presets/soundSettings'
import { readProfileOrDefault } from '@/features/profiles/profile'
import { readRecording } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import { buildEditPlan, buildTimeline, type Timeline } from '@/features/timeline/timeline'
import type { RenderResult } from '@/services/audioProcessor'
import { scaleProgress, type TaskOptions } from '@/services/task'
import { acquireDenoisedPcm, readSpeechSpectrum } from './derivedAudio'
import {
  acquireSourceAudio,
  estimatePcmSizeBytes,
  levelsSchema,
  pcmMetadataSchema,
} from './sourceAudio'

/** A render, with the timeline that it follows. */
export interface EnhancedAudio extends RenderResult {
  timeline: Timeline
}

const renderMetadataSchema = z.object({
  pcm: pcmMetadataSchema,
  enhancedLevels: levelsSchema,
  originalLevels: levelsSchema,
})

interface RenderRequest {
  recordingId: string
  timeline: Timeline
  settings: SoundSettings
  outputPath: string
}

/** Noise removal takes most of the time when it is on. */
function getProgressBoundaries(settings: SoundSettings): {
  sourceEnd: number
  renderStart: number
} {
  return settings.noiseRemoval > 0
    ? { sourceEnd: 0.05, renderStart: 0.9 }
    : { sourceEnd: 0.35, renderStart: 0.35 }
}

function renderRecording(
  core: AppCore,
  request: RenderRequest,
  options: TaskOptions
): Promise<RenderResult> {
  const { recordingId, timeline, settings, outputPath } = request
  const { sourceEnd, renderStart } = getProgressBoundaries(settings)

  const pendingPlan = combineLeases(async (hold) => {
    const source = hold(
      await acquireSourceAudio(core, recordingId, scaleProgress(options, 0, sourceEnd))
    )
    const spectrum =
      settings.tuning > 0
        ? await readSpeechSpectrum(core, source, { signal: options.signal })
        : null
    const chain = buildDspChain(settings, spectrum)
    const denoisedSource =
      chain.denoiseAmount > 0
        ? hold(
            await acquireDenoisedPcm(core, source, scaleProgress(options, sourceEnd, renderStart))
          )
        : null
    return {
      source: source.pcm,
      analysisPath: source.analysis.path,
      denoisedSource,
      edits: buildEditPlan(timeline),
      chain,
    }
  })
  return runWithLease(pendingPlan, (plan) =>
    core.audioProcessor.renderAudio({ plan, outputPath }, scaleProgress(options, renderStart, 1))
  )
}

/**
 * Returns the render of the recording's current edits and profile, and renders first unless the
 * cache holds exactly that. A stale render can therefore never be returned.
 */
export async function acquireEnhancedAudio(
  core: AppCore,
  recordingId: string,
  options?: TaskOptions
): Promise<Lease<EnhancedAudio>> {
  const recording = await readRecording(core.database, recordingId)
  const { settings } = await readProfileOrDefault(core.database, recording.profileId)
  const timeline = buildTimeline(recording.durationMs, recording.edits)

  const { value, release } = await core.audioCache.acquireEntry(
    {
      recordingId,
      kind: 'enhanced',
      // The chain covers a preset that a new release has voiced differently.
      inputs: JSON.stringify([buildEditPlan(timeline), settings, buildDspChain(settings, null)]),
      metadataSchema: renderMetadataSchema,
      // While it runs, a render also holds a scratch file.
      estimatedSizeBytes: 2 * estimatePcmSizeBytes(timeline.durationMs),
      build: (outputPath, buildOptions) =>
        renderRecording(core, { recordingId, timeline, settings, outputPath }, buildOptions),
    },
    options
  )
  const pcm = { ...value.metadata.pcm, path: value.path }
  return { value: { ...value.metadata, pcm, timeline }, release }
}
