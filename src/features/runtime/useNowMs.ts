import { addDays, startOfDay } from 'date-fns'
import { useEffect, useState } from 'react'
import { useServices } from '@/services/ServicesContext'

/** The time for labels such as "Today". It advances at midnight and on return to the foreground. */
export function useNowMs(): number {
  const { clock, appLifecycle } = useServices()
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs())

  useEffect(() => {
    const updateTime = (): void => setNowMs(clock.getTimeMs())
    const timeoutId = setTimeout(updateTime, startOfDay(addDays(nowMs, 1)).getTime() - nowMs)
    const unsubscribe = appLifecycle.subscribeToForeground(updateTime)
    return () => {
      clearTimeout(timeoutId)
      unsubscribe()
    }
  }, [appLifecycle, clock, nowMs])

  return nowMs
}
