import type { AudioProcessor } from '@/services/audioProcessor'
import { ServiceError } from '@/services/serviceError'
import type { FakeEnvironment } from './fakeEnvironment'
import { overrideMethods } from './overrideMethods'
import { waitWhileStalled } from './waitWhileStalled'

/** The real engine, except that a render copies its input, stalls or fails on request. */
export function createFakeAudioProcessor({
  audioProcessor,
  fileSystem,
  controls,
}: FakeEnvironment): AudioProcessor {
  return overrideMethods(audioProcessor, {
    async renderAudio(request, options) {
      await waitWhileStalled(controls, 'audioProcessor', options)
      const mode = controls.getState().audioProcessor
      if (mode === 'failing')
        throw new ServiceError('failed', 'The audioProcessor control is failing')
      if (mode !== 'copying') return audioProcessor.renderAudio(request, options)

      const { source } = request.plan
      const levels = await audioProcessor.analyzeSource({ source, outputPath: request.outputPath })
      await fileSystem.copyFile(source.path, request.outputPath)
      const pcm = { ...source, path: request.outputPath }
      return { pcm, enhancedLevels: levels, originalLevels: levels }
    },
    async exportAudio(request, options) {
      await waitWhileStalled(controls, 'audioProcessor', options)
      return audioProcessor.exportAudio(request, options)
    },
  })
}
