import { expect, type Page } from '@playwright/test'

/** A string must match the whole name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

export function goBack(page: Page) {
  return getButton(page, 'Back').click()
}

/** Opens the menu of the button named `menuName`, and presses one of its items. */
export async function chooseMenuItem(page: Page, menuName: string, itemName: string) {
  await getButton(page, menuName).click()
  await page.getByRole('menuitem', { name: itemName }).click()
}

/** Ignores the same text on a screen under the current one. */
export function waitForText(page: Page, text: string) {
  return expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible()
}
