import { ServiceError, type ServiceErrorCode } from '@/services/serviceError'

// A message is a 4-byte JSON length, the JSON, and then the bytes of its typed arrays.
const LENGTH_BYTE_COUNT = 4

const typedArrayClasses = { Uint8Array, Int16Array, Float32Array }
type TypedArrayName = keyof typeof typedArrayClasses

/** The JSON form of a value that JSON cannot hold. */
type TaggedValue =
  | { $type: 'undefined' }
  | { $type: 'number'; text: string }
  | { $type: 'error'; message: string; code?: ServiceErrorCode }
  | { $type: TypedArrayName; offset: number; byteCount: number }

function mapChildren(value: unknown, mapChild: (child: unknown) => unknown): unknown {
  if (Array.isArray(value)) return value.map(mapChild)
  if (typeof value !== 'object' || value === null) return value
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, mapChild(child)]))
}

export function serializeMessage(message: unknown): Uint8Array<ArrayBuffer> {
  const attachments: { bytes: Uint8Array; offset: number }[] = []
  let attachmentByteCount = 0

  function encodeValue(value: unknown): unknown {
    // Services take an `ArrayBuffer` only as optional storage, which two processes cannot share.
    if (value === undefined || value instanceof ArrayBuffer) return { $type: 'undefined' }
    if (typeof value === 'number' && !Number.isFinite(value)) {
      return { $type: 'number', text: String(value) }
    }
    if (value instanceof Error) {
      const code = value instanceof ServiceError ? value.code : undefined
      return { $type: 'error', message: value.message, code }
    }
    if (!ArrayBuffer.isView(value)) return mapChildren(value, encodeValue)

    const $type = Object.entries(typedArrayClasses).find(([, type]) => value instanceof type)?.[0]
    if (!$type) throw new TypeError(`Cannot serialize a ${value.constructor.name}`)
    const offset = attachmentByteCount
    const bytes = new Uint8Array(value.buffer, value.byteOffset, value.byteLength)
    attachments.push({ bytes, offset })
    attachmentByteCount += bytes.length
    return { $type, offset, byteCount: bytes.length }
  }

  const json = new TextEncoder().encode(JSON.stringify(encodeValue(message)))
  const attachmentsStart = LENGTH_BYTE_COUNT + json.length
  const output = new Uint8Array(attachmentsStart + attachmentByteCount)
  new DataView(output.buffer).setUint32(0, json.length)
  output.set(json, LENGTH_BYTE_COUNT)
  for (const { bytes, offset } of attachments) output.set(bytes, attachmentsStart + offset)
  return output
}

export function deserializeMessage(buffer: ArrayBuffer): unknown {
  const jsonByteCount = new DataView(buffer).getUint32(0)
  const json = new TextDecoder().decode(new Uint8Array(buffer, LENGTH_BYTE_COUNT, jsonByteCount))

  function decodeValue(value: unknown): unknown {
    if (typeof value !== 'object' || value === null || !('$type' in value)) {
      return mapChildren(value, decodeValue)
    }
    const tagged = value as TaggedValue
    if (tagged.$type === 'undefined') return undefined
    if (tagged.$type === 'number') return Number(tagged.text)
    if (tagged.$type === 'error') {
      return tagged.code ? new ServiceError(tagged.code, tagged.message) : new Error(tagged.message)
    }
    const start = LENGTH_BYTE_COUNT + jsonByteCount + tagged.offset
    return new typedArrayClasses[tagged.$type](buffer.slice(start, start + tagged.byteCount))
  }

  return decodeValue(JSON.parse(json))
}
