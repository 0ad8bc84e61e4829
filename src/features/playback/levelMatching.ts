import type { Levels } from '@/services/audioProcessor'
import { listTracks, type PlayerSide, type PlayerSource } from './playerSource'

/** Leaves room for inter-sample peaks. The phone's output rescales any block above full scale. */
const CEILING_DB = -1

/**
 * Returns the gain of each track in dB. The quieter track is raised to the louder one, and then
 * both are attenuated equally if either would clip. A silent track is not raised.
 */
export function computeMatchingGainsDb(trackLevels: Levels[]): number[] {
  const loudestLufs = Math.max(...trackLevels.map((levels) => levels.loudnessLufs ?? -Infinity))
  const raisedTracks = trackLevels.map(({ loudnessLufs, peakDb }) => {
    const gainDb = loudnessLufs === null ? 0 : loudestLufs - loudnessLufs
    return { gainDb, peakDb: peakDb + gainDb }
  })
  const excessDb = Math.max(0, ...raisedTracks.map((track) => track.peakDb - CEILING_DB))
  return raisedTracks.map((track) => track.gainDb - excessDb)
}

/** Returns the linear gains that make only `side` audible, or the original if it is the only track. */
export function computeTrackGains(source: PlayerSource, side: PlayerSide): number[] {
  const audibleIndex = side === 'enhanced' && source.enhanced ? 1 : 0
  const gainsDb = computeMatchingGainsDb(listTracks(source).map((track) => track.levels))
  return gainsDb.map((gainDb, index) => (index === audibleIndex ? 10 ** (gainDb / 20) : 0))
}
