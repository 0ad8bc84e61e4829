import { readFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { decodeWithFfmpeg } from '@dev/engine/ffmpeg'
import { describeHostFile } from '@dev/host/ScriptedUser'
import { createTestApp } from '@dev/testing/createTestApp'
import { acquireEnhancedAudio } from '@/features/enhancement/enhancedAudio'
import { leaseOriginal } from '@/features/enhancement/sourceAudio'
import { describeError } from '@/features/errors/userFacingError'
import { runWithLease } from '@/features/files/lease'
import { importFile } from '@/features/import/importFile'
import { readRecording } from '@/features/recordings/recording'
import { convertFramesToMs } from '@/services/pcm'
import { getCorpusPath, readCorpusTable } from './corpus'

/** Decoders treat encoder delay and padding differently. */
const DURATION_TOLERANCE_MS = 100
const SILENCE_LUFS = -70
const rows = readCorpusTable('formats/expected.tsv')

async function importCorpusFile(name) {
  const app = await createTestApp()
  const path = getCorpusPath(`formats/${name}`)
  const recording = await readRecording(app.database, await importFile(app, describeHostFile(path)))
  const render = await runWithLease(acquireEnhancedAudio(app, recording.id), async (audio) => audio)
  return { app, path, recording, render }
}

describe.each(rows.filter((row) => row.duration_ms))('$file', (row) => {
  it('has its duration and sample rate', async () => {
    const { path, recording } = await importCorpusFile(row.file)

    // FFmpeg, the host's decoder, drops the DTX frames of AMR.
    const expectedMs = row.note.includes('DTX')
      ? convertFramesToMs((await decodeWithFfmpeg(path)).length)
      : row.duration_ms
    expect(Math.abs(recording.durationMs - expectedMs)).toBeLessThan(DURATION_TOLERANCE_MS)
    expect(recording.sampleRate).toBe(Number(row.sample_rate))
  })

  it('has its loudness', async () => {
    const { render } = await importCorpusFile(row.file)

    // The table sums the channels, with 1.5 dB more for surrounds. The app averages audible ones.
    const maxDownmixLossLu = 20 * Math.log10(row.channel_count) + (row.channel_count > 2 ? 1.5 : 0)
    const lossLu = row.integrated_lufs - (render.originalLevels.loudnessLufs ?? SILENCE_LUFS)
    expect(lossLu).toBeGreaterThan(-0.5)
    expect(lossLu).toBeLessThan(maxDownmixLossLu + 0.5)
  })

  it('is kept byte for byte', async () => {
    const { app, path, recording } = await importCorpusFile(row.file)

    const original = readFileSync(leaseOriginal(app, recording).value)
    expect(original.equals(readFileSync(path))).toBe(true)
  })
})

it.each(rows.filter((row) => !row.duration_ms))('refuses $file', async (row) => {
  const message = await importCorpusFile(row.file).catch(describeError)

  expect(message).toMatch(/^This file type can.t be opened\./)
})
