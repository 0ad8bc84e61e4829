import path from 'node:path'
import { findNativeFiles, runCommand } from './nativeCheck'

export function checkKotlinSyntax(projectRoot: string): Promise<string[]> {
  return runCommand(
    'ktlint',
    [
      '--log-level=error',
      `--editorconfig=${path.join(__dirname, 'ktlint.editorconfig')}`,
      ...findNativeFiles(projectRoot, 'android', /\.kt$/),
    ],
    projectRoot
  )
}
