import type { RouteParameters } from './routes'

interface LinkedRoute {
  name: keyof RouteParameters
  params?: object
}

const LINK_PATTERN = /^tonewell:\/\/([a-z]+)(?:\/([\w-]+))?\/?(?:[?#].*)?$/

const ROUTE_NAMES_BY_PATH = new Map<string, keyof RouteParameters>([
  ['record', 'Recorder'],
  ['profiles', 'Profiles'],
  ['settings', 'Settings'],
  ['pro', 'Paywall'],
])

/**
 * Returns the route that `url` opens, or null. The query is ignored, so a link can pass no
 * parameter that starts the microphone or any other action.
 */
export function parseLink(url: string): LinkedRoute | null {
  const [, screenPath = '', recordingId] = LINK_PATTERN.exec(url) ?? []
  if (screenPath === 'recording' && recordingId)
    return { name: 'RecordingDetail', params: { recordingId } }
  const name = ROUTE_NAMES_BY_PATH.get(screenPath)
  return name ? { name } : null
}
