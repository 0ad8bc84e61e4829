import { convertMsToFrames, SAMPLE_RATE } from '@/services/pcm'
import { ServiceError } from '@/services/serviceError'
import type { SpeechRequest, Synthesizer, SystemVoice } from '@/services/speech'
import { throwIfAborted, type TaskOptions } from '@/services/task'
import type { FakeEnvironment } from './fakeEnvironment'
import { encodeWav } from './generatedAudio'
import { waitWhileStalled } from './waitWhileStalled'

const TONE_FREQUENCY_HZ = 220
const MS_PER_CHARACTER = { normal: 55, slow: 110 }
/** System voices surround their speech with silence. */
const PADDING_MS = 300
const PREVIEW_DURATION_MS = 2000

function buildVoice(name: string, languageTag: string, languageName: string): SystemVoice {
  return {
    id: name.toLowerCase(),
    name,
    languageTag,
    languageName,
    quality: 1,
    isInstalled: true,
    requiresNetwork: false,
    isPersonal: false,
    isNovelty: false,
  }
}

function generateTone(durationMs: number): Float32Array {
  const paddingFrameCount = convertMsToFrames(PADDING_MS)
  const frameCount = convertMsToFrames(durationMs)
  const samples = new Float32Array(frameCount + 2 * paddingFrameCount)
  for (let frame = 0; frame < frameCount; frame++) {
    samples[paddingFrameCount + frame] =
      0.2 * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * frame) / SAMPLE_RATE)
  }
  return samples
}

/** Speaks each text as a tone whose duration follows the length of the text. */
export class FakeSynthesizer implements Synthesizer {
  voices: SystemVoice[] = [
    buildVoice('Amélie', 'fr-CA', 'French (Canada)'),
    buildVoice('Ava', 'en-US', 'English (United States)'),
    buildVoice('Daniel', 'en-GB', 'English (United Kingdom)'),
    buildVoice('Karen', 'en-AU', 'English (Australia)'),
    buildVoice('Rishi', 'en-IN', 'English (India)'),
    buildVoice('Thomas', 'fr-FR', 'French (France)'),
  ]
  readonly requests: SpeechRequest[] = []

  constructor(readonly environment: FakeEnvironment) {}

  async listVoices(): Promise<SystemVoice[]> {
    return this.environment.controls.getState().synthesizer === 'no-voices' ? [] : this.voices
  }

  async speakToFile(
    request: SpeechRequest & { outputPath: string },
    options?: TaskOptions
  ): Promise<void> {
    const { controls, fileSystem } = this.environment
    await this.acceptRequest(request, options)
    const pace = controls.getState().synthesizer === 'slow-voice' ? 'slow' : 'normal'
    const samples = generateTone(request.text.length * MS_PER_CHARACTER[pace])
    await fileSystem.deletePath(request.outputPath)
    await fileSystem.appendBytes(request.outputPath, encodeWav(samples))
  }

  async speakAloud(request: SpeechRequest, options: TaskOptions = {}): Promise<void> {
    await this.acceptRequest(request, options)
    await new Promise<void>((resolve) => setTimeout(resolve, PREVIEW_DURATION_MS))
    throwIfAborted(options.signal)
  }

  private async acceptRequest(request: SpeechRequest, options?: TaskOptions): Promise<void> {
    const { controls } = this.environment
    this.requests.push(request)
    await waitWhileStalled(controls, 'synthesizer', options)
    if (controls.getState().synthesizer === 'failing') {
      throw new ServiceError('failed', 'The synthesizer control is set to failing')
    }
  }
}
