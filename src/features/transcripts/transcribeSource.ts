import { z } from 'zod'
import { jsonColumn, queryValidRows } from '@/database/rows'
import { ensureFreeSpace } from '@/features/cache/cacheSpace'
import type { SourceAudio } from '@/features/enhancement/sourceAudio'
import type { AppCore } from '@/features/runtime/appCore'
import { convertToFrameRange } from '@/features/timeline/timeline'
import { scaleProgress, throwIfAborted, type TaskOptions } from '@/services/task'
import { findChunks, type RecognitionChunk } from './recognitionChunks'
import { buildRecognizedSegments } from './recognizedSegments'
import { runInSpeechDirectory } from './runInSpeechDirectory'
import { segmentSchema, type TranscriptSegment } from './transcript'

/** 16 kHz, 16-bit. */
const RECOGNITION_BYTES_PER_MS = 32

const savedChunkSchema = z.object({ segments: jsonColumn(z.array(segmentSchema)) })

/** Returns the segments that an interrupted job saved for `chunk`, if any. */
async function findSavedSegments(
  core: AppCore,
  chunkKey: (string | number)[]
): Promise<TranscriptSegment[] | undefined> {
  const [row] = await queryValidRows(
    core.database,
    savedChunkSchema,
    `SELECT segments FROM transcription_chunks
     WHERE recording_id = ? AND language_tag = ? AND start_ms = ? AND end_ms = ?`,
    chunkKey
  )
  return row?.segments
}

async function transcribeChunk(
  core: AppCore,
  request: { source: SourceAudio; chunk: RecognitionChunk; languageTag: string; path: string },
  options: TaskOptions
): Promise<TranscriptSegment[]> {
  const { source, chunk, languageTag, path } = request
  const chunkKey = [source.recordingId, languageTag, chunk.startMs, chunk.endMs]
  const savedSegments = await findSavedSegments(core, chunkKey)
  if (savedSegments) return savedSegments

  await ensureFreeSpace(core, (chunk.endMs - chunk.startMs) * RECOGNITION_BYTES_PER_MS)
  const range = convertToFrameRange(chunk)
  range.endFrame = Math.min(range.endFrame, source.pcm.frameCount)
  await core.audioProcessor.writeRecognitionWav(
    { source: source.pcm, range, outputPath: path },
    { signal: options.signal }
  )
  const phrases = await core.transcriber.transcribeFile(
    { path, languageTag, offsetMs: chunk.startMs },
    options
  )
  throwIfAborted(options.signal)
  const segments = buildRecognizedSegments(phrases, chunk)
  await core.database.executeBatch([
    {
      sql: `INSERT OR REPLACE INTO transcription_chunks
              (recording_id, language_tag, start_ms, end_ms, segments)
            VALUES (?, ?, ?, ?, ?)`,
      parameters: [...chunkKey, JSON.stringify(segments)],
    },
  ])
  return segments
}

/** Recognises `source` one chunk at a time, and saves each, so that an interrupted job resumes. */
export async function transcribeSource(
  core: AppCore,
  source: SourceAudio,
  languageTag: string,
  options: TaskOptions
): Promise<TranscriptSegment[]> {
  const { audioProcessor, fileSystem, transcriber } = core
  const chunks = await findChunks(audioProcessor, source, transcriber.preferredChunkDurationMs)
  const durationMs = chunks.at(-1)?.endMs ?? 0

  return runInSpeechDirectory(fileSystem, async (directory) => {
    const segments: TranscriptSegment[] = []
    for (const chunk of chunks) {
      throwIfAborted(options.signal)
      const request = { source, chunk, languageTag, path: `${directory}/chunk.wav` }
      const chunkOptions = scaleProgress(
        options,
        chunk.startMs / durationMs,
        chunk.endMs / durationMs
      )
      segments.push(...(await transcribeChunk(core, request, chunkOptions)))
      chunkOptions.onProgress?.(1)
    }
    return segments
  })
}
