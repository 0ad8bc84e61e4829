import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { XMLValidator } from 'fast-xml-parser'
import { findFiles, findNativeFiles, NODE_MODULES_DIRECTORY } from './nativeCheck'

const COMPONENT_PATTERN =
  /<(?:application|activity|service|receiver|provider)\s[^>]*?android:name="([^"]+)"/g
/** Skips `abc_` resources, which AppCompat defines. */
const RESOURCE_USE_PATTERN =
  /(?:[">]@|(?<![\w.])R\.)(string|drawable|mipmap|color|xml)[/.](?!abc_)(\w+)/g
const RESOURCE_VALUE_PATTERN = /<(string|color) name="(\w+)"/g

/** Finds malformed XML, manifest components without a class, and undefined resources. */
export async function checkAndroidProject(projectRoot: string): Promise<string[]> {
  const xmlPaths = findNativeFiles(projectRoot, 'android', /\/src\/.*\.xml$/)
  const manifestPaths = xmlPaths.filter((xmlPath) => xmlPath.endsWith('/AndroidManifest.xml'))
  const classPaths = [
    ...findNativeFiles(projectRoot, 'android', /\.kt$/),
    // The app manifest declares this library's foreground service.
    ...findFiles(path.join(NODE_MODULES_DIRECTORY, 'react-native-audio-api/android'), /\.kt$/),
  ]
  return [
    ...xmlPaths.flatMap(findXmlProblems),
    ...manifestPaths.flatMap((manifestPath) => findMissingClasses(manifestPath, classPaths)),
    ...findUndefinedResources(findNativeFiles(projectRoot, 'android', /\/android\/.*\/main\//)),
  ]
}

function findXmlProblems(xmlPath: string): string[] {
  const result = XMLValidator.validate(readFileSync(xmlPath, 'utf8'))
  return result === true ? [] : [`${xmlPath}:${result.err.line}: ${result.err.msg}`]
}

function findMissingClasses(manifestPath: string, classPaths: string[]): string[] {
  const gradlePath = path.resolve(manifestPath, '../../../build.gradle')
  const gradleText = existsSync(gradlePath) ? readFileSync(gradlePath, 'utf8') : ''
  const namespace = gradleText.match(/namespace\s*=?\s*["']([\w.]+)["']/)?.[1] ?? ''
  return [...readFileSync(manifestPath, 'utf8').matchAll(COMPONENT_PATTERN)]
    .map(([, name = '']) => (name.startsWith('.') ? namespace + name : name))
    .filter((className) => !classPaths.some((classPath) => definesClass(classPath, className)))
    .map((className) => `${manifestPath} declares ${className}, which has no class`)
}

function definesClass(sourcePath: string, qualifiedName: string): boolean {
  if (!sourcePath.endsWith(`/${qualifiedName.replaceAll('.', '/')}.kt`)) return false
  const separatorIndex = qualifiedName.lastIndexOf('.')
  const source = readFileSync(sourcePath, 'utf8')
  return (
    source.includes(`package ${qualifiedName.slice(0, separatorIndex)}\n`) &&
    new RegExp(`class ${qualifiedName.slice(separatorIndex + 1)}\\b`).test(source)
  )
}

function findUndefinedResources(filePaths: string[]): string[] {
  const definedResources = new Set(filePaths.flatMap(listDefinedResources))
  return filePaths
    .filter((filePath) => /\.(kt|xml)$/.test(filePath))
    .flatMap((filePath) =>
      [...readFileSync(filePath, 'utf8').matchAll(RESOURCE_USE_PATTERN)]
        .map(([, type, name]) => `${type}/${name}`)
        .filter((resource) => !definedResources.has(resource))
        .map((resource) => `${filePath} uses the undefined resource ${resource}`)
    )
}

/** Returns resources as "type/name". A value counts only in the default `values` directory. */
function listDefinedResources(filePath: string): string[] {
  const [, type, qualifier, name] = filePath.match(/\/res\/([a-z]+)(-[^/]+)?\/(\w+)\.\w+$/) ?? []
  if (!type) return []
  if (type !== 'values') return [`${type}/${name}`]
  if (qualifier) return []
  return [...readFileSync(filePath, 'utf8').matchAll(RESOURCE_VALUE_PATTERN)].map(
    ([, valueType, valueName]) => `${valueType}/${valueName}`
  )
}
