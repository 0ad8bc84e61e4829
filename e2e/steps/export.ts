import { expect, type Page } from '@playwright/test'
import type { AppDriver } from '../support/AppDriver'
import { getButton } from './controls'

interface ExportOptions {
  audio?: 'M4A' | 'WAV' | 'None'
  textFormats?: ('TXT' | 'Markdown' | 'SRT' | 'VTT')[]
}

/** From Recording Detail. */
export async function openExportSheet(page: Page) {
  await getButton(page, 'Export').click()
  await expect(page.getByRole('dialog', { name: 'Export' })).toBeVisible()
}

export async function startExport(page: Page, { audio, textFormats = [] }: ExportOptions = {}) {
  if (audio) await page.getByRole('radio', { name: audio }).click()
  for (const name of textFormats) await page.getByRole('checkbox', { name }).click()
  await getButton(page, /^Export \d/).click()
}

/** From Recording Detail. Returns the files that reach the share sheet, and ends on the result. */
export async function exportFiles(app: AppDriver, options?: ExportOptions) {
  await openExportSheet(app.page)
  await startExport(app.page, options)
  return app.takeSharedFiles()
}

export function parseSrt(bytes: Buffer) {
  const parseTimeMs = (time: string) => Date.parse(`1970-01-01T${time.replace(',', '.')}Z`)
  return bytes
    .toString()
    .trim()
    .split('\n\n')
    .map((block) => {
      const [, timing, ...lines] = block.split('\n')
      const [startMs, endMs] = timing!.split(' --> ').map(parseTimeMs)
      return { startMs: startMs!, endMs: endMs!, text: lines.join(' ') }
    })
}
