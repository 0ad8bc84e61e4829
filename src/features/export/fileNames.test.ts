import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { buildFileName } from './fileNames'

describe('buildFileName', () => {
  it.each([
    ['Q/A: 1?', 'Q-A 1.m4a'],
    ['../../notes', 'notes.m4a'],
    ['Café 日本語 🍞', 'Café 日本語 🍞.m4a'],
    ['???', 'Tonewell.m4a'],
  ])('names %s as %s', (title, expectedName) => {
    expect(buildFileName(title, 'm4a')).toBe(expectedName)
  })

  it('returns a visible name of at most 255 bytes, without reserved characters', () => {
    fc.assert(
      fc.property(
        fc.string({
          unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.string({ maxLength: 1 })),
          maxLength: 200,
          size: 'max',
        }),
        (title) => {
          const name = buildFileName(title, 'm4a')

          expect(name).not.toMatch(/^\.|[/\\:*?"<>|\p{Cc}]/u)
          expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255)
        }
      )
    )
  })
})
