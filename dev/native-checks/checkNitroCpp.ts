import { mkdirSync, readFileSync, symlinkSync } from 'node:fs'
import path from 'node:path'
import {
  findFiles,
  findNitroModules,
  NODE_MODULES_DIRECTORY,
  runCommand,
  withTemporaryDirectory,
} from './nativeCheck'

const REACT_COMMON_DIRECTORY = path.join(NODE_MODULES_DIRECTORY, 'react-native/ReactCommon')

/** These sources need the headers of a phone SDK. */
const PLATFORM_DIRECTORY_PATTERN = /(^|\/)(ios|android)\//
const NITRO_INCLUDE_PATTERN = /#include (<NitroModules\/|".*Hybrid\w+\.hpp")/

/** Type-checks the generated C++ specs, and every portable source that includes a Nitro header. */
export function checkNitroCpp(projectRoot: string): Promise<string[]> {
  return withTemporaryDirectory(async (includeDirectory) => {
    linkNitroHeaders(includeDirectory)
    const problems = await Promise.all(
      findNitroModules(projectRoot).map((moduleDirectory) =>
        typeCheckModule(moduleDirectory, includeDirectory)
      )
    )
    return problems.flat()
  })
}

/** CocoaPods and Prefab both publish Nitro's headers flat, as <NitroModules/Name.hpp>. */
function linkNitroHeaders(includeDirectory: string): void {
  const headerDirectory = path.join(includeDirectory, 'NitroModules')
  mkdirSync(headerDirectory)
  const nitroDirectory = path.join(NODE_MODULES_DIRECTORY, 'react-native-nitro-modules/cpp')
  for (const headerPath of findFiles(nitroDirectory, /\.hpp$/)) {
    symlinkSync(headerPath, path.join(headerDirectory, path.basename(headerPath)))
  }
}

function typeCheckModule(moduleDirectory: string, includeDirectory: string): Promise<string[]> {
  const sourcePaths = findFiles(moduleDirectory, /\.cpp$/).filter(
    (sourcePath) =>
      !PLATFORM_DIRECTORY_PATTERN.test(path.relative(moduleDirectory, sourcePath)) &&
      NITRO_INCLUDE_PATTERN.test(readFileSync(sourcePath, 'utf8'))
  )
  const includeDirectories = [
    includeDirectory,
    REACT_COMMON_DIRECTORY,
    path.join(REACT_COMMON_DIRECTORY, 'jsi'),
    path.join(REACT_COMMON_DIRECTORY, 'callinvoker'),
    path.join(moduleDirectory, 'cpp'),
    path.join(moduleDirectory, 'nitrogen/generated/shared/c++'),
  ]
  return runCommand('clang++', [
    ...['-std=c++20', '-fsyntax-only'],
    ...includeDirectories.map((directory) => `-I${directory}`),
    ...sourcePaths,
  ])
}
