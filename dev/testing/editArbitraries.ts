import fc from 'fast-check'
import { editOperationSchema, type EditOperation } from '@/features/timeline/editOperation'

/** Returns an edit of the first undo step. */
export function buildTestEdit(
  type: EditOperation['type'],
  startMs: number,
  endMs = startMs
): EditOperation {
  return { type, startMs, endMs, params: {}, order: 1 }
}

/** Generates edits of every type, which can overlap. Each covers at most a quarter of the source. */
export function generateEdits(sourceDurationMs: number): fc.Arbitrary<EditOperation[]> {
  const edit = fc
    .tuple(
      fc.constantFrom(...editOperationSchema.shape.type.options),
      fc.nat(sourceDurationMs),
      fc.nat(Math.floor(sourceDurationMs / 4))
    )
    .map(([type, startMs, lengthMs]) =>
      buildTestEdit(type, startMs, Math.min(startMs + lengthMs, sourceDurationMs))
    )
  return fc.array(edit, { maxLength: 12 })
}
