import {
  AudioManager,
  PlaybackNotificationManager,
  type AudioContext,
  type GainNode,
} from 'react-native-audio-api'
import type { AudioOutput, OutputEvent } from '@/services/audioOutput'
import { SAMPLE_RATE } from '@/services/pcm'
import type { Unsubscribe } from '@/services/task'
import { activatePlayback, deactivatePlayback, suspendPlayback } from './audio/audioSession'
import { createOutputStream, type TrackQueue } from './audio/createOutputStream'
import { createLockScreenUpdater } from './audio/lockScreenControls'

function createTrackQueue(
  context: AudioContext,
  mixer: GainNode,
  speed: number,
  onBlockEnded: (() => void) | null
): TrackQueue {
  const source = context.createBufferQueueSource({ pitchCorrection: speed !== 1 })
  const gainNode = context.createGain()
  source.playbackRate.value = speed
  source.onBufferEnded = onBlockEnded
  source.connect(gainNode)
  gainNode.connect(mixer)

  return {
    gain: gainNode.gain,
    enqueueBlock(samples) {
      const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE)
      // `copyToChannel` would copy the whole underlying ArrayBuffer, not the view.
      buffer.getChannelData(0).set(samples)
      source.enqueueBuffer(buffer)
    },
    // The default offset of `start` fails the library's own validation.
    start: (time) => source.start(time, 0),
    stop: (time) => source.stop(time),
  }
}

function subscribeToEvents(listener: (event: OutputEvent) => void): Unsubscribe {
  const controls = PlaybackNotificationManager
  const pause = (): void => listener({ type: 'pause' })
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') pause()
    }),
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') pause()
    }),
    controls.addEventListener('playbackNotificationPlay', () => listener({ type: 'play' })),
    controls.addEventListener('playbackNotificationPause', pause),
    controls.addEventListener('playbackNotificationSkipForward', ({ value }) =>
      listener({ type: 'skip', offsetMs: value * 1000 })
    ),
    controls.addEventListener('playbackNotificationSkipBackward', ({ value }) =>
      listener({ type: 'skip', offsetMs: -value * 1000 })
    ),
    controls.addEventListener('playbackNotificationSeekTo', ({ value }) =>
      listener({ type: 'seek', positionMs: value * 1000 })
    ),
  ]
  return () => subscriptions.forEach((subscription) => subscription.remove())
}

export function createAudioOutput(): AudioOutput {
  let context: AudioContext | null = null
  let mixer: GainNode | null = null

  /** Drops all streams, so that none plays the rest of its fade-out when the clock restarts. */
  function disconnectMixer(): void {
    mixer?.disconnect()
    mixer = null
  }

  return {
    async activate() {
      context = await activatePlayback()
    },
    suspend() {
      disconnectMixer()
      return suspendPlayback()
    },
    deactivate() {
      disconnectMixer()
      return deactivatePlayback()
    },
    getTimeMs: () => (context?.currentTime ?? 0) * 1000,
    openStream(request) {
      const activeContext = context
      if (!activeContext) throw new Error('openStream was called before activate')
      if (!mixer) {
        mixer = activeContext.createGain()
        mixer.connect(activeContext.destination)
      }
      const activeMixer = mixer
      return createOutputStream(activeContext, request, (onBlockEnded) =>
        createTrackQueue(activeContext, activeMixer, request.speed, onBlockEnded)
      )
    },
    setNowPlaying: createLockScreenUpdater(),
    subscribeToEvents,
  }
}
