import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { hasPro } from './entitlement'

export function useIsPro(): boolean {
  const { data } = useDatabaseQuery({
    queryKey: ['entitlement'],
    tables: ['entitlement'],
    queryFn: ({ database }) => hasPro(database),
  })
  return data ?? false
}
