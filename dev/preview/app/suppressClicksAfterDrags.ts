const MAX_TAP_DISTANCE = 10

/** A browser sends a click after a mouse drag. On a phone, a drag is never also a tap. */
export function suppressClicksAfterDrags(): void {
  let start = { x: 0, y: 0 }
  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true })
  window.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0
      const distance = Math.hypot(event.x - start.x, event.y - start.y)
      if (isFromPointer && distance > MAX_TAP_DISTANCE) event.stopPropagation()
    },
    { capture: true }
  )
}
