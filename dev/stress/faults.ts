import type { ChildProcess } from 'node:child_process'
import { appendFileSync, readdirSync, rmSync, statfsSync } from 'node:fs'
import { join } from 'node:path'

export interface FaultTarget {
  child: ChildProcess
  rootDirectory: string
}

export interface Fault {
  injectFault(target: FaultTarget): void
  /** The error codes with which the disturbed operation may end. */
  expectedErrorCodes: string[]
  removeFault?(target: FaultTarget): void
}

const MAX_VOLUME_SIZE_BYTES = 1024 ** 3

/** Guards against filling a disk that anything else uses. */
export function checkVolumeSize(directory: string): void {
  const { blocks, bsize } = statfsSync(directory)
  if (blocks * bsize > MAX_VOLUME_SIZE_BYTES) {
    throw new Error(`The volume of directory (${directory}) exceeds ${MAX_VOLUME_SIZE_BYTES} bytes`)
  }
}

const getFillerPath = ({ rootDirectory }: FaultTarget): string => join(rootDirectory, 'filler')

function fillVolume(fillerPath: string): void {
  const block = new Uint8Array(16 * 1024 ** 2)
  try {
    for (;;) appendFileSync(fillerPath, block)
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOSPC') throw error
  }
}

export const FAULTS = {
  kill: {
    injectFault: ({ child }) => child.kill('SIGKILL'),
    expectedErrorCodes: [],
  },
  'cache-purge': {
    injectFault({ child, rootDirectory }) {
      // The systems purge a cache while its app is suspended.
      child.kill('SIGSTOP')
      const cacheDirectory = join(rootDirectory, 'cache')
      for (const name of readdirSync(cacheDirectory))
        rmSync(join(cacheDirectory, name), { recursive: true, force: true })
      child.kill('SIGCONT')
    },
    expectedErrorCodes: ['file-not-found', 'failed', 'refused'],
  },
  'full-disk': {
    injectFault(target) {
      target.child.kill('SIGSTOP')
      fillVolume(getFillerPath(target))
      target.child.kill('SIGCONT')
    },
    expectedErrorCodes: ['disk-full', 'refused'],
    removeFault: (target) => rmSync(getFillerPath(target), { force: true }),
  },
} satisfies Record<string, Fault>
