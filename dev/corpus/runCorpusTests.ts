import { statSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { Command, Option } from 'commander'
import { PROJECT_DIRECTORY } from '@dev/engine/engineBuild'
import type { CorpusOptions } from './corpus'

/** npm runs scripts in the project directory; INIT_CWD is where the user ran the command. */
function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path)
}

const command = new Command('test:corpus')
  .description('Runs the quality and import tests on real audio. docs/presets.md has the layout.')
  .argument('<directory>', 'holds speech/, noise/, noisy/ and formats/', resolveUserPath)
  .argument('[filters...]', 'parts of the names of the test files to run')
  .addOption(
    new Option('--python <command>', 'a Python that has pesq and numpy')
      .env('PESQ_PYTHON')
      .default('python3')
  )
  .addOption(
    new Option('--arnndn-model <file>', "the model of FFmpeg's arnndn, to compare with")
      .env('ARNNDN_MODEL')
      .argParser(resolveUserPath)
  )
  .action(async (directory: string, filters: string[], options: CorpusOptions) => {
    if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
      command.error(`error: directory (${directory}) is not a directory`)
    }
    // Vitest is an ES module only, and tsx runs this file as CommonJS.
    const { startVitest } = await import('vitest/node')
    await startVitest('test', filters, {
      root: PROJECT_DIRECTORY,
      config: join(PROJECT_DIRECTORY, 'dev/corpus/vitest.config.mts'),
      watch: false,
      provide: { corpus: { ...options, directory } },
    })
  })

void command.parseAsync()
