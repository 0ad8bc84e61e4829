import { beforeEach, describe, expect, it } from 'vitest'
import { applyLocale, i18n } from '.'
import {
  formatDayAndTime,
  formatDecibels,
  formatDuration,
  formatFileSize,
  formatPreciseDuration,
  formatRelativeDay,
  formatSignedNumber,
  formatSpokenDuration,
  formatTimeOfDay,
} from './format'

const nowMs = new Date(2026, 2, 12, 0, 5).getTime()

function selectLocale(languageTags: string[], is24HourClock = false) {
  return applyLocale({ getLanguageTags: () => languageTags, uses24HourClock: () => is24HourClock })
}

describe('applyLocale', () => {
  it('skips preferred languages that have no translation', async () => {
    await selectLocale(['de-DE', 'fr-CA', 'en-US'])

    expect(i18n.t('cancel')).toBe('Annuler')
  })

  it('falls back to English', async () => {
    await selectLocale(['ja-JP'])

    expect(i18n.t('cancel')).toBe('Cancel')
  })
})

describe('in American English', () => {
  beforeEach(() => selectLocale(['en-US']))

  it.each([
    [-5, '0:00'],
    [48_999, '0:48'],
    [725_000, '12:05'],
    [3_723_000, '1:02:03'],
  ])('formats a duration of %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected)
  })

  it('pads minutes on request', () => {
    expect(formatDuration(84_000, { padsMinutes: true })).toBe('01:24')
  })

  it('rounds tenths down', () => {
    expect(formatPreciseDuration(59_990)).toBe('0:59.9')
  })

  it.each([
    [0, '0 seconds'],
    [65_000, '1 minute 5 seconds'],
    [7_201_000, '2 hours 1 second'],
  ])('speaks a duration of %d ms as %s', (durationMs, expected) => {
    expect(formatSpokenDuration(durationMs)).toBe(expected)
  })

  it.each([
    [35, '+35'],
    [-20, '−20'],
    [-0.2, '0'],
  ])('formats the signed number %d as %s', (value, expected) => {
    expect(formatSignedNumber(value)).toBe(expected)
  })

  it.each([
    [0, '0\u00A0KB'],
    [12, '1\u00A0KB'],
    [999_999, '1.0\u00A0MB'],
    [48_400_000, '48\u00A0MB'],
    [999_900_000, '1.0\u00A0GB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected)
  })

  it.each([
    [new Date(2026, 2, 12, 0, 1), 'Today'],
    [new Date(2026, 2, 11, 23, 59), 'Yesterday'],
    [new Date(2026, 2, 6), 'Friday'],
    [new Date(2026, 2, 5), 'Mar 5'],
    [new Date(2026, 2, 14), 'Mar 14'],
    [new Date(2025, 11, 31), 'Dec 31, 2025'],
  ])('formats the day of %s as %s', (date, expected) => {
    expect(formatRelativeDay(date.getTime(), nowMs)).toBe(expected)
  })

  it('uses the 12-hour clock', () => {
    expect(formatTimeOfDay(nowMs)).toBe('12:05\u00A0AM')
  })

  it('follows the 24-hour setting', async () => {
    await selectLocale(['en-US'], true)

    expect(formatTimeOfDay(nowMs)).toBe('00:05')
  })
})

describe('in French', () => {
  beforeEach(() => selectLocale(['fr-FR'], true))

  it('uses a decimal comma in durations', () => {
    expect(formatPreciseDuration(17_480)).toBe('0:17,4')
  })

  it('uses a minus sign and a decimal comma in levels', () => {
    expect(formatDecibels(-14.04, 1)).toBe('−14,0\u00A0dB')
  })

  it('capitalizes the weekday', () => {
    expect(formatDayAndTime(new Date(2026, 2, 10, 18, 40).getTime(), nowMs)).toBe('Mardi, 18:40')
  })
})
