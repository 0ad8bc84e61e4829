import { z } from 'zod'

/**
 * One edit, in source time. `cut`, `trimStart`, `trimEnd` and `pauseShorten` remove `startMs` to
 * `endMs`; a fade covers that range; `split` marks `startMs`. Operations with the same `order` are
 * one undo step.
 */
export const editOperationSchema = z.object({
  type: z.enum(['cut', 'trimStart', 'trimEnd', 'split', 'fadeIn', 'fadeOut', 'pauseShorten']),
  startMs: z.int().nonnegative(),
  endMs: z.int().nonnegative(),
  params: z.record(z.string(), z.number()),
  order: z.int(),
})

export type EditOperation = z.infer<typeof editOperationSchema>
