import { z } from 'zod'
import { jsonColumn } from '@/database/rows'
import { ServiceError } from '@/services/serviceError'

/** Sends an authorized GET request to version 3 of the Google Drive API. */
export type DriveRequest = (pathAndQuery: string) => Promise<{ status: number; text: string }>

const pageSchema = jsonColumn(
  z.object({
    nextPageToken: z.string().optional(),
    files: z.array(z.object({ name: z.string(), size: z.string().optional() })),
  })
)

/** `limit` is absent for an account with unlimited storage. */
const aboutSchema = jsonColumn(
  z.object({ storageQuota: z.object({ limit: z.string().optional(), usage: z.string() }) })
)

const LIST_PATH = '/files?spaces=appDataFolder&pageSize=1000&fields=nextPageToken,files(name,size)'

/**
 * Lists the app-data area, without the empty files that interrupted uploads leave. The listing of
 * react-native-cloud-storage has no sizes.
 */
export async function listDriveFiles(request: DriveRequest): Promise<string[]> {
  const names = new Set<string>()
  let pageToken: string | undefined
  do {
    const pageQuery = pageToken ? `&pageToken=${encodeURIComponent(pageToken)}` : ''
    const { status, text } = await request(LIST_PATH + pageQuery)
    const page = pageSchema.safeParse(text).data
    if (status !== 200 || !page) {
      throw new ServiceError('failed', `The listing has status (${status}) or is malformed`)
    }
    page.files.filter(({ size }) => Number(size) > 0).forEach(({ name }) => names.add(name))
    pageToken = page.nextPageToken
  } while (pageToken)
  return [...names]
}

/** Asks Drive why a call failed, because react-native-cloud-storage discards the response. */
export async function findDriveRefusal(
  request: DriveRequest,
  uploadSizeBytes?: number
): Promise<'invalid-token' | 'over-quota' | null> {
  const { status, text } = await request('/about?fields=storageQuota')
  if (status === 401) return 'invalid-token'
  const quota = aboutSchema.safeParse(text).data?.storageQuota
  if (uploadSizeBytes === undefined || quota?.limit === undefined) return null
  return Number(quota.usage) + uploadSizeBytes > Number(quota.limit) ? 'over-quota' : null
}
