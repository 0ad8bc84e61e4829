/** Returns a view of the start of `buffer`, or new bytes when `buffer` is absent or too short. */
export function allocateBytes(byteCount: number, buffer?: ArrayBuffer): Uint8Array<ArrayBuffer> {
  return buffer && buffer.byteLength >= byteCount
    ? new Uint8Array(buffer, 0, byteCount)
    : new Uint8Array(byteCount)
}
