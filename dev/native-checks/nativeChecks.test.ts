import { cpSync, mkdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { beforeEach, describe, expect, it } from 'vitest'
import { createTestDirectory } from '@dev/testing/createTestApp'
import { checkAndroidProject } from './checkAndroidProject'
import { findDevModules } from './checkBundles'
import { checkNitroBindings } from './checkNitroBindings'
import { checkSwiftSyntax } from './checkSwiftSyntax'
import { checkXcodeProject } from './checkXcodeProject'
import { NODE_MODULES_DIRECTORY } from './nativeCheck'

const MODULE = 'modules/system-integration'
const KOTLIN_SOURCES = `${MODULE}/android/src/main/java/com/margelo/nitro/systemintegration`
const XCODE_PROJECT = 'ios/Tonewell.xcodeproj/project.pbxproj'

let projectRoot: string

beforeEach(() => {
  projectRoot = createTestDirectory()
  for (const directory of ['ios', 'android', MODULE, 'src/assets/fonts']) {
    mkdirSync(path.join(projectRoot, directory), { recursive: true })
    cpSync(path.join(NODE_MODULES_DIRECTORY, '..', directory), path.join(projectRoot, directory), {
      recursive: true,
      filter: (sourcePath) => !/\/(Pods|build|\.cxx|\.gradle)$/.test(sourcePath),
    })
  }
  symlinkSync(NODE_MODULES_DIRECTORY, path.join(projectRoot, 'node_modules'))
})

function replaceText(filePath: string, pattern: string | RegExp, replacement: string) {
  const absolutePath = path.join(projectRoot, filePath)
  writeFileSync(absolutePath, readFileSync(absolutePath, 'utf8').replace(pattern, replacement))
}

describe('the Swift check', () => {
  it.each([
    ['an unclosed call', 'RCTAppDependencyProvider()', 'RCTAppDependencyProvider('],
    ['an unclosed class', /\}\n$/, ''],
  ])('reports %s', async (_name, pattern, replacement) => {
    replaceText('ios/Tonewell/AppDelegate.swift', pattern, replacement)

    expect(await checkSwiftSyntax(projectRoot)).toContainEqual(
      expect.stringContaining('AppDelegate.swift')
    )
  })
})

describe('the Xcode check', () => {
  it('reports a source file that no target compiles', async () => {
    writeFileSync(path.join(projectRoot, 'ios/Tonewell/Extra.swift'), '')

    expect(await checkXcodeProject(projectRoot)).toEqual([
      'ios/Tonewell/Extra.swift is missing from its Xcode target',
    ])
  })

  it('reports a source file removed from its build phase', async () => {
    replaceText(XCODE_PROJECT, /\t+\w+ \/\* ShareView.swift in Sources \*\/,\n/, '')

    expect(await checkXcodeProject(projectRoot)).toEqual([
      'ios/TonewellShare/ShareView.swift is missing from its Xcode target',
    ])
  })

  it('reports a reference to a deleted file', async () => {
    rmSync(path.join(projectRoot, 'ios/Tonewell/SceneDelegate.swift'))

    expect(await checkXcodeProject(projectRoot)).toEqual([
      'project.pbxproj refers to the missing file Tonewell/SceneDelegate.swift',
    ])
  })

  it('reports a reference to an undefined object', async () => {
    replaceText(XCODE_PROJECT, /targetProxy = \w+/, `targetProxy = ${'F'.repeat(24)}`)

    expect(await checkXcodeProject(projectRoot)).toEqual([
      `project.pbxproj refers to the undefined object ${'F'.repeat(24)}`,
    ])
  })
})

describe('the Android check', () => {
  it('reports a manifest component without a class', async () => {
    replaceText(`${KOTLIN_SOURCES}/SyncService.kt`, 'class SyncService', 'class CloudService')

    expect(await checkAndroidProject(projectRoot)).toEqual([
      expect.stringContaining('systemintegration.SyncService, which has no class'),
    ])
  })

  it('reports an undefined resource', async () => {
    rmSync(path.join(projectRoot, 'android/app/src/main/res/xml/shortcuts.xml'))

    expect(await checkAndroidProject(projectRoot)).toEqual([
      expect.stringContaining('uses the undefined resource xml/shortcuts'),
    ])
  })

  it('reports malformed XML', async () => {
    replaceText('android/app/src/main/res/values/colors.xml', '</resources>', '')

    expect(await checkAndroidProject(projectRoot)).toEqual([expect.stringContaining('colors.xml')])
  })
})

it('reports bindings that are older than their spec', async () => {
  replaceText(
    `${MODULE}/src/RequestQueue.nitro.ts`,
    'listRequests()',
    'listRequests(limit: number)'
  )

  expect(await checkNitroBindings(projectRoot)).toEqual([
    expect.stringContaining('HybridRequestQueueSpec.swift'),
  ])
})

it("finds the project's dev modules in a bundle, but not a library's", () => {
  const sourcePaths = ['/app/src/App.tsx', '/app/dev/fakes/a.ts', '/app/node_modules/b/dev/c.js']

  expect(findDevModules('/app', sourcePaths)).toEqual(['dev/fakes/a.ts'])
})
