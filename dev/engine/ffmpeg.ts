import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { SAMPLE_RATE } from '@/services/pcm'

// FFmpeg as an independent encoder, decoder and meter for tests and benchmarks.

const executeFile = promisify(execFile)

export async function runFfmpeg(
  ffmpegArguments: string[]
): Promise<{ stdout: Buffer; stderr: Buffer }> {
  return executeFile('ffmpeg', ['-nostdin', '-hide_banner', '-nostats', '-y', ...ffmpegArguments], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  })
}

/** Returns the first channel, at 48 kHz. */
export async function decodeWithFfmpeg(path: string): Promise<Float32Array> {
  const outputArguments = ['-af', 'pan=mono|c0=c0', '-ar', String(SAMPLE_RATE), '-f', 'f32le', '-']
  const { stdout } = await runFfmpeg(['-i', `file:${path}`, ...outputArguments])
  return new Float32Array(new Uint8Array(stdout).buffer)
}

/** Both figures have one decimal. Silence gives −70 LUFS and a true peak of −Infinity. */
export async function measureWithFfmpeg(
  path: string
): Promise<{ loudnessLufs: number; truePeakDbtp: number }> {
  const meter = 'ebur128=peak=true:framelog=verbose'
  const { stderr } = await runFfmpeg(['-i', `file:${path}`, '-af', meter, '-f', 'null', '-'])
  const report = stderr.toString()
  const summary = report.slice(report.lastIndexOf('Summary:'))
  const readFigure = (pattern: RegExp): number =>
    Number(pattern.exec(summary)?.[1]?.replace('inf', 'Infinity'))
  return { loudnessLufs: readFigure(/I: +(\S+) LUFS/), truePeakDbtp: readFigure(/Peak: +(\S+)/) }
}

export interface ProbeResult {
  codec: string
  sampleRate: number
  channelCount: number
  durationMs: number
  tags: Record<string, string>
}

export async function probeWithFfmpeg(path: string): Promise<ProbeResult> {
  const options = ['-of', 'json', '-show_format', '-show_streams', '-select_streams', 'a:0']
  const { stdout } = await executeFile('ffprobe', [...options, `file:${path}`])
  const { format, streams } = JSON.parse(stdout)
  return {
    codec: streams[0].codec_name,
    sampleRate: Number(streams[0].sample_rate),
    channelCount: streams[0].channels,
    durationMs: Number(format.duration) * 1000,
    tags: format.tags ?? {},
  }
}
