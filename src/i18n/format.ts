import { differenceInCalendarDays, format, isSameYear } from 'date-fns'
import { i18n, uses24HourClock } from '.'

const MINUS_SIGN = '\u2212'

const dateOptions = {
  weekday: { weekday: 'long' },
  day: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

// Hermes constructs Intl formatters slowly, and list rows format on every render.
const numberFormats = new Map<string, Intl.NumberFormat>()
const dateFormats = new Map<string, Intl.DateTimeFormat>()

function formatCalendarDate(timeMs: number, style: keyof typeof dateOptions): string {
  // A formatter keeps the time zone in which it was constructed.
  const key = `${i18n.language} ${style} ${new Date().getTimezoneOffset()}`
  const dateFormat =
    dateFormats.get(key) ?? new Intl.DateTimeFormat(i18n.language, dateOptions[style])
  dateFormats.set(key, dateFormat)
  const text = dateFormat.format(timeMs)
  return text.charAt(0).toUpperCase() + text.slice(1)
}

function roundToDigits(value: number, fractionDigitCount: number): number {
  return Number(value.toFixed(fractionDigitCount))
}

/** "1,234.5" or "−14", with a typographic minus sign. */
export function formatNumber(value: number, fractionDigitCount = 0): string {
  const key = `${i18n.language} ${fractionDigitCount}`
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(i18n.language, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    })
  numberFormats.set(key, numberFormat)
  const roundedValue = roundToDigits(value, fractionDigitCount)
  return (roundedValue < 0 ? MINUS_SIGN : '') + numberFormat.format(Math.abs(roundedValue))
}

/** "+35", "0" or "−20". */
export function formatSignedNumber(value: number, fractionDigitCount = 0): string {
  const sign = roundToDigits(value, fractionDigitCount) > 0 ? '+' : ''
  return sign + formatNumber(value, fractionDigitCount)
}

export function formatDecibels(levelDb: number, fractionDigitCount = 0): string {
  return i18n.t('units.decibels', { value: formatNumber(levelDb, fractionDigitCount) })
}

/** `fraction` is from 0 to 1. */
export function formatPercent(fraction: number): string {
  return i18n.t('units.percent', { value: formatNumber(fraction * 100) })
}

/** Uses decimal units, as both systems' storage settings do. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1e3)
  if (kilobytes < 1000) return i18n.t('units.kilobytes', { value: formatNumber(kilobytes) })
  const megabytes = sizeBytes / 1e6
  if (Math.round(megabytes) < 1000) {
    return i18n.t('units.megabytes', { value: formatNumber(megabytes, megabytes < 10 ? 1 : 0) })
  }
  return i18n.t('units.gigabytes', { value: formatNumber(sizeBytes / 1e9, 1) })
}

function splitDuration(durationMs: number): { hours: number; minutes: number; seconds: number } {
  const totalSeconds = Math.floor(Math.max(durationMs, 0) / 1000)
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  }
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0')
}

/** "0:48" or "1:02:03", rounded down. With `padsMinutes`, "00:48". */
export function formatDuration(durationMs: number, { padsMinutes = false } = {}): string {
  const { hours, minutes, seconds } = splitDuration(durationMs)
  const minutesText = hours > 0 || padsMinutes ? padToTwoDigits(minutes) : minutes
  return `${hours > 0 ? `${hours}:` : ''}${minutesText}:${padToTwoDigits(seconds)}`
}

/** The decimal separator and the tenths of a second: ".4" for 17,480 ms. */
export function formatTenths(durationMs: number): string {
  const tenths = Math.floor(Math.max(durationMs, 0) / 100) % 10
  return formatNumber(tenths / 10, 1).slice(1)
}

/** "0:17.4". */
export function formatPreciseDuration(durationMs: number): string {
  return formatDuration(durationMs) + formatTenths(durationMs)
}

/** "2.1 s". */
export function formatSeconds(durationMs: number): string {
  return i18n.t('units.shortSeconds', { value: formatNumber(durationMs / 1000, 1) })
}

/** "1 minute 5 seconds", for screen readers, which read "1:05" as a time of day. */
export function formatSpokenDuration(durationMs: number): string {
  const parts = splitDuration(durationMs)
  const units = (['hours', 'minutes', 'seconds'] as const).filter((unit) => parts[unit] > 0)
  if (units.length === 0) return i18n.t('units.seconds', { count: 0 })
  return units.map((unit) => i18n.t(`units.${unit}`, { count: parts[unit] })).join(' ')
}

/** "9:12 AM" or "09:12", following the system's clock setting. */
export function formatTimeOfDay(timeMs: number): string {
  return format(timeMs, uses24HourClock() ? 'HH:mm' : 'h:mm\u00A0a')
}

/** "Mar 4, 2026". */
export function formatDate(timeMs: number): string {
  return formatCalendarDate(timeMs, 'date')
}

/** "March 2026". */
export function formatMonth(timeMs: number): string {
  return formatCalendarDate(timeMs, 'month')
}

/** "Today", "Yesterday", a weekday within the last week, or a date. */
export function formatRelativeDay(timeMs: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, timeMs)
  if (dayCount === 0) return i18n.t('today')
  if (dayCount === 1) return i18n.t('yesterday')
  if (dayCount > 1 && dayCount < 7) return formatCalendarDate(timeMs, 'weekday')
  return formatCalendarDate(timeMs, isSameYear(timeMs, nowMs) ? 'day' : 'date')
}

/** "Today, 9:12 AM". */
export function formatDayAndTime(timeMs: number, nowMs: number): string {
  return i18n.t('dayAndTime', {
    day: formatRelativeDay(timeMs, nowMs),
    time: formatTimeOfDay(timeMs),
  })
}
