import { spawnSync } from 'node:child_process'
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { describe, expect, it } from 'vitest'
import { encodeWav, generateSyllables } from '@dev/fakes/generatedAudio'
import { createHostAudioProcessor } from '@dev/host/createHostAudioProcessor'
import { createTestDirectory } from '@dev/testing/createTestApp'

/** Runs the command from a directory that holds `take.wav` and `notes.txt`. */
function runCommand(...commandArguments: string[]) {
  const directory = createTestDirectory()
  const temporaryDirectory = join(directory, 'temporary')
  mkdirSync(temporaryDirectory)
  writeFileSync(join(directory, 'take.wav'), encodeWav(generateSyllables(3000)))
  writeFileSync(join(directory, 'notes.txt'), 'Notes')
  const result = spawnSync(
    'npm',
    ['--silent', '--prefix', resolve('.'), 'run', 'enhance-audio', '--', ...commandArguments],
    {
      cwd: directory,
      env: { ...process.env, TMPDIR: temporaryDirectory },
      encoding: 'utf8',
    }
  )
  const leftoverNames = readdirSync(temporaryDirectory).filter((name) =>
    name.startsWith('tonewell')
  )
  return { ...result, directory, leftoverNames }
}

describe('enhance-audio', () => {
  it('writes the output at the loudness of its profile, and leaves nothing else', async () => {
    const { directory, leftoverNames } = runCommand(
      'take.wav',
      'out.wav',
      '--output-profile',
      'podcast'
    )

    const { loudnessLufs } = await createHostAudioProcessor().measureLoudness(
      join(directory, 'out.wav')
    )
    expect(loudnessLufs).toBeCloseTo(-16, 0)
    expect(leftoverNames).toEqual([])
  })

  it('lists the presets', () => {
    expect(runCommand('--list-presets').stdout.trim().split('\n')).toHaveLength(22)
  })

  it.each([
    [['notes.txt', 'out.wav'], "notes.txt: This file type can't be opened."],
    [['take.wav', 'missing/out.wav'], 'output (missing/out.wav) cannot be written'],
    [['take.wav', 'out.mp3'], 'must end in .wav or .m4a'],
    [['take.wav', 'out.wav', '--intensity', '101'], 'from 0 to 100'],
  ])('fails on %j with one line and no output', (commandArguments, expectedMessage) => {
    const { status, stderr, directory } = runCommand(...commandArguments)

    expect(status).toBe(1)
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedMessage)])
    expect(readdirSync(directory).sort()).toEqual(['notes.txt', 'take.wav', 'temporary'])
  })
})
