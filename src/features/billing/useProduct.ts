import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { StoreProduct } from '@/services/billing'

/** Asks the store each time the Paywall opens, because the price follows the user's storefront. */
export function useProduct(): UseQueryResult<StoreProduct | null> {
  const { billing } = useRuntime()
  const fetchProduct = (): Promise<StoreProduct | null> => billing.getProduct()
  return useQuery({ queryKey: ['storeProduct'], queryFn: fetchProduct, gcTime: 0 })
}
