import { idRowSchema, JSON_LIST, queryRows } from '@/database/rows'
import { UserFacingError } from '@/features/errors/userFacingError'
import { buildFilterCondition, type LibraryFilter } from '@/features/library/libraryFilter'
import { NEWEST_FIRST, queryLibraryItems, type LibraryItem } from '@/features/library/libraryItems'
import { i18n } from '@/i18n'
import type { Database } from '@/services/database'
import { countCharacters } from '@/utils/text'
import { findMoments, type Moments } from './findMoments'
import { normalizeSearchText, splitTokens } from './searchTokens'

export const MAX_SEARCH_LENGTH = 200
export const SEARCH_PAGE_SIZE = 15
const INITIAL_MOMENT_COUNT = 3

export interface SearchResult extends Moments {
  id: string
  item: LibraryItem
}

/**
 * Matches the phrase in a transcript, or all its words in the title and tags. The last word can be
 * incomplete. Tokens hold no quote or operator, so the user's text cannot become FTS5 syntax.
 */
function buildMatchExpression(tokens: string[]): string {
  const eachToken = tokens.map((token) => `"${token}" *`).join(' AND ')
  return `transcript : "${tokens.join(' ')}" * OR {title tags} : (${eachToken})`
}

/** Returns one page of the matching recordings, newest first, each with its first moments. */
export async function searchLibrary(
  database: Database,
  searchText: string,
  filter: LibraryFilter,
  offset = 0
): Promise<SearchResult[]> {
  const searchLength = countCharacters(searchText)
  if (searchLength > MAX_SEARCH_LENGTH) {
    throw new UserFacingError(
      `searchLength (${searchLength}) exceeds ${MAX_SEARCH_LENGTH}`,
      i18n.t('search:tooLong', { limit: MAX_SEARCH_LENGTH })
    )
  }
  const tokens = splitTokens(normalizeSearchText(searchText))
  if (tokens.length === 0) return []

  const condition = buildFilterCondition(filter)
  const matches = await queryRows(
    database,
    idRowSchema,
    `SELECT recordings.id FROM search_index
     CROSS JOIN search_documents ON search_documents.id = search_index.rowid
     CROSS JOIN recordings ON recordings.id = search_documents.recording_id
     WHERE ${condition.sql} AND search_index MATCH ?
     ORDER BY search_index.rowid DESC LIMIT ? OFFSET ?`,
    [...condition.parameters, buildMatchExpression(tokens), SEARCH_PAGE_SIZE, offset]
  )
  const items = await queryLibraryItems(
    database,
    `WHERE recordings.id IN ${JSON_LIST} ${NEWEST_FIRST}`,
    [JSON.stringify(matches.map((match) => match.id))]
  )
  return Promise.all(
    items.map(async (item) => ({
      id: item.id,
      item,
      ...(await findMoments(database, item.id, searchText, INITIAL_MOMENT_COUNT)),
    }))
  )
}
