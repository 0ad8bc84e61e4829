import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { TranscriptionLanguage } from '@/services/speech'

/** The installed languages first, each group by name. */
export function useLanguages(): UseQueryResult<TranscriptionLanguage[]> {
  const { transcriber } = useRuntime()
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- The service never changes.
  return useQuery({
    queryKey: ['transcription-languages'],
    queryFn: async () =>
      [...(await transcriber.listLanguages())].sort(
        (first, second) =>
          Number(second.isInstalled) - Number(first.isInstalled) ||
          first.name.localeCompare(second.name)
      ),
    // The system installs and removes models by itself.
    staleTime: 0,
  })
}
