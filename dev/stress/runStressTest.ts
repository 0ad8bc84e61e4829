import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { text } from 'node:stream/consumers'
import { Command } from 'commander'
import fc from 'fast-check'
import { startHeadlessApp, type HeadlessApp } from '@dev/host/startHeadlessApp'
import { addTestRecording } from '@dev/testing/testRecordings'
import { checkInvariants, readChecksums, type Checksums } from './checkInvariants'
import { checkVolumeSize, FAULTS, type Fault } from './faults'
import { SCENARIOS, type Scenario } from './scenarios'

const PROCESS_TIMEOUT_MS = 120_000

const options = new Command('test:stress')
  .description('Disturbs each operation at random points, restarts the app and checks its data.')
  .option('--kills <count>', 'kills in all', Number, 203)
  .option('--other-faults <count>', 'cache purges, and as many full disks, in all', Number, 35)
  .option(
    '--volume <directory>',
    'a file system of about 300 MB to fill; without it, no disk fills'
  )
  .option('--scenario <names...>', Object.keys(SCENARIOS).join(', '))
  .option('--seed <number>', 'selects the points in time', Number, 1)
  .parse()
  .opts<{
    kills: number
    otherFaults: number
    volume?: string
    scenario?: string[]
    seed: number
  }>()

interface Setup {
  name: string
  scenario: Scenario
  /** The app's data before the operation. Each round starts from a copy. */
  templateDirectory: string
  inputDirectory: string
  checksums: Checksums
}

async function runWithApp<Result>(
  rootDirectory: string,
  work: (app: HeadlessApp) => Promise<Result>
): Promise<Result> {
  const app = await startHeadlessApp({ rootDirectory })
  return work(app).finally(app.stop)
}

async function addRecordings(app: HeadlessApp, durationsMs: number[]): Promise<Checksums> {
  for (const durationMs of durationsMs) await addTestRecording(app, { durationMs })
  return readChecksums(app)
}

async function prepareScenario(
  name: string,
  scenario: Scenario,
  directory: string
): Promise<Setup> {
  const inputDirectory = join(directory, 'inputs')
  const templateDirectory = join(directory, 'template')
  const secondPhoneDirectory = join(directory, 'second-phone')
  mkdirSync(inputDirectory, { recursive: true })
  const checksums = await runWithApp(templateDirectory, (app) =>
    addRecordings(app, [3000, 10_000, 20_000])
  )
  await runWithApp(secondPhoneDirectory, async (app) => {
    await addRecordings(app, [4000, 30_000])
    await scenario.prepareInputs?.({ app, inputDirectory })
  })
  const cloudDirectory = join(secondPhoneDirectory, 'cloud')
  if (existsSync(cloudDirectory))
    cpSync(cloudDirectory, join(templateDirectory, 'cloud'), { recursive: true })
  return { name, scenario, templateDirectory, inputDirectory, checksums }
}

/** Runs the operation in a child process. Returns its last progress value and its duration. */
async function runChild(
  setup: Setup,
  rootDirectory: string,
  fault: Fault | null,
  delayMs: number
): Promise<{ progress: number; elapsedMs: number }> {
  const script = [
    join(__dirname, 'runScenario.ts'),
    setup.name,
    rootDirectory,
    setup.inputDirectory,
  ]
  const child = spawn(process.execPath, ['--import', 'tsx', ...script], {
    timeout: PROCESS_TIMEOUT_MS,
  })
  const [exit, errorOutput] = [once(child, 'close'), text(child.stderr)]
  const target = { child, rootDirectory }
  let startMs = 0
  let progress = 0
  let errorCode = null
  let timer
  for await (const line of createInterface(child.stdout)) {
    if (line === '0') {
      startMs = performance.now()
      timer = setTimeout(() => fault?.injectFault(target), delayMs)
    } else if (Number(line) > 0) progress = Number(line)
    else errorCode = line
  }
  const [exitCode, signal] = await exit
  clearTimeout(timer)
  fault?.removeFault?.(target)
  assert(
    exitCode === 0 || signal === 'SIGKILL',
    `The app ended with ${exitCode ?? signal}: ${await errorOutput}`
  )
  assert(
    !errorCode || fault?.expectedErrorCodes.includes(errorCode),
    `The operation failed with ${errorCode}`
  )
  return { progress, elapsedMs: performance.now() - startMs }
}

/** Returns how long the operation ran. */
async function runRound(setup: Setup, fault: Fault | null, delayMs: number): Promise<number> {
  const { scenario, inputDirectory } = setup
  const rootDirectory = mkdtempSync(join(options.volume ?? tmpdir(), 'tonewell-stress-'))
  try {
    cpSync(setup.templateDirectory, rootDirectory, { recursive: true })
    const { progress, elapsedMs } = await runChild(setup, rootDirectory, fault, delayMs)
    await runWithApp(rootDirectory, async (app) => {
      await checkInvariants(app, setup.checksums, scenario.deletesRecordings ?? false)
      await scenario.checkOutcome?.({ app, inputDirectory }, progress)
    })
    return elapsedMs
  } finally {
    rmSync(rootDirectory, { recursive: true })
  }
}

async function runStressTest(directory: string): Promise<void> {
  if (options.volume) checkVolumeSize(options.volume)
  const scenarios = Object.entries(SCENARIOS).filter(
    ([name]) => options.scenario?.includes(name) ?? true
  )
  const totalCounts = {
    kill: options.kills,
    'cache-purge': options.otherFaults,
    'full-disk': options.volume ? options.otherFaults : 0,
  }
  const results = { passed: 0, failed: 0 }

  for (const [scenarioIndex, [name, scenario]] of scenarios.entries()) {
    const setup = await prepareScenario(name, scenario, join(directory, name))
    const durationMs = await runRound(setup, null, 0)
    for (const faultName of Object.keys(FAULTS) as (keyof typeof FAULTS)[]) {
      const numRuns = Math.ceil(totalCounts[faultName] / scenarios.length)
      const delays = fc.noBias(fc.nat(Math.round(durationMs)))
      for (const delayMs of fc.sample(delays, { numRuns, seed: options.seed + scenarioIndex })) {
        try {
          await runRound(setup, FAULTS[faultName], delayMs)
          results.passed += 1
        } catch (error) {
          results.failed += 1
          console.error(`FAIL ${name}, ${faultName} after ${delayMs} ms:`, error)
        }
      }
      console.log(`${name}: ${numRuns} × ${faultName} within ${Math.round(durationMs)} ms`)
    }
  }
  console.log(`${results.passed} passed, ${results.failed} failed`)
  process.exitCode = results.failed > 0 ? 1 : 0
}

const directory = mkdtempSync(join(tmpdir(), 'tonewell-stress-'))
void runStressTest(directory).finally(() => rmSync(directory, { recursive: true }))
