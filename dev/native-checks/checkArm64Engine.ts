import { availableParallelism } from 'node:os'
import path from 'node:path'
import { runCommand } from './nativeCheck'

const TARGET_TRIPLE = process.platform === 'darwin' ? 'arm64-apple-macos' : 'aarch64-linux-gnu'

/** Compiles the portable engine with the phones' compiler, for the phones' architecture. */
export async function checkArm64Engine(projectRoot: string): Promise<string[]> {
  const buildDirectory = path.join(projectRoot, 'build/engine-arm64')
  const configurationProblems = await runCommand('cmake', [
    ...['-S', path.join(__dirname, 'arm64'), '-B', buildDirectory],
    `-DPROJECT_ROOT=${projectRoot}`,
    ...['-DCMAKE_C_COMPILER=clang', `-DCMAKE_C_COMPILER_TARGET=${TARGET_TRIPLE}`],
    ...['-DCMAKE_CXX_COMPILER=clang++', `-DCMAKE_CXX_COMPILER_TARGET=${TARGET_TRIPLE}`],
  ])
  if (configurationProblems.length > 0) return configurationProblems
  return runCommand('cmake', ['--build', buildDirectory, '--parallel', `${availableParallelism()}`])
}
