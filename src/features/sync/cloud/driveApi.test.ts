import { expect, it } from 'vitest'
import { findDriveRefusal, listDriveFiles } from './driveApi'

const buildResponse = (body: object, status = 200) => ({ status, text: JSON.stringify(body) })

it('lists every page, without empty files and duplicate names', async () => {
  const firstPage = {
    nextPageToken: 'a+b',
    files: [
      { name: 'one', size: '5' },
      { name: 'empty', size: '0' },
    ],
  }
  const secondPage = {
    files: [
      { name: 'one', size: '5' },
      { name: 'two', size: '7' },
    ],
  }

  const names = await listDriveFiles(async (path) =>
    buildResponse(path.endsWith('&pageToken=a%2Bb') ? secondPage : firstPage)
  )

  expect(names).toEqual(['one', 'two'])
})

it('never takes a refused listing for an empty cloud', async () => {
  const listing = listDriveFiles(async () => buildResponse({ error: { code: 403 } }, 403))

  await expect(listing).rejects.toMatchObject({ code: 'failed' })
})

it.each([
  ['invalid-token', buildResponse({}, 401), undefined],
  ['over-quota', buildResponse({ storageQuota: { limit: '100', usage: '95' } }), 6],
  [null, buildResponse({ storageQuota: { limit: '100', usage: '95' } }), 5],
  [null, buildResponse({ storageQuota: { limit: '100', usage: '101' } }), undefined],
  [null, buildResponse({ storageQuota: { usage: '95' } }), 6],
])('finds the refusal %s in %j for an upload of %s bytes', async (refusal, response, sizeBytes) => {
  expect(await findDriveRefusal(async () => response, sizeBytes)).toBe(refusal)
})
