import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'react-native-iap'
import { PRO_PRODUCT_ID, type Billing, type StorePurchase } from '@/services/billing'

/** Google Play can drop the connection unannounced, so every call connects first. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false')
}

export function createBilling(): Billing {
  // `finishTransaction` takes the library's own object.
  const purchasesById = new Map<string, Purchase>()

  function registerPurchase(purchase: Purchase): StorePurchase {
    purchasesById.set(purchase.id, purchase)
    return {
      id: purchase.id,
      state: purchase.purchaseState,
      purchasedAt: purchase.transactionDate,
      isRevoked: 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS),
      isFinished: 'isAcknowledgedAndroid' in purchase && Boolean(purchase.isAcknowledgedAndroid),
    }
  }

  return {
    async getProduct() {
      await connectToStore()
      const products = await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' })
      return products?.[0] ?? null
    },
    async buyProduct() {
      await connectToStore()
      await requestPurchase({
        type: 'in-app',
        request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
      })
    },
    async restorePurchases() {
      await connectToStore()
      await restorePurchases()
    },
    async getCurrentEntitlement() {
      await connectToStore()
      const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: true })
      const purchase = purchases.find(({ productId }) => productId === PRO_PRODUCT_ID)
      return purchase ? registerPurchase(purchase) : null
    },
    async finishPurchase(purchaseId) {
      const purchase = purchasesById.get(purchaseId)
      if (!purchase) throw new RangeError(`purchaseId (${purchaseId}) is unknown`)
      await finishTransaction({ purchase, isConsumable: false })
    },
    subscribeToPurchases({ onPurchase, onFailure }) {
      const subscriptions = [
        purchaseUpdatedListener((purchase) => {
          if (purchase.productId === PRO_PRODUCT_ID) onPurchase(registerPurchase(purchase))
        }),
        purchaseErrorListener(onFailure),
      ]
      return () => subscriptions.forEach((subscription) => subscription.remove())
    },
  }
}
