import { readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { expect, type FileChooser, type Locator, type Page } from '@playwright/test'
import { createHostDatabase } from '@dev/host/createHostDatabase'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { type ControlValues, getAppPagePath, type LaunchOptions } from '@dev/preview/previewApi'
import type { SqlValue } from '@/services/database'
import { startHeadlessApp } from './hostModules'

/** Does what the phone and the preview's panel do for the app under test. */
export class AppDriver {
  /** Errors and warnings of the page, and its requests to other origins. Any fails the test. */
  readonly problems: string[] = []

  constructor(
    readonly page: Page,
    private readonly origin: string,
    /** Holds `data`, `cache`, `settings` and `cloud`. */
    readonly rootDirectory: string
  ) {}

  get dataDirectory() {
    return join(this.rootDirectory, 'data')
  }

  /** Runs the app without screens on the test's data, to set up state before `launch`. */
  async prepareData<Result>(prepare: (app: HeadlessApp) => Promise<Result>) {
    const headlessApp = await startHeadlessApp({ rootDirectory: this.rootDirectory })
    try {
      return await prepare(headlessApp)
    } finally {
      await headlessApp.stop()
    }
  }

  async launch(options: LaunchOptions = {}) {
    await this.page.goto(this.origin + getAppPagePath(options))
    await expect
      .poll(async () => this.problems.length > 0 || this.page.locator('#splash').isHidden(), {
        intervals: [50],
        timeout: 120_000,
      })
      .toBe(true)
    expect(this.problems).toEqual([])
  }

  /** Kills the app and launches it again, with the same data and controls. */
  reload() {
    return this.launch()
  }

  setControls(values: Partial<ControlValues>) {
    return this.page.evaluate((nextValues) => window.preview!.setControls(nextValues), values)
  }

  openLink(url: string) {
    return this.page.evaluate((link) => window.preview!.openLink(link), url)
  }

  /** Call it before `launch`. Calls to the host's `methodName` wait for the returned function. */
  async holdHostCall(methodName: string) {
    let resumeCalls = () => {}
    const resumption = new Promise<void>((resolve) => (resumeCalls = resolve))
    await this.page.routeWebSocket(/./, (socket) => {
      const server = socket.connectToServer()
      socket.onMessage(async (message) => {
        if (message.includes(methodName)) await resumption
        server.send(message)
      })
    })
    return resumeCalls
  }

  /** Presses a button of the system alert. */
  answerAlert(buttonName: string) {
    const alert = this.page.getByRole('alertdialog')
    return alert.getByRole('button', { name: buttonName, exact: true }).click()
  }

  /** Presses `trigger`, and chooses `files` in the document picker that it opens. */
  async pickFiles(trigger: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()])
    await chooser.setFiles(files)
  }

  /** Waits for the share sheet, reads its files, and closes it. */
  async takeSharedFiles() {
    const shareSheet = this.page.getByRole('dialog', { name: 'System share sheet' })
    await expect(shareSheet).toBeVisible()
    const files = await this.page.evaluate(() => window.preview!.sharedFiles.splice(0))
    const sharedFiles = files.map((file) => ({
      ...file,
      name: basename(file.path),
      bytes: readFileSync(file.path),
    }))
    await shareSheet.getByRole('button', { name: 'Done' }).click()
    return sharedFiles
  }

  getCopiedTexts() {
    return this.page.evaluate(() => window.preview!.copiedTexts)
  }

  /** Runs SQL on a second connection. The app does not notice a write until it reloads. */
  async executeQuery<Row = Record<string, SqlValue>>(sql: string, parameters?: SqlValue[]) {
    const database = createHostDatabase(join(this.dataDirectory, 'tonewell.sqlite'))
    try {
      return (await database.executeQuery(sql, parameters)) as Row[]
    } finally {
      database.close()
    }
  }

  /** Waits for a console error or warning that the test provokes, and accepts it. */
  async expectConsoleMessage(pattern: RegExp) {
    await expect.poll(() => this.problems).toContainEqual(expect.stringMatching(pattern))
    const otherProblems = this.problems.filter((problem) => !pattern.test(problem))
    this.problems.splice(0, Infinity, ...otherProblems)
  }
}
