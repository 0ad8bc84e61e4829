import { readFileSync } from 'node:fs'
import swiftLanguage from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'
import { findNativeFiles } from './nativeCheck'

registerDynamicLanguage({ swift: swiftLanguage })

/**
 * Parses every hand-written Swift file. The grammar wrongly rejects typed throws,
 * `nonisolated(unsafe)` and `()` as an argument, so the project avoids them.
 */
export async function checkSwiftSyntax(projectRoot: string): Promise<string[]> {
  return findNativeFiles(projectRoot, 'ios', /\.swift$/)
    .filter((filePath) => !filePath.includes('/nitrogen/generated/'))
    .flatMap((filePath) =>
      findInvalidNodes(parse('swift', readFileSync(filePath, 'utf8')).root()).map(
        (node) =>
          `${filePath}:${node.range().start.line + 1}: syntax error: ` +
          (node.text().split('\n')[0] || `missing ${node.kind()}`)
      )
    )
}

/** The parser recovers either with an ERROR node or by inserting an empty token. */
function findInvalidNodes(parent: SgNode): SgNode[] {
  if (parent.kind() === 'ERROR') return [parent]
  return parent.children().flatMap((node) => (node.text() === '' ? [node] : findInvalidNodes(node)))
}
