import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { exportArchive } from '@/features/archive/exportArchive'
import { createTestApp, createTestDirectory } from './createTestApp'
import { addEveryKindOfItem } from './testLibrary'

/** Exports a library with every kind of item. `id` is that of its main recording. */
export async function exportTestLibrary(): Promise<{
  source: HeadlessApp
  id: string
  path: string
}> {
  const source = await createTestApp()
  const id = await addEveryKindOfItem(source)
  return { source, id, path: (await exportArchive(source)).path }
}

/** Returns a new directory with the content of the archive. */
export async function extractTestArchive(app: HeadlessApp, path: string): Promise<string> {
  const directory = createTestDirectory()
  await app.zipArchiver.extractArchive(path, directory)
  return directory
}
