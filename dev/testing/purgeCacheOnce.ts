import { rmSync } from 'node:fs'
import { overrideMethods } from '@dev/fakes/overrideMethods'
import type { HeadlessAppOptions } from '@dev/host/startHeadlessApp'

/** Returns app options that purge the cache directory just before the first call of `methodName`. */
export function purgeCacheOnce(
  methodName: 'assembleClips' | 'decodeFile' | 'encodeOriginal'
): Partial<HeadlessAppOptions> {
  let isPurged = false
  return {
    overrideServices: ({ audioProcessor, fileSystem }) => ({
      audioProcessor: overrideMethods(audioProcessor, {
        [methodName](...parameters: unknown[]) {
          if (!isPurged) rmSync(fileSystem.cacheDirectory, { recursive: true })
          isPurged = true
          return Reflect.apply(audioProcessor[methodName], audioProcessor, parameters)
        },
      }),
    }),
  }
}
