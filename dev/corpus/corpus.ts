import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { inject } from 'vitest'
import { decodeWithFfmpeg } from '@dev/engine/ffmpeg'

export interface CorpusOptions {
  directory: string
  python: string
  arnndnModel?: string
}

declare module 'vitest' {
  interface ProvidedContext {
    corpus: CorpusOptions
  }
}

export const corpusOptions = inject('corpus')

export const MALE_SPEECH = 'speech/en_male_p226_long.flac'
export const FEMALE_SPEECH = 'speech/en_female_p361_long.flac'

export function getCorpusPath(relativePath: string): string {
  return join(corpusOptions.directory, relativePath)
}

/** Returns the paths, relative to the corpus, of the files in `directory` that end in `suffix`. */
export function listCorpusFiles(directory: string, suffix = '.flac'): string[] {
  return readdirSync(getCorpusPath(directory))
    .filter((name) => name.endsWith(suffix))
    .sort()
    .map((name) => `${directory}/${name}`)
}

/** Returns mono 48 kHz samples, as FFmpeg decodes them. */
export function readCorpusAudio(relativePath: string): Promise<Float32Array> {
  return decodeWithFfmpeg(getCorpusPath(relativePath))
}

/** Returns the rows of a tab-separated file, by the names in its first line. */
export function readCorpusTable(relativePath: string): Record<string, string>[] {
  const [names = [], ...rows] = readFileSync(getCorpusPath(relativePath), 'utf8')
    .split('\n')
    .filter(Boolean)
    .map((line) => line.split('\t'))
  return rows.map((row) => Object.fromEntries(names.map((name, index) => [name, row[index] ?? ''])))
}
