import { queryNumber } from '@/database/rows'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { listSuggestions, type Suggestion } from './suggestion'

interface SuggestionState {
  suggestions: Suggestion[]
  isQueued: boolean
  hasFailed: boolean
}

export function useSuggestions(recordingId: string): SuggestionState {
  const { data } = useDatabaseQuery({
    queryKey: ['suggestions', recordingId],
    tables: ['suggestions', 'jobs', 'recordings'],
    async queryFn({ database }): Promise<SuggestionState> {
      const hasRow = async (table: string, kind: string): Promise<boolean> => {
        const sql = `SELECT count(*) FROM ${table} WHERE recording_id = ? AND kind = ?`
        return (await queryNumber(database, sql, [recordingId, kind])) > 0
      }
      return {
        isQueued: await hasRow('jobs', 'suggest'),
        hasFailed: await hasRow('suggestions', 'failure'),
        suggestions: await listSuggestions(database, recordingId),
      }
    },
  })
  return data ?? { suggestions: [], isQueued: false, hasFailed: false }
}

/** False without a transcript, and where the device has no model for its language. */
export function useCanSuggest(languageTag: string | undefined): boolean {
  const { data } = useDatabaseQuery({
    queryKey: ['can-suggest', languageTag],
    tables: ['transcripts'],
    queryFn: async ({ summarizer }) =>
      languageTag !== undefined && summarizer.supportsLanguage(languageTag),
  })
  return data ?? false
}
