import { parseTypedName } from '@/features/errors/parseTypedName'
import { i18n } from '@/i18n'
import type { Database } from '@/services/database'
import { MAX_TITLE_LENGTH } from './limits'

export async function renameRecording(
  database: Database,
  recordingId: string,
  typedTitle: string
): Promise<void> {
  const title = parseTypedName(
    typedTitle,
    MAX_TITLE_LENGTH,
    i18n.t('errors:titleLength', { limit: MAX_TITLE_LENGTH })
  )
  await database.executeBatch([
    {
      sql: 'UPDATE recordings SET title = ?, has_custom_title = 1 WHERE id = ?',
      parameters: [title, recordingId],
    },
  ])
}

export async function setFavorite(
  database: Database,
  recordingId: string,
  isFavorite: boolean
): Promise<void> {
  await database.executeBatch([
    {
      sql: 'UPDATE recordings SET is_favorite = ? WHERE id = ?',
      parameters: [Number(isFavorite), recordingId],
    },
  ])
}
