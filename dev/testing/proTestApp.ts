import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { listProfiles } from '@/features/profiles/profile'
import { createTestApp } from './createTestApp'
import { grantPro } from './grantPro'

/** The clock advances on each reading, so that no two writes share a time. */
export async function createProApp(): Promise<HeadlessApp> {
  let timeMs = 1000
  const app = await createTestApp({
    overrideServices: () => ({ clock: { getTimeMs: () => ++timeMs } }),
  })
  await grantPro(app)
  return app
}

export async function listProfileNames(app: HeadlessApp): Promise<string[]> {
  return (await listProfiles(app.database)).map((profile) => profile.name)
}

export function listDefaultNames(app: HeadlessApp): Promise<unknown[]> {
  return app.database.executeQuery('SELECT name FROM profiles WHERE is_default')
}
