import {
  AudioManager,
  PlaybackNotificationManager,
  type AudioBufferQueueSourceNode,
  type AudioContext,
  type GainNode,
} from 'react-native-audio-api'
import type { AudioOutput, OutputEvent } from '@/services/audioOutput'
import { SAMPLE_RATE } from '@/services/pcm'
import type { Unsubscribe } from '@/services/task'
import { activatePlayback, deactivatePlayback, suspendPlayback } from './audio/audioSession'
import { createOutputStream, type TrackQueue } from './audio/createOutputStream'
import { createLockScreenUpdater } from './audio/lockScreenControls'

/** The node that sums all streams, and the sources that have started on it. */
interface Mixer {
  node: GainNode
  startedSources: AudioBufferQueueSourceNode[]
}

function createMixer(context: AudioContext): Mixer {
  const node = context.createGain()
  node.connect(context.destination)
  return { node, startedSources: [] }
}

function createTrackQueue(
  context: AudioContext,
  mixer: Mixer,
  speed: number,
  onBlockEnded: (() => void) | null
): TrackQueue {
  const source = context.createBufferQueueSource({ pitchCorrection: speed !== 1 })
  const gainNode = context.createGain()
  source.playbackRate.value = speed
  source.onBufferEnded = onBlockEnded
  source.connect(gainNode)
  gainNode.connect(mixer.node)

  return {
    gain: gainNode.gain,
    enqueueBlock(samples) {
      const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE)
      // `copyToChannel` would copy the whole underlying ArrayBuffer, not the view.
      buffer.getChannelData(0).set(samples)
      source.enqueueBuffer(buffer)
    },
    start(time) {
      mixer.startedSources.push(source)
      // The default offset of `start` fails the library's own validation.
      source.start(time, 0)
    },
    stop: (time) => source.stop(time),
    // The library holds the listener strongly, and its closure keeps the source from being collected.
    removeListener() {
      source.onBufferEnded = null
    },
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
  let mixer: Mixer | null = null

  /** Drops all streams, so that none plays the rest of its fade-out when the clock restarts. */
  function disconnectMixer(): void {
    // A disconnected source never reaches its stop time, at which the library would free its blocks.
    mixer?.startedSources.forEach((source) => source.clearBuffers())
    mixer?.node.disconnect()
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
      const activeMixer = (mixer ??= createMixer(activeContext))
      return createOutputStream(activeContext, request, (onBlockEnded) =>
        createTrackQueue(activeContext, activeMixer, request.speed, onBlockEnded)
      )
    },
    setNowPlaying: createLockScreenUpdater(),
    subscribeToEvents,
  }
}
