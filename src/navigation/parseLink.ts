import type { RouteParameters } from './routes'

export const LINK_PREFIX = 'tonewell://'

interface LinkedRoute {
  name: keyof RouteParameters
  params?: object
}

const ROUTE_NAMES_BY_PATH = new Map<string, keyof RouteParameters>([
  ['record', 'Recorder'],
  ['profiles', 'Profiles'],
  ['settings', 'Settings'],
  ['pro', 'Paywall'],
])

/**
 * Returns the stack that a link's `path` opens, or undefined for an unknown path. The query is
 * ignored, so a link can pass no parameter that starts the microphone or any other action.
 */
export function parseLink(path: string): { routes: LinkedRoute[] } | undefined {
  const [screenPath = '', recordingId] = path.replace(/^\/+|[?#].*$/g, '').split('/')
  const library: LinkedRoute = { name: 'Library' }
  if (screenPath === '' || screenPath === 'library') return { routes: [library] }
  if (screenPath === 'recording' && recordingId) {
    return { routes: [library, { name: 'RecordingDetail', params: { recordingId } }] }
  }
  const name = ROUTE_NAMES_BY_PATH.get(screenPath)
  return name && { routes: [library, { name }] }
}
