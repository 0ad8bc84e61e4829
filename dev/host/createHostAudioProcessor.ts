import { createAudioProcessor, type EngineSettings } from '@tonewell/audio-engine'

import type { AudioProcessor } from '@/services/audioProcessor'
import { loadHostBinding } from '@dev/engine/loadHostBinding'

/** Returns the real engine, as built by `npm run build:engine`. */
export function createHostAudioProcessor(settings?: EngineSettings): AudioProcessor {
  return createAudioProcessor(loadHostBinding(), settings)
}
