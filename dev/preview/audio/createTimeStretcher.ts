const HOP_FRAME_COUNT = 720
const SEARCH_FRAME_COUNT = 360
const CORRELATION_STRIDE = 4

/** Returns the offset near `nominalOffset` at which `input` best continues `tail`. */
function findBestOffset(input: Float32Array, tail: Float32Array, nominalOffset: number): number {
  let best = { offset: nominalOffset, score: 0 }
  const lastOffset = nominalOffset + SEARCH_FRAME_COUNT
  for (
    let offset = Math.max(0, nominalOffset - SEARCH_FRAME_COUNT);
    offset <= lastOffset;
    offset++
  ) {
    let score = 0
    for (let frame = 0; frame < HOP_FRAME_COUNT; frame += CORRELATION_STRIDE) {
      score += (tail[frame] ?? 0) * (input[offset + frame] ?? 0)
    }
    if (score > best.score) best = { offset, score }
  }
  return best.offset
}

/**
 * Returns a function that changes the tempo of consecutive blocks and keeps their pitch (WSOLA).
 * The phone's audio library does this natively; the browser's Web Audio cannot.
 */
export function createTimeStretcher(speed: number): (block: Float32Array) => Float32Array {
  let input = new Float32Array(0)
  let tail = new Float32Array(HOP_FRAME_COUNT)
  let readOffset = 0

  return (block) => {
    input = Float32Array.from([...input, ...block])
    const output: number[] = []
    while (readOffset + SEARCH_FRAME_COUNT + 2 * HOP_FRAME_COUNT <= input.length) {
      const offset = findBestOffset(input, tail, Math.round(readOffset))
      tail.forEach((sample, frame) => {
        const weight = frame / HOP_FRAME_COUNT
        output.push(sample * (1 - weight) + (input[offset + frame] ?? 0) * weight)
      })
      tail = input.slice(offset + HOP_FRAME_COUNT, offset + 2 * HOP_FRAME_COUNT)
      readOffset += HOP_FRAME_COUNT * speed
    }
    const consumedFrameCount = Math.max(0, Math.floor(readOffset) - SEARCH_FRAME_COUNT)
    input = input.slice(consumedFrameCount)
    readOffset -= consumedFrameCount
    return Float32Array.from(output)
  }
}
