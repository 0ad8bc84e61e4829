import { expect, it } from 'vitest'
import { createTestApp } from '@dev/testing/createTestApp'
import type { SystemVoice } from '@/services/speech'
import { findDefaultVoice, listVoices } from './voices'

async function listVoiceNames(languageTag: string, changes?: Partial<SystemVoice>[]) {
  const { synthesizer } = (await createTestApp()).fakes
  const [template] = synthesizer.voices
  if (changes) synthesizer.voices = changes.map((change) => ({ ...template!, ...change }))
  return (await listVoices(synthesizer, languageTag)).map(({ name }) => name)
}

it('lists the transcript’s region first, then its language, then the others', async () => {
  expect(await listVoiceNames('en-GB')).toEqual([
    'Daniel',
    'Ava',
    'Karen',
    'Rishi',
    'Amélie',
    'Thomas',
  ])
})

it('lists a better voice first', async () => {
  const voices = [{ name: 'Compact' }, { name: 'Premium', quality: 3 }]

  expect(await listVoiceNames('fr-CA', voices)).toEqual(['Premium', 'Compact'])
})

it.each([
  { requiresNetwork: true },
  { isPersonal: true },
  { isNovelty: true },
  { isInstalled: false },
])('leaves out a voice with %o', async (change) => {
  expect(await listVoiceNames('fr-CA', [change])).toEqual([])
})

it('numbers voices that have no name', async () => {
  const voices = [{ name: undefined }, { name: undefined }]

  expect(await listVoiceNames('fr-CA', voices)).toEqual(['Voice 1', 'Voice 2'])
})

it.each([
  ['the voice used last', 'karen', 'karen'],
  ['the first voice when the last one speaks another language', 'thomas', 'ava'],
])('preselects %s', async (_, lastVoiceId, expectedId) => {
  const voices = await listVoices((await createTestApp()).synthesizer, 'en-US')

  expect(findDefaultVoice(voices, lastVoiceId)?.id).toBe(expectedId)
})
