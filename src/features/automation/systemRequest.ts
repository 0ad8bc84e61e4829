import { z } from 'zod'
import { UserFacingError } from '@/features/errors/userFacingError'
import { i18n } from '@/i18n'
import type { QueuedRequest } from '@/services/systemIntegration'

const MAX_PARAMETER_LENGTH = 200

/** An automation app passes an empty string for a field that the user left blank. */
const parameterSchema = z
  .string()
  .trim()
  .max(MAX_PARAMETER_LENGTH)
  .transform((value) => value || undefined)
  .optional()

const baseSchema = z.object({
  /** `system` is an entry point that only the user can trigger. Any app can send `other-app`. */
  origin: z.enum(['system', 'other-app']),
  createdAtMs: z.number(),
})

const payloadSchema = z.discriminatedUnion('type', [
  baseSchema.extend({ type: z.literal('record') }),
  baseSchema.extend({
    type: z.literal('enhance'),
    recordingId: parameterSchema,
    profileName: parameterSchema,
  }),
  baseSchema.extend({
    type: z.literal('export'),
    recordingId: parameterSchema,
    format: parameterSchema,
  }),
  baseSchema.extend({
    type: z.literal('file'),
    fileName: z.string(),
    mimeType: z.string().optional(),
    sizeBytes: z.number().optional(),
    isUnreadable: z.boolean().optional(),
  }),
])

export type SystemRequest = z.infer<typeof payloadSchema> & Omit<QueuedRequest, 'payloadJson'>

export type RequestOfType<Type extends SystemRequest['type']> = Extract<
  SystemRequest,
  { type: Type }
>

export function parseRequest({ id, payloadJson, attachmentUri }: QueuedRequest): SystemRequest {
  try {
    return { ...payloadSchema.parse(JSON.parse(payloadJson)), id, attachmentUri }
  } catch (error) {
    throw new UserFacingError(
      `The payload of request (${id}) is invalid: ${String(error)}`,
      i18n.t('automation:errors.invalid')
    )
  }
}
