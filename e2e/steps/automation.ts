import { expect, type Page } from '@playwright/test'
import type { AppDriver } from '../support/AppDriver'

/** Queues a request as a native entry point does. */
export async function sendSystemRequest(
  page: Page,
  payload: Record<string, unknown>,
  attachmentUri?: string
) {
  await page.evaluate(
    (request) =>
      window.preview!.services.systemRequests.enqueueRequest(
        request.payload,
        request.attachmentUri
      ),
    { payload, attachmentUri }
  )
}

export async function openAutomationHelp(app: AppDriver, page: Page) {
  await app.openLink('tonewell://settings')
  await page.getByRole('button', { name: 'Shortcuts and quick record' }).click()
  await expect(page.getByText('Never miss a take')).toBeVisible()
}
