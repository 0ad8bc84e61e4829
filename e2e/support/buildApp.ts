import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** Playwright's global setup: builds the app page once, and returns the teardown. */
export default function buildApp() {
  const buildDirectory = mkdtempSync(join(tmpdir(), 'tonewell-build-'))
  const deleteBuild = () => rmSync(buildDirectory, { recursive: true })
  const scriptPath = join(__dirname, '../../dev/preview/server/buildPreview.ts')
  try {
    execFileSync(process.execPath, ['--import', 'tsx', scriptPath, buildDirectory], {
      stdio: 'inherit',
    })
  } catch (error) {
    deleteBuild()
    throw error
  }
  process.env.APP_BUILD_DIRECTORY = buildDirectory
  return deleteBuild
}
