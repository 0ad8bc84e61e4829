import { describe, expect, it } from 'vitest'
import { EngineFixture } from '@dev/engine/engineFixture'
import { measureWithFfmpeg } from '@dev/engine/ffmpeg'
import { measurePeakDb, scaleSignal } from '@dev/engine/signals'
import { enhanceFile } from '@dev/enhance-audio/enhanceFile'
import { sliceSeconds } from '@dev/sound/acoustics'
import { FEMALE_SPEECH, MALE_SPEECH, readCorpusAudio } from './corpus'

describe.each([
  { name: 'quiet speech', speechPath: FEMALE_SPEECH, peakDb: -30 },
  { name: 'loud speech', speechPath: MALE_SPEECH, peakDb: -0.1 },
])('$name', ({ speechPath, peakDb }) => {
  describe.each(['wav', 'm4a'])('as %s', (format) => {
    it.each([
      { outputProfile: 'social', targetLufs: -14, ceilingDbtp: -1 },
      { outputProfile: 'voiceover', targetLufs: -16, ceilingDbtp: -1 },
      { outputProfile: 'podcast', targetLufs: -16, ceilingDbtp: -1 },
      { outputProfile: 'message', targetLufs: -18, ceilingDbtp: -2 },
    ])('meets $outputProfile', async ({ outputProfile, targetLufs, ceilingDbtp }) => {
      const fixture = new EngineFixture()
      const speech = sliceSeconds(await readCorpusAudio(speechPath), 0, 25)
      const take = scaleSignal(speech, peakDb - measurePeakDb(speech))
      const inputPath = await fixture.encodeFile('take.flac', [take])
      const outputPath = fixture.createPath(`export.${format}`)

      await enhanceFile(inputPath, outputPath, { preset: 'natural', outputProfile })

      const { loudnessLufs, truePeakDbtp } = await measureWithFfmpeg(outputPath)
      expect(Math.abs(loudnessLufs - targetLufs)).toBeLessThanOrEqual(0.3)
      expect(truePeakDbtp).toBeLessThanOrEqual(ceilingDbtp)
    })
  })
})
