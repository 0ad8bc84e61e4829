export interface Rectangle {
  x: number
  y: number
  width: number
  height: number
}

export interface MenuPosition {
  top?: number
  bottom?: number
  left?: number
  right?: number
  maxWidth: number
  maxHeight: number
}

const ANCHOR_GAP = 4
const EDGE_MARGIN = 12

/** Positions a menu on the sides of `anchor` that have the most space within `frame`. */
export function getMenuPosition(
  anchor: Rectangle,
  frame: { width: number; height: number },
  insets: { top: number; bottom: number }
): MenuPosition {
  const top = anchor.y + anchor.height + ANCHOR_GAP
  const bottom = frame.height - anchor.y + ANCHOR_GAP
  const heightBelow = frame.height - top - insets.bottom - EDGE_MARGIN
  const heightAbove = frame.height - bottom - insets.top - EDGE_MARGIN
  const left = Math.max(anchor.x, EDGE_MARGIN)
  const right = Math.max(frame.width - anchor.x - anchor.width, EDGE_MARGIN)

  return {
    ...(heightBelow >= heightAbove ? { top } : { bottom }),
    ...(left < right ? { left } : { right }),
    maxHeight: Math.max(heightBelow, heightAbove),
    maxWidth: frame.width - Math.min(left, right) - EDGE_MARGIN,
  }
}
