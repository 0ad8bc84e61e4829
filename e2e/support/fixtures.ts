import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { test as baseTest, expect, type Page } from '@playwright/test'
import { AppDriver } from './AppDriver'
import { captureVariants, type VariantName } from './screenshots'
import { startAppServer } from './startAppServer'

export interface ScreenshotOptions {
  savedVariants: VariantName[]
}

interface Fixtures {
  /** The app on a data directory of its own. Call `app.launch()` to start it. */
  app: AppDriver
  /** Runs axe on the current state, and saves `screenshots/<variant>/<name>.png`. */
  captureScreen: (name: string) => Promise<void>
}

/** Notices about the test browser itself: Reduce Motion is on, and WebGL runs in software. */
const BROWSER_NOTICE_PATTERN = /Reduced motion setting is enabled|GPU stall due to ReadPixels/

function collectProblems(page: Page, origin: string, problems: string[]) {
  function checkUrl(url: string) {
    const { protocol, host } = new URL(url)
    const isLocal = ['data:', 'blob:'].includes(protocol) || host === new URL(origin).host
    if (!isLocal) problems.push(`Request to another origin: ${url}`)
  }

  page.on('request', (request) => checkUrl(request.url()))
  page.on('websocket', (socket) => checkUrl(socket.url()))
  page.on('pageerror', (error) => problems.push(error.stack || error.message))
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type())
    if (isProblem && !BROWSER_NOTICE_PATTERN.test(message.text())) problems.push(message.text())
  })
}

export const test = baseTest.extend<Fixtures & ScreenshotOptions>({
  savedVariants: [[], { option: true }],

  app: async ({ page }, use) => {
    const rootDirectory = mkdtempSync(join(tmpdir(), 'tonewell-e2e-'))
    const { origin, stopServer } = await startAppServer(rootDirectory)
    const app = new AppDriver(page, origin, rootDirectory)
    collectProblems(page, origin, app.problems)

    await use(app)

    const problems = [...app.problems]
    await stopServer()
    rmSync(rootDirectory, { recursive: true, force: true })
    expect(problems, 'console errors, warnings and outside requests').toEqual([])
  },

  captureScreen: async ({ app, savedVariants }, use) => {
    await use((name) => captureVariants(app, name, savedVariants))
  },
})

export { expect }
