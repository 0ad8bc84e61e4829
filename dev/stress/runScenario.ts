import { startHeadlessApp } from '@dev/host/startHeadlessApp'
import { UserFacingError } from '@/features/errors/userFacingError'
import { ServiceError } from '@/services/serviceError'
import { SCENARIOS } from './scenarios'

/** The process that the stress test disturbs. It prints each progress value from 0, and then any error code. */
async function runScenario(
  scenarioName = '',
  rootDirectory = '',
  inputDirectory = ''
): Promise<void> {
  const app = await startHeadlessApp({ rootDirectory })
  console.log(0)
  try {
    await SCENARIOS[scenarioName]?.runOperation({ app, inputDirectory }, console.log)
  } catch (error) {
    // A disturbed operation may fail, but only with an error that the app can explain.
    if (!(error instanceof ServiceError || error instanceof UserFacingError)) throw error
    console.log(error instanceof ServiceError ? error.code : 'refused')
  }
  await app.jobQueue.waitUntilIdle()
  await app.stop()
}

void runScenario(...process.argv.slice(2))
