import type { Page } from '@playwright/test'

interface Fiber {
  type: unknown
  flags: number
  alternate: Fiber | null
  child: Fiber | null
  sibling: Fiber | null
}

declare global {
  interface Window {
    renderCounts: Record<string, number>
  }
}

/** Counts the renders of each component through React's DevTools hook. Call it before `launch`. */
export function installRenderCounter(page: Page) {
  return page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1
    function countRenders(fiber: Fiber) {
      if (typeof fiber.type === 'function' && fiber.flags & PERFORMED_WORK_FLAG) {
        window.renderCounts[fiber.type.name] = (window.renderCounts[fiber.type.name] ?? 0) + 1
      }
      // React reuses the children of a subtree that it skipped.
      if (fiber.child === fiber.alternate?.child) return
      for (let child = fiber.child; child; child = child.sibling) countRenders(child)
    }

    const hook = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_rendererId: number, root: { current: Fiber }) =>
        countRenders(root.current),
    }
    Object.assign(window, { renderCounts: {}, __REACT_DEVTOOLS_GLOBAL_HOOK__: hook })
  })
}

/** Returns the renders, by component name, that happen during `work`. */
export async function countRenders(page: Page, work: () => Promise<unknown>) {
  await page.evaluate(() => (window.renderCounts = {}))
  await work()
  return page.evaluate(() => window.renderCounts)
}
