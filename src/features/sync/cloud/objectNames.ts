/**
 * A name is `tw1.<key id>.<type>.<item tag>.<suffix>`. The generated columns of `cloud_objects`
 * depend on the widths of its parts.
 */
export const NAME_PREFIX = 'tw1.'
export const KEY_ID_LENGTH = 16
export const TAG_LENGTH = 32

export const OBJECT_TYPES = {
  /** The record of a profile or a collection. Other records refer to these, so they merge first. */
  referencedRecord: 'p',
  /** The record of any other item. */
  record: 'r',
  chunk: 'a',
  resetMarker: 'x',
} as const

/** For `WHERE type IN ${RECORD_TYPES}`. */
export const RECORD_TYPES = `('${OBJECT_TYPES.referencedRecord}', '${OBJECT_TYPES.record}')`

export function buildObjectName(parts: {
  keyId: string
  type: (typeof OBJECT_TYPES)[keyof typeof OBJECT_TYPES]
  itemTag: string
  suffix: string
}): string {
  return `${NAME_PREFIX}${parts.keyId}.${parts.type}.${parts.itemTag}.${parts.suffix}`
}

export function buildResetMarkerName(keyId: string): string {
  const itemTag = '0'.repeat(TAG_LENGTH)
  return buildObjectName({ keyId, type: OBJECT_TYPES.resetMarker, itemTag, suffix: '0' })
}
