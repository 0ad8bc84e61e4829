import { readFileSync } from 'node:fs'
import path from 'node:path'
import { NODE_MODULES_DIRECTORY, runCommand, withTemporaryDirectory } from './nativeCheck'

const HERMESC_PATH = path.join(
  NODE_MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
)

/** Builds both Metro release bundles, compiles them with hermesc and rejects modules from dev/. */
export async function checkBundles(projectRoot: string): Promise<string[]> {
  return [
    ...(await checkBundle(projectRoot, 'ios')),
    ...(await checkBundle(projectRoot, 'android')),
  ]
}

/** `sourcePaths` are the absolute paths in a bundle's source map. */
export function findDevModules(projectRoot: string, sourcePaths: string[]): string[] {
  return sourcePaths
    .map((sourcePath) => path.relative(projectRoot, sourcePath))
    .filter((relativePath) => relativePath.startsWith('dev/'))
}

function checkBundle(projectRoot: string, platform: 'ios' | 'android'): Promise<string[]> {
  return withTemporaryDirectory(async (directory) => {
    const bundlePath = path.join(directory, 'main.js')
    const sourceMapPath = `${bundlePath}.map`
    const bundleProblems = await runCommand(
      path.join(NODE_MODULES_DIRECTORY, '.bin/react-native'),
      [
        ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
        ...['--dev', 'false', '--minify', 'false'],
        ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
      ],
      projectRoot
    )
    if (bundleProblems.length > 0) return bundleProblems

    const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }
    return [
      ...findDevModules(projectRoot, sources).map(
        (modulePath) => `The ${platform} release bundle contains ${modulePath}`
      ),
      ...(await runCommand(HERMESC_PATH, [
        ...['-emit-binary', '-O', '-w'],
        ...['-out', `${bundlePath}.hbc`, bundlePath],
      ])),
    ]
  })
}
