import { buildAddon } from './engineBuild'

buildAddon().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
