import { expect, it } from 'vitest'
import { hasErrorCode, ServiceError } from '@/services/serviceError'
import { deserializeMessage, serializeMessage } from './serialization'

function transferMessage(message: unknown) {
  return deserializeMessage(serializeMessage(message).buffer)
}

it('carries typed arrays at unaligned offsets', () => {
  const message = {
    bytes: new Uint8Array([1, 2, 3]),
    nested: [{ samples: new Float32Array([9, 0.5, -1]).subarray(1) }],
  }

  expect(transferMessage(message)).toEqual(message)
})

it('carries the values that JSON turns into null', () => {
  const message = [undefined, -Infinity, NaN, null, 'café']

  expect(transferMessage(message)).toEqual(message)
})

it('keeps the code of a ServiceError', () => {
  const error = transferMessage(new ServiceError('disk-full', 'No space'))

  expect(hasErrorCode(error, 'disk-full')).toBe(true)
})
