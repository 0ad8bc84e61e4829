import { formatPreciseDuration, formatSeconds } from '@/i18n/format'

/** "2.1 s", or "1:02.5" from a minute on. */
export function formatLength(durationMs: number): string {
  return durationMs < 60_000 ? formatSeconds(durationMs) : formatPreciseDuration(durationMs)
}
