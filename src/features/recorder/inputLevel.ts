/** Returns the largest magnitude in a capture block. The built-in functions loop in native code. */
export function findPeak(samples: Float32Array): number {
  const values = samples as unknown as number[]
  return Math.max(0, Math.max.apply(null, values), -Math.min.apply(null, values))
}
