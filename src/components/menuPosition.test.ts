import { expect, it } from 'vitest'
import { getMenuPosition } from './menuPosition'

const frame = { width: 390, height: 844 }
const insets = { top: 50, bottom: 34 }

it('opens below and to the left of an anchor at the top right', () => {
  const anchor = { x: 330, y: 56, width: 44, height: 44 }

  expect(getMenuPosition(anchor, frame, insets)).toEqual({
    top: 104,
    right: 16,
    maxWidth: 362,
    maxHeight: 694,
  })
})

it('opens above and to the right of an anchor at the bottom left', () => {
  const anchor = { x: 16, y: 760, width: 44, height: 44 }

  expect(getMenuPosition(anchor, frame, insets)).toEqual({
    bottom: 88,
    left: 16,
    maxWidth: 362,
    maxHeight: 694,
  })
})
