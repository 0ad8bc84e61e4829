import { execFileSync, spawnSync } from 'node:child_process'

import { program } from 'commander'

import { buildAddon, PROJECT_DIRECTORY } from './engineBuild'

/** Node is not instrumented, so the sanitizer's runtime has to be loaded before it starts. */
function findRuntimePath(libraryName: string): string {
  const compiler = process.env.CXX ?? 'c++'
  return execFileSync(compiler, [`-print-file-name=${libraryName}`], { encoding: 'utf8' }).trim()
}

async function runSanitizerTests(filters: string[], options: { thread?: boolean }): Promise<void> {
  process.env.ENGINE_SANITIZERS = options.thread ? 'thread' : 'address,undefined'
  await buildAddon()

  const libraryNames = [options.thread ? 'libtsan.so' : 'libasan.so', 'libstdc++.so']
  const vitestArguments = ['run', ...(filters.length > 0 ? filters : ['modules/audio-engine'])]
  const { status } = spawnSync('node_modules/.bin/vitest', vitestArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      LD_PRELOAD: libraryNames.map(findRuntimePath).join(' '),
      // Node does not free its own memory at exit.
      ASAN_OPTIONS: 'detect_leaks=0',
      UBSAN_OPTIONS: 'print_stacktrace=1',
      TSAN_OPTIONS: 'halt_on_error=1 ignore_noninstrumented_modules=1',
    },
  })
  process.exitCode = status ?? 1
}

program
  .description("Runs the engine's tests under ASan and UBSan. It needs Linux and GCC.")
  .argument('[filters...]', 'Vitest file filters')
  .option('--thread', 'use ThreadSanitizer instead')
  .action(runSanitizerTests)
  .parseAsync()
