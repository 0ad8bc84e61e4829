import { join } from 'node:path'
import { expect, type Page } from '@playwright/test'
import type Axe from 'axe-core'
import type { ControlValues } from '@dev/preview/previewApi'
import type { AppDriver } from './AppDriver'

export const DEFAULT_VIEWPORT = { width: 390, height: 844 }
const SCREENSHOT_DIRECTORY = join(__dirname, '../../screenshots')

interface Variant {
  colorScheme?: 'dark'
  viewport?: typeof DEFAULT_VIEWPORT
  controls?: Partial<ControlValues>
}

const variants = {
  light: {},
  dark: { colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 } },
  large: { viewport: { width: 430, height: 932 }, colorScheme: 'dark' },
  'large-text': { controls: { textSize: '200%' } },
  french: { controls: { language: 'fr-FR' } },
} satisfies Record<string, Variant>

export type VariantName = keyof typeof variants

/** The dark variant differs in color only. */
const AUDITS: Partial<Record<VariantName, Axe.RunOnly>> = {
  light: { type: 'tag', values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] },
  dark: { type: 'rule', values: ['color-contrast'] },
}

/** Parses a comma-separated list. Without one, returns every variant. */
export function parseVariantNames(list: string | undefined) {
  const names = list?.split(',') ?? Object.keys(variants)
  const unknownName = names.find((name) => !(name in variants))
  if (unknownName)
    throw new Error(`Variant "${unknownName}" is not one of ${Object.keys(variants)}`)
  return names as VariantName[]
}

/** Waits for enough frames that layout events, and the renders that they cause, have run. */
function waitForLayout(page: Page) {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 4; frameIndex++) await new Promise(requestAnimationFrame)
  })
}

async function applyVariant(app: AppDriver, { colorScheme, viewport, controls }: Variant) {
  await app.page.emulateMedia({ colorScheme: colorScheme ?? 'light' })
  await app.page.setViewportSize(viewport ?? DEFAULT_VIEWPORT)
  await app.setControls({ textSize: '100%', language: 'en-US', ...controls })
  await waitForLayout(app.page)
}

async function findAccessibilityViolations(page: Page, audit: Axe.RunOnly) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') })
  }
  return page.evaluate(async (runOnly) => {
    const { violations } = await (window as unknown as { axe: typeof Axe }).axe.run(
      // react-native-web drops the role of a modal that another one covers.
      { exclude: '[aria-modal]:not([role])' },
      {
        runOnly,
        resultTypes: ['violations'],
        // Screen readers on phones scroll a view that has no focusable child.
        rules: { 'scrollable-region-focusable': { enabled: false } },
      }
    )
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html.slice(0, 300)}`)
    )
  }, audit)
}

/** Audits the current state in light and dark, and saves it in each of `savedVariants`. */
export async function captureVariants(app: AppDriver, name: string, savedVariants: VariantName[]) {
  const { page } = app
  for (const variantName of new Set<VariantName>(['light', 'dark', ...savedVariants])) {
    await applyVariant(app, variants[variantName])
    if (savedVariants.includes(variantName)) {
      // A waveform reloads its peaks after a change of width.
      if (variantName !== 'dark') await page.waitForTimeout(150)
      await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, variantName, `${name}.png`) })
    }
    const audit = AUDITS[variantName]
    if (audit) {
      const violations = await findAccessibilityViolations(page, audit)
      expect.soft(violations, `axe violations in ${variantName}/${name}`).toEqual([])
    }
  }
  await applyVariant(app, variants.light)
}
