import { execSync } from 'node:child_process'
import { join } from 'node:path'
import { defineConfig } from '@playwright/test'
import type { ScreenshotOptions } from './e2e/support/fixtures'
import { DEFAULT_VIEWPORT } from './e2e/support/screenshots'

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']

const DISABLED_FEATURES = [
  // Each test opens a window, whose address bar would start a renderer of its own.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // `--disable-features` replaces Playwright's list, so this repeats its part that matters here.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SkipListAccountsWithoutGaiaCookies',
  'Translate',
]

function findChromium(): string {
  const script = CHROMIUM_COMMANDS.map((command) => `command -v ${command}`).join(' || ')
  const path = execSync(`${script} || true`, { encoding: 'utf8' }).trim()
  if (!path) throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH`)
  return path
}

export default defineConfig<ScreenshotOptions>({
  testDir: join(__dirname, 'e2e'),
  outputDir: join(__dirname, 'test-results'),
  globalSetup: join(__dirname, 'e2e/support/buildApp.ts'),
  tsconfig: join(__dirname, 'tsconfig.json'),
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: DEFAULT_VIEWPORT,
    colorScheme: 'light',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        `--disable-features=${DISABLED_FEATURES.join(',')}`,
        '--autoplay-policy=no-user-gesture-required',
        // Skia draws through WebGL, which a machine without a GPU renders in software.
        '--enable-unsafe-swiftshader',
      ],
    },
  },
})
