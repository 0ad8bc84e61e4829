import { defineConfig } from '@playwright/test'
import baseConfig from '../../playwright.config'
import type { ScreenshotOptions } from '../support/fixtures'
import { parseVariantNames } from '../support/screenshots'

// SCREENSHOT_VARIANTS=light,french saves only those variants.
export default defineConfig<ScreenshotOptions>(baseConfig, {
  testDir: __dirname,
  timeout: 600_000,
  use: {
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    savedVariants: parseVariantNames(process.env.SCREENSHOT_VARIANTS),
  },
})
