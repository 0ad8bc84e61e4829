import { writeFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { describeHostFile } from '@dev/host/ScriptedUser'
import { createTestApp, createTestDirectory } from '@dev/testing/createTestApp'
import { grantPro } from '@dev/testing/grantPro'
import { buildTestDraft } from '@dev/testing/testProfiles'
import { ProRequiredError } from '@/features/billing/entitlement'
import { listProfiles, NATURAL_PROFILE_ID } from './profile'
import { formatProfileFile, MAX_PROFILE_FILE_SIZE_BYTES } from './profileFile'
import { importProfileFile, shareProfile } from './profileTransfer'
import { saveProfile } from './updateProfile'

const warmFileText = formatProfileFile(buildTestDraft('warm'))

function writeIncomingFile(content: string | Buffer) {
  const path = join(createTestDirectory(), 'shared.tonewell')
  writeFileSync(path, content)
  return describeHostFile(path)
}

describe('with Pro', () => {
  it('imports the file that another phone shared', async () => {
    const [sender, receiver] = [await createTestApp(), await createTestApp()]
    await grantPro(receiver)
    const draft = { ...buildTestDraft('soft', { clarity: 12 }), name: 'Q/A: é 🎙' }
    await saveProfile(sender, NATURAL_PROFILE_ID, draft)

    await shareProfile(sender, NATURAL_PROFILE_ID)
    const { path } = sender.user.sharedFiles[0]!
    await importProfileFile(receiver, describeHostFile(path))

    expect(basename(path)).toBe('Q-A é 🎙.tonewell')
    expect(await listProfiles(receiver.database)).toMatchObject([
      { name: 'Natural', isDefault: true },
      { ...draft, isDefault: false },
    ])
  })

  it('imports a file of exactly 64 KB', async () => {
    const app = await createTestApp()
    await grantPro(app)
    const file = writeIncomingFile(warmFileText.padEnd(MAX_PROFILE_FILE_SIZE_BYTES))

    expect((await importProfileFile(app, file)).name).toBe('Warm')
  })

  it('refuses a larger file whose size the provider does not report', async () => {
    const app = await createTestApp()
    await grantPro(app)
    const file = writeIncomingFile(warmFileText.padEnd(MAX_PROFILE_FILE_SIZE_BYTES + 1))

    await expect(importProfileFile(app, { ...file, sizeBytes: null })).rejects.toMatchObject({
      userMessage: expect.stringContaining('larger than 64 KB'),
    })
    expect(await listProfiles(app.database)).toHaveLength(1)
  })

  it('refuses a file that is not UTF-8, instead of garbling its name', async () => {
    const app = await createTestApp()
    await grantPro(app)
    const file = writeIncomingFile(Buffer.from(warmFileText.replace('Warm', 'Café'), 'latin1'))

    await expect(importProfileFile(app, file)).rejects.toMatchObject({
      userMessage: expect.stringContaining('UTF-8'),
    })
  })
})

describe('on the free tier', () => {
  it('replaces the one profile when the user agrees', async () => {
    const app = await createTestApp()

    await importProfileFile(app, writeIncomingFile(warmFileText))

    expect(await listProfiles(app.database)).toMatchObject([
      { ...buildTestDraft('warm'), isDefault: true },
    ])
  })

  it('needs Pro when the user keeps the profile', async () => {
    const app = await createTestApp()
    app.user.confirmsAlerts = false

    const importing = importProfileFile(app, writeIncomingFile(warmFileText))

    await expect(importing).rejects.toThrow(ProRequiredError)
    expect(await listProfiles(app.database)).toMatchObject([{ name: 'Natural' }])
  })

  it('makes no offer for a file with Pro settings', async () => {
    const app = await createTestApp()
    const file = writeIncomingFile(formatProfileFile(buildTestDraft('warm', { noiseRemoval: 50 })))

    await expect(importProfileFile(app, file)).rejects.toThrow(ProRequiredError)
    expect(app.user.confirmationRequests).toEqual([])
  })
})
