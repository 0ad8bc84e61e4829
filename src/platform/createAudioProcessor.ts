import {
  createAudioProcessor as createEngineProcessor,
  createFileOperations,
  type AudioEngine,
  type FileOperations,
} from '@tonewell/audio-engine'
import { NitroModules } from 'react-native-nitro-modules'

import type { AudioProcessor } from '@/services/audioProcessor'

const engine = NitroModules.createHybridObject<AudioEngine>('AudioEngine')

export function createAudioProcessor(): AudioProcessor {
  return createEngineProcessor(engine)
}

export function createEngineFileOperations(): FileOperations {
  return createFileOperations(engine)
}
