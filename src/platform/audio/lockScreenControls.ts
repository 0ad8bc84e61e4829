import { PlaybackNotificationManager, type PlaybackControlName } from 'react-native-audio-api'
import type { NowPlaying } from '@/services/audioOutput'
import { createTaskQueue } from '@/utils/createTaskQueue'
import { logError } from '@/utils/logError'

/** iOS enables every control by default, and Android none. */
const CONTROLS: [PlaybackControlName, boolean][] = [
  ['play', true],
  ['pause', true],
  ['skipBackward', true],
  ['skipForward', true],
  ['seekTo', true],
  ['previousTrack', false],
  ['nextTrack', false],
]

export function createLockScreenUpdater(): (nowPlaying: NowPlaying | null) => void {
  const enqueueTask = createTaskQueue()
  let isShown = false

  async function showControls(nowPlaying: NowPlaying): Promise<void> {
    await PlaybackNotificationManager.show({
      title: nowPlaying.title,
      artist: 'Tonewell',
      duration: nowPlaying.durationMs / 1000,
      elapsedTime: nowPlaying.positionMs / 1000,
      // iOS advances the elapsed time at this rate, whatever the state.
      speed: nowPlaying.isPlaying ? nowPlaying.speed : 0,
      state: nowPlaying.isPlaying ? 'playing' : 'paused',
    })
    if (isShown) return
    isShown = true
    for (const [name, isEnabled] of CONTROLS) {
      await PlaybackNotificationManager.enableControl(name, isEnabled)
    }
  }

  async function hideControls(): Promise<void> {
    if (isShown) await PlaybackNotificationManager.hide()
    isShown = false
  }

  return (nowPlaying) =>
    void enqueueTask(() => (nowPlaying ? showControls(nowPlaying) : hideControls())).catch(logError)
}
