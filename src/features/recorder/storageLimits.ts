import { evictCacheEntries } from '@/features/cache/cacheSpace'
import { UserFacingError } from '@/features/errors/userFacingError'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import { SAMPLE_RATE } from '@/services/pcm'
import { logError } from '@/utils/logError'

export const CAPTURE_BYTES_PER_FRAME = 3
const BYTES_PER_MINUTE = CAPTURE_BYTES_PER_FRAME * SAMPLE_RATE * 60
const WARNING_FREE_BYTES = 200_000_000
const STOP_FREE_BYTES = 50_000_000

/** Returns the free space after giving up cached audio, which can be rebuilt, to reach `targetBytes`. */
async function reclaimFreeBytes(core: AppCore, targetBytes: number): Promise<number> {
  const freeBytes = await core.fileSystem.getFreeSpaceBytes()
  if (freeBytes > targetBytes) return freeBytes
  await evictCacheEntries(core, targetBytes - freeBytes + BYTES_PER_MINUTE).catch(logError)
  return core.fileSystem.getFreeSpaceBytes()
}

export async function isStorageExhausted(core: AppCore): Promise<boolean> {
  return (await reclaimFreeBytes(core, STOP_FREE_BYTES)) <= STOP_FREE_BYTES
}

/** Warns under 200 MB, and returns whether to record. Rejects when the take would stop at once. */
export async function confirmFreeSpace(core: AppCore): Promise<boolean> {
  const freeBytes = await reclaimFreeBytes(core, WARNING_FREE_BYTES)
  if (freeBytes >= WARNING_FREE_BYTES) return true
  if (freeBytes <= STOP_FREE_BYTES) {
    throw new UserFacingError(
      `freeBytes (${freeBytes}) is at most ${STOP_FREE_BYTES}`,
      i18n.t('recorder:storageFull')
    )
  }
  const minuteCount = Math.max(1, Math.floor((freeBytes - STOP_FREE_BYTES) / BYTES_PER_MINUTE))
  return core.alerts.requestConfirmation({
    title: i18n.t('recorder:lowStorage.title'),
    message: i18n.t('recorder:lowStorage.message', { count: minuteCount }),
    confirmLabel: i18n.t('recorder:lowStorage.confirm'),
    cancelLabel: i18n.t('common:cancel'),
    isDestructive: false,
  })
}
