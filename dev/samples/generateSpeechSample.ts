// Writes speech.wav and speechTranscript.json. Needs espeak-ng and FFmpeg on PATH:
//   npx tsx dev/samples/generateSpeechSample.ts && npx prettier --write dev/samples
import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'

const SAMPLE_RATE = 22_050
const WAV_HEADER_SIZE_BYTES = 44
const DURATION_MS = 50_000
const WORD_GAP_MS = 25
const COMMA_GAP_MS = 220
/** espeak-ng is told to leave a longer silence than this between words, and only there. */
const MIN_WORD_BOUNDARY_MS = 200

const SCRIPT: [startMs: number, text: string][] = [
  [600, 'Good bread asks for very little from you.'],
  [4000, 'Wake your starter the night before you bake.'],
  [7800, 'Stir flour and water together, then let it rest.'],
  [12_400, 'Um, add the salt with wet hands.'],
  [16_000, 'Stretch the dough toward the window.'],
  [19_200, 'Stretch the dough toward the window, and fold it back.'],
  [25_600, 'When it wobbles like jelly, it is ready to shape.'],
  [30_200, 'Uh, heat the pot until it almost smokes.'],
  [34_400, 'Score the top with one quick line.'],
  [37_600, 'Bake until the crust turns dark and starts to sing.'],
  [42_000, 'Let it rest for an hour before you slice.'],
  [45_800, 'That first warm piece belongs to you.'],
]

function convertToFrames(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE) / 1000)
}

function convertToMs(frameCount: number): number {
  return Math.round((frameCount * 1000) / SAMPLE_RATE)
}

/** Speaks the whole sentence, to keep its intonation, and returns the samples of each word. */
function synthesizeWords(text: string): Int16Array[] {
  // A zero-width pause keeps espeak-ng from merging pairs such as "for an" into one word.
  const input = text.replaceAll(' ', ' [[_]] ')
  const wav = execFileSync('espeak-ng', ['-v', 'en-us', '-s', '175', '-g', '30', '--stdout', input])
  const samples = new Int16Array(Uint8Array.from(wav.subarray(WAV_HEADER_SIZE_BYTES)).buffer)
  const ranges: { startFrame: number; endFrame: number }[] = []
  samples.forEach((sample, frame) => {
    if (sample === 0) return
    const range = ranges.at(-1)
    if (range && convertToMs(frame - range.endFrame) < MIN_WORD_BOUNDARY_MS) range.endFrame = frame
    else ranges.push({ startFrame: frame, endFrame: frame })
  })
  return ranges.map((range) => samples.subarray(range.startFrame, range.endFrame + 1))
}

const output = new Int16Array(convertToFrames(DURATION_MS))
const segments = SCRIPT.map(([startMs, text]) => {
  const clips = synthesizeWords(text)
  const wordTexts = text.split(' ')
  if (clips.length !== wordTexts.length) {
    throw new Error(`text (${text}) gave ${clips.length} clips for ${wordTexts.length} words`)
  }
  let nextStartMs = startMs
  const words = clips.map((clip, index) => {
    const endMs = nextStartMs + convertToMs(clip.length)
    const word = { text: wordTexts[index] ?? '', startMs: nextStartMs, endMs }
    output.set(clip, convertToFrames(word.startMs))
    nextStartMs = endMs + (word.text.endsWith(',') ? COMMA_GAP_MS : WORD_GAP_MS)
    return word
  })
  return { startMs, endMs: words.at(-1)?.endMs, text, confidence: 0.95, words }
})

writeFileSync(join(__dirname, 'speechTranscript.json'), JSON.stringify(segments))
const inputArguments = ['-f', 's16le', '-ar', String(SAMPLE_RATE), '-ac', '1', '-i', '-']
const outputArguments = ['-af', 'volume=-6dB', '-bitexact', '-y', join(__dirname, 'speech.wav')]
execFileSync('ffmpeg', ['-v', 'error', ...inputArguments, ...outputArguments], { input: output })
