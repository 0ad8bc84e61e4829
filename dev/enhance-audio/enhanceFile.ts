import { accessSync, constants, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, extname, join, resolve } from 'node:path'
import { buildAddon } from '@dev/engine/engineBuild'
import { describeHostFile } from '@dev/host/ScriptedUser'
import { startHeadlessApp, type HeadlessApp } from '@dev/host/startHeadlessApp'
import { grantPro } from '@dev/testing/grantPro'
import { applySmartTrim } from '@/features/edits/smartTrim'
import { describeError } from '@/features/errors/userFacingError'
import {
  OUTPUT_PROFILES,
  type OutputProfile,
  type OutputProfileId,
} from '@/features/export/outputProfiles'
import { writeEnhancedFile } from '@/features/export/writeEnhancedFile'
import { importFile } from '@/features/import/importFile'
import { createDefaultSettings, type SoundSettings } from '@/features/presets/soundSettings'
import { NATURAL_PROFILE_ID } from '@/features/profiles/profile'
import { measureReferenceSpectrum } from '@/features/profiles/referenceSpectrum'
import { saveProfile } from '@/features/profiles/updateProfile'
import type { TaskOptions } from '@/services/task'

export interface EnhanceOptions {
  preset: string
  intensity?: number
  noiseRemoval?: number
  tuning?: number
  referenceAudio?: string
  smartTrim?: boolean
  outputProfile?: OutputProfileId
}

/** Writes the render as it is: mono 48 kHz, at its own level. */
const RENDER_OUTPUT_PROFILE: OutputProfile = { ...OUTPUT_PROFILES.podcast, targetLufs: null }

/** Fails before the render, which can take minutes. */
function checkOutputDirectory(outputPath: string): void {
  try {
    accessSync(`${dirname(outputPath)}/`, constants.W_OK)
  } catch (error) {
    throw new Error(`output (${outputPath}) cannot be written: ${(error as Error).message}`, {
      cause: error,
    })
  }
}

/** Names `path` in a refusal, because the engine sees only the app's copy of the file. */
async function importPath(app: HeadlessApp, path: string, task: TaskOptions): Promise<string> {
  return importFile(app, describeHostFile(resolve(path)), task).catch((error: unknown) => {
    throw new Error(`${path}: ${describeError(error)}`, { cause: error })
  })
}

async function buildSettings(
  app: HeadlessApp,
  options: EnhanceOptions,
  task: TaskOptions
): Promise<SoundSettings> {
  const defaults = createDefaultSettings(options.preset)
  const referenceId =
    options.referenceAudio && (await importPath(app, options.referenceAudio, task))
  return {
    ...defaults,
    intensity: options.intensity ?? defaults.intensity,
    noiseRemoval: options.noiseRemoval ?? 0,
    tuning: options.tuning ?? (referenceId ? 100 : 0),
    referenceSpectrum: referenceId ? await measureReferenceSpectrum(app, referenceId, task) : null,
  }
}

async function trimSilence(
  app: HeadlessApp,
  recordingId: string,
  task: TaskOptions
): Promise<void> {
  const { edits, isRoomTooLoud } = await applySmartTrim(app, recordingId, task)
  if (isRoomTooLoud && edits.length === 0)
    console.warn('warning: the room is too loud for --smart-trim')
}

/** Runs a fresh app in a temporary directory. Nothing remains but the output, and that only on success. */
export async function enhanceFile(
  inputPath: string,
  outputPath: string,
  options: EnhanceOptions,
  signal?: AbortSignal
): Promise<void> {
  const format = extname(outputPath).slice(1).toLowerCase()
  if (format !== 'wav' && format !== 'm4a')
    throw new Error(`output (${outputPath}) must end in .wav or .m4a`)
  if (resolve(inputPath) === resolve(outputPath))
    throw new Error(`output (${outputPath}) is the input`)
  checkOutputDirectory(outputPath)
  await buildAddon()

  const rootDirectory = mkdtempSync(join(tmpdir(), 'tonewell-enhance-'))
  let app: HeadlessApp | undefined
  try {
    app = await startHeadlessApp({ rootDirectory })
    // The export renders by itself, and no transcript is needed.
    app.jobQueue.pauseJobs()
    await grantPro(app)
    const settings = await buildSettings(app, options, { signal })
    await saveProfile(app, NATURAL_PROFILE_ID, { name: options.preset, settings })
    const recordingId = await importPath(app, inputPath, { signal })
    if (options.smartTrim) await trimSilence(app, recordingId, { signal })
    const outputProfile = options.outputProfile
      ? OUTPUT_PROFILES[options.outputProfile]
      : RENDER_OUTPUT_PROFILE
    await writeEnhancedFile(
      app,
      { recordingId, format, outputProfile, outputPath: resolve(outputPath) },
      { signal }
    )
  } finally {
    await app?.stop()
    rmSync(rootDirectory, { recursive: true, force: true })
  }
}
