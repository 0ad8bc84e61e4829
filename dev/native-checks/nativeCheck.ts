import { execFile } from 'node:child_process'
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

/** Inspects the project at `projectRoot` and returns one message for each problem. */
export type NativeCheck = (projectRoot: string) => Promise<string[]>

export const NODE_MODULES_DIRECTORY = path.resolve(__dirname, '../../node_modules')

const BUILD_OUTPUT_DIRECTORIES = new Set(['node_modules', 'build', 'Pods', '.cxx', '.gradle'])

/** Returns the absolute paths under `directory` that match `pattern`, without build output. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  if (!existsSync(directory)) return []
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name)
    if (!entry.isDirectory()) return pattern.test(entryPath) ? [entryPath] : []
    return BUILD_OUTPUT_DIRECTORIES.has(entry.name) ? [] : findFiles(entryPath, pattern)
  })
}

/** Searches the app project of `platform` and the local modules. */
export function findNativeFiles(
  projectRoot: string,
  platform: 'ios' | 'android',
  pattern: RegExp
): string[] {
  return [platform, 'modules'].flatMap((name) => findFiles(path.join(projectRoot, name), pattern))
}

export function findNitroModules(projectRoot: string): string[] {
  return findFiles(path.join(projectRoot, 'modules'), /\/nitro\.json$/).map(path.dirname)
}

/** Returns no problem when the command exits with 0, and otherwise its output as one problem. */
export function runCommand(command: string, args: string[], cwd?: string): Promise<string[]> {
  return new Promise((resolve) => {
    execFile(command, args, { cwd, maxBuffer: 64 * 1024 * 1024 }, (error, stdout, stderr) => {
      resolve(error ? [`${stdout}${stderr}`.trim() || error.message] : [])
    })
  })
}

export async function withTemporaryDirectory<Result>(
  work: (directory: string) => Promise<Result>
): Promise<Result> {
  const directory = mkdtempSync(path.join(tmpdir(), 'tonewell-native-'))
  try {
    return await work(directory)
  } finally {
    rmSync(directory, { recursive: true, force: true })
  }
}
