import { execFileSync, spawnSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { setTimeout } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))
const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/audio-engine')
const LOCK_POLL_INTERVAL_MS = 200

/** The value of `-fsanitize` for the addon that this process builds and loads. */
function getSanitizers(): string {
  return process.env.ENGINE_SANITIZERS ?? ''
}

function getBuildDirectory(): string {
  const name = ['engine', ...getSanitizers().split(',')].filter(Boolean).join('-')
  return path.join(PROJECT_DIRECTORY, 'build', name)
}

export function getAddonPath(): string {
  return path.join(getBuildDirectory(), 'addon.node')
}

/** Returns a text that changes whenever a source file is added, removed or modified. */
function describeSources(): string {
  const paths = ['cpp', 'host'].flatMap((directory) =>
    fs
      .readdirSync(path.join(MODULE_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .map((name) => path.join(directory, name))
  )
  return ['engine.cmake', ...paths.sort()]
    .map((name) => `${name} ${fs.statSync(path.join(MODULE_DIRECTORY, name)).mtimeMs}`)
    .join('\n')
}

/** `npm ci` runs the generator too, but a checkout can change it afterwards. */
function updateGeneratedSources(): void {
  const getModifiedTime = (filePath: string): number =>
    fs.statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0
  const scriptPath = path.join(MODULE_DIRECTORY, 'scripts/generateRnnoise.mjs')
  const generatedPath = path.join(MODULE_DIRECTORY, 'cpp/generated/rnnoise.c')
  if (getModifiedTime(generatedPath) < getModifiedTime(scriptPath)) {
    execFileSync(process.execPath, [scriptPath])
  }
}

function isProcessRunning(processId: number): boolean {
  try {
    return process.kill(processId, 0)
  } catch {
    return false
  }
}

/** The lock is a symbolic link to the owner's process id, because creating one is atomic. */
async function acquireLock(lockPath: string): Promise<void> {
  for (;;) {
    try {
      fs.symlinkSync(String(process.pid), lockPath)
      return
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error
    }
    const ownerId = await fs.promises.readlink(lockPath).catch(() => null)
    if (ownerId && !isProcessRunning(Number(ownerId))) fs.rmSync(lockPath, { force: true })
    await setTimeout(LOCK_POLL_INTERVAL_MS)
  }
}

function runCmake(cmakeArguments: string[]): void {
  const { error, status, stderr } = spawnSync('cmake', cmakeArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
  if (error) throw new Error(`The audio engine needs CMake and a C++20 compiler: ${error.message}`)
  process.stderr.write(stderr)
  if (status !== 0) throw new Error(`cmake ${cmakeArguments.join(' ')} exited with ${status}`)
}

/** Builds the host addon unless it is up to date. Several processes may call this at once. */
export async function buildAddon(): Promise<void> {
  const buildDirectory = getBuildDirectory()
  const stampPath = path.join(buildDirectory, 'sources.txt')
  fs.mkdirSync(buildDirectory, { recursive: true })
  const lockPath = path.join(buildDirectory, 'lock')
  await acquireLock(lockPath)
  try {
    updateGeneratedSources()
    const sources = describeSources()
    if (fs.existsSync(stampPath) && fs.readFileSync(stampPath, 'utf8') === sources) return

    console.error('Building the audio engine…')
    const sourceDirectory = path.join(MODULE_DIRECTORY, 'host')
    runCmake(['-S', sourceDirectory, '-B', buildDirectory, `-DSANITIZERS=${getSanitizers()}`])
    runCmake(['--build', buildDirectory, '--parallel', String(os.availableParallelism())])
    // A rename never exposes a partly linked addon, and leaves a loaded one intact.
    fs.copyFileSync(path.join(buildDirectory, 'audioEngine.node'), `${getAddonPath()}.partial`)
    fs.renameSync(`${getAddonPath()}.partial`, getAddonPath())
    fs.writeFileSync(stampPath, sources)
  } finally {
    fs.rmSync(lockPath, { force: true })
  }
}
