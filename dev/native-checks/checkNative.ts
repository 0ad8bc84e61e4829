import path from 'node:path'
import { Argument, program } from 'commander'
import { checkAndroidProject } from './checkAndroidProject'
import { checkArm64Engine } from './checkArm64Engine'
import { checkBundles } from './checkBundles'
import { checkKotlinSyntax } from './checkKotlinSyntax'
import { checkNitroBindings } from './checkNitroBindings'
import { checkNitroCpp } from './checkNitroCpp'
import { checkSwiftSyntax } from './checkSwiftSyntax'
import { checkXcodeProject } from './checkXcodeProject'
import type { NativeCheck } from './nativeCheck'

const CHECKS: Record<string, NativeCheck> = {
  swift: checkSwiftSyntax,
  kotlin: checkKotlinSyntax,
  xcode: checkXcodeProject,
  android: checkAndroidProject,
  bindings: checkNitroBindings,
  'nitro-cpp': checkNitroCpp,
  arm64: checkArm64Engine,
  bundles: checkBundles,
}

async function runChecks(selectedNames: string[]): Promise<void> {
  const projectRoot = path.resolve(__dirname, '../..')
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    if (selectedNames.length > 0 && !selectedNames.includes(name)) continue
    const problems = await runCheck(projectRoot)
    console.log(`${problems.length === 0 ? 'pass' : 'FAIL'}  ${name}`)
    for (const problem of problems) console.error(problem)
    if (problems.length > 0) process.exitCode = 1
  }
}

void program
  .name('npm run check:native --')
  .description('Checks the native projects as far as is possible without a phone SDK.')
  .addArgument(
    new Argument('[checks...]', 'the checks to run; all by default').choices(Object.keys(CHECKS))
  )
  .action(runChecks)
  .parseAsync()
