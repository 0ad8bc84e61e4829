import { recognizer, summaryModel, voiceEngine } from '@tonewell/speech'
import { Platform } from 'react-native'
import { ServiceError } from '@/services/serviceError'
import type { Services } from '@/services/services'
import { throwIfAborted, type TaskOptions } from '@/services/task'
import { rethrowAsServiceError } from '@/services/translateNativeError'
import { createId } from '@/utils/createId'

/** Rejects as soon as `signal` aborts, because a system call such as a download may not stop. */
async function runNativeTask<Result>(
  nativeObject: { cancelTask(taskId: string): void },
  startTask: (taskId: string) => Promise<Result>,
  { signal }: TaskOptions = {}
): Promise<Result> {
  throwIfAborted(signal)
  const taskId = createId()
  return new Promise((resolve, reject) => {
    function cancelTask(): void {
      nativeObject.cancelTask(taskId)
      reject(new ServiceError('cancelled', `taskId (${taskId}) was cancelled`))
    }
    signal?.addEventListener('abort', cancelTask)
    startTask(taskId)
      .catch(rethrowAsServiceError)
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', cancelTask))
  })
}

export function createSpeechServices(): Pick<
  Services,
  'transcriber' | 'synthesizer' | 'summarizer'
> {
  return {
    transcriber: {
      // Android may give no word times, so its chunks are about a sentence long.
      preferredChunkDurationMs: Platform.OS === 'android' ? 3000 : 60_000,
      listLanguages: () => recognizer.listLanguages().catch(rethrowAsServiceError),
      hasPermission: async () => recognizer.hasPermission(),
      downloadLanguage: (languageTag, options) =>
        runNativeTask(
          recognizer,
          (taskId) =>
            recognizer.downloadLanguage(taskId, languageTag, (fraction) =>
              options?.onProgress?.(fraction)
            ),
          options
        ),
      transcribeFile: ({ path, languageTag, offsetMs }, options) =>
        runNativeTask(
          recognizer,
          (taskId) => recognizer.transcribeFile(taskId, path, languageTag, offsetMs),
          options
        ),
    },
    synthesizer: {
      listVoices: () => voiceEngine.listVoices().catch(rethrowAsServiceError),
      speakToFile: ({ text, voiceId, outputPath }, options) =>
        runNativeTask(
          voiceEngine,
          (taskId) => voiceEngine.speakText(taskId, text, voiceId, outputPath),
          options
        ),
      speakAloud: ({ text, voiceId }, options) =>
        runNativeTask(
          voiceEngine,
          (taskId) => voiceEngine.speakText(taskId, text, voiceId),
          options
        ),
    },
    summarizer: {
      supportsLanguage: async (languageTag) => summaryModel?.supportsLanguage(languageTag) ?? false,
      async summarizeText({ instructions, text }, options) {
        const model = summaryModel
        if (!model) throw new ServiceError('failed', 'Android has no summary model')
        return runNativeTask(
          model,
          (taskId) => model.summarizeText(taskId, instructions, text),
          options
        )
      },
    },
  }
}
