import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { BackgroundSession } from './BackgroundSession'

let calls: string[]
let session: BackgroundSession

beforeEach(() => {
  vi.useFakeTimers()
  calls = []
  session = new BackgroundSession({
    startSession: () => calls.push('start'),
    setProgress: (percent) => calls.push(`${percent}%`),
    endSession: () => calls.push('end'),
  })
})

afterEach(() => vi.useRealTimers())

const sleep = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs))

it('starts no session for short work in the foreground', async () => {
  void session.runWork(() => sleep(500))
  await vi.runAllTimersAsync()

  expect(calls).toEqual([])
})

it('starts and ends a session for long work', async () => {
  void session.runWork(() => sleep(10_000))
  await vi.runAllTimersAsync()

  expect(calls).toEqual(['start', 'end'])
})

it('starts at once when the user leaves the app during work', () => {
  void session.runWork(() => sleep(500))
  session.setAppActive(false)

  expect(calls).toEqual(['start'])
})

it('starts no session when the user leaves an idle app', () => {
  session.setAppActive(false)

  expect(calls).toEqual([])
})

it('keeps one session across consecutive jobs in the background', async () => {
  session.setAppActive(false)
  void session.runWork(() => sleep(5000)).then(() => session.runWork(() => sleep(5000)))
  await vi.runAllTimersAsync()

  expect(calls).toEqual(['start', 'end'])
})

it('keeps the session until the outer work of a nested pair ends', async () => {
  void session.runWork(async () => {
    await session.runWork(() => sleep(5000))
    await sleep(5000)
  })
  await vi.advanceTimersByTimeAsync(9000)

  expect(calls).toEqual(['start'])
})

it('ends the session and rethrows when the work fails', async () => {
  session.setAppActive(false)

  await expect(session.runWork(() => Promise.reject(new Error('Disk full')))).rejects.toThrow(
    'Disk full'
  )
  await vi.runAllTimersAsync()
  expect(calls).toEqual(['start', 'end'])
})

it('reports the mean progress of concurrent work, once for each percent', () => {
  session.setAppActive(false)
  void session.runWork(() => sleep(5000))
  void session.runWork(async (reportProgress) => [0.5, 0.501, 1].forEach(reportProgress))

  expect(calls).toEqual(['start', '25%', '50%'])
})

it('renews the session when the user returns to the app', () => {
  session.setAppActive(false)
  void session.runWork(() => sleep(5000))
  session.setAppActive(true)

  expect(calls).toEqual(['start', 'start'])
})
