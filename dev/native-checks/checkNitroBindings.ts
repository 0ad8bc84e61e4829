import path from 'node:path'
import {
  findNitroModules,
  NODE_MODULES_DIRECTORY,
  runCommand,
  withTemporaryDirectory,
} from './nativeCheck'

/** Regenerates each module's bindings and compares them with its nitrogen/generated directory. */
export async function checkNitroBindings(projectRoot: string): Promise<string[]> {
  const problems = await Promise.all(findNitroModules(projectRoot).map(compareBindings))
  return problems.flat()
}

function compareBindings(moduleDirectory: string): Promise<string[]> {
  return withTemporaryDirectory(async (outputDirectory) => {
    const generatorProblems = await runCommand(
      path.join(NODE_MODULES_DIRECTORY, '.bin/nitrogen'),
      ['--out', outputDirectory],
      moduleDirectory
    )
    if (generatorProblems.length > 0) return generatorProblems

    const differences = await runCommand(
      'diff',
      ['--recursive', '--brief', 'nitrogen/generated', outputDirectory],
      moduleDirectory
    )
    return differences.map(
      (difference) => `Stale bindings: run "npx nitrogen" in ${moduleDirectory}\n${difference}`
    )
  })
}
