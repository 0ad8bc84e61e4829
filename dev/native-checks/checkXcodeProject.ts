import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { parse } from '@bacons/xcode/json'
import { findFiles } from './nativeCheck'

interface ProjectObject {
  isa: string
  name?: string
  path?: string
  sourceTree?: string
  children?: string[]
  mainGroup?: string
  buildPhases?: string[]
  files?: string[]
  fileRef?: string
  buildSettings?: Record<string, string | undefined>
}

type ProjectObjects = Record<string, ProjectObject | undefined>

const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g
const PATH_SETTINGS = ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS']
const TARGET_MEMBER_PATTERN = /^.*?\.(swift|mm?|storyboard|xcstrings|xcprivacy|xcassets)(?=$|\/)/

/** Finds dangling references, and files under ios/ that their target does not build. */
export async function checkXcodeProject(projectRoot: string): Promise<string[]> {
  const iosDirectory = path.join(projectRoot, 'ios')
  const projectText = readFileSync(
    path.join(iosDirectory, 'Tonewell.xcodeproj/project.pbxproj'),
    'utf8'
  )
  const project = parse(projectText)
  const objects = project.objects as ProjectObjects
  const filePaths = new Map(
    resolveFilePaths(objects, objects[project.rootObject ?? '']?.mainGroup ?? '', '')
  )

  const undefinedIds = [...new Set(projectText.match(OBJECT_ID_PATTERN))].filter(
    (id) => !objects[id]
  )
  const settingPaths = Object.values(objects).flatMap((object) =>
    PATH_SETTINGS.flatMap((name) => object?.buildSettings?.[name] ?? [])
  )
  const missingPaths = [...new Set([...filePaths.values(), ...settingPaths])].filter(
    (filePath) => !filePath.startsWith('Pods/') && !existsSync(path.join(iosDirectory, filePath))
  )

  return [
    ...undefinedIds.map((id) => `project.pbxproj refers to the undefined object ${id}`),
    ...missingPaths.map((filePath) => `project.pbxproj refers to the missing file ${filePath}`),
    ...findMembershipProblems(iosDirectory, listTargetFiles(objects, filePaths)),
  ]
}

/** Returns each file reference under `objectId`, with its path relative to ios/. */
function resolveFilePaths(
  objects: ProjectObjects,
  objectId: string,
  parentPath: string
): [string, string][] {
  const object = objects[objectId]
  if (object?.sourceTree !== '<group>') return []
  const objectPath = path.join(parentPath, object.path ?? '')
  if (!object.children) return [[objectId, objectPath]]
  return object.children.flatMap((childId) => resolveFilePaths(objects, childId, objectPath))
}

/** Returns the paths in the build phases of each target, by target name. */
function listTargetFiles(
  objects: ProjectObjects,
  filePaths: Map<string, string>
): Map<string, string[]> {
  const targets = Object.values(objects).filter((object) => object?.isa === 'PBXNativeTarget')
  return new Map(
    targets.map((target) => [
      target?.name ?? '',
      (target?.buildPhases ?? [])
        .flatMap((phaseId) => objects[phaseId]?.files ?? [])
        .flatMap((buildFileId) => filePaths.get(objects[buildFileId]?.fileRef ?? '') ?? []),
    ])
  )
}

/** A file in ios/NAME belongs to the target NAME. Any other file belongs to at least one target. */
function findMembershipProblems(
  iosDirectory: string,
  targetFiles: Map<string, string[]>
): string[] {
  const memberPaths = findFiles(iosDirectory, TARGET_MEMBER_PATTERN).flatMap(
    (filePath) => path.relative(iosDirectory, filePath).match(TARGET_MEMBER_PATTERN)?.[0] ?? []
  )
  return [...new Set(memberPaths)]
    .filter((memberPath) => {
      const [directoryName = ''] = memberPath.split('/')
      const builtPaths = targetFiles.get(directoryName) ?? [...targetFiles.values()].flat()
      return !builtPaths.includes(memberPath)
    })
    .map((memberPath) => `ios/${memberPath} is missing from its Xcode target`)
}
