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

async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false')
}

export function createBilling(): Billing {
  // `finishTransaction` takes the library's own object.
  const purchasesById = new Map<string, Purchase>()
  let connection: Promise<void> | null = null

  /** Google Play drops the connection unannounced, so the call after any failure connects again. */
  async function callStore<Result>(call: () => Promise<Result>): Promise<Result> {
    try {
      await (connection ??= connectToStore())
      return await call()
    } catch (error) {
      connection = null
      throw error
    }
  }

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
      const products = await callStore(() =>
        fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' })
      )
      // For a product that Google Play did not return, the library gives one without a price.
      const displayPrice = products?.[0]?.displayPrice
      return displayPrice ? { displayPrice } : null
    },
    async buyProduct() {
      const request = { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } }
      await callStore(() => requestPurchase({ type: 'in-app', request }))
    },
    restorePurchases: () => callStore(restorePurchases),
    async getCurrentEntitlement() {
      const purchases = await callStore(() =>
        getAvailablePurchases({ onlyIncludeActiveItemsIOS: true })
      )
      const purchase = purchases.find(({ productId }) => productId === PRO_PRODUCT_ID)
      return purchase ? registerPurchase(purchase) : null
    },
    async finishPurchase(purchaseId) {
      const purchase = purchasesById.get(purchaseId)
      if (!purchase) throw new RangeError(`purchaseId (${purchaseId}) is unknown`)
      await callStore(() => finishTransaction({ purchase, isConsumable: false }))
    },
    subscribeToPurchases({ onPurchase, onFailure }) {
      const subscriptions = [
        purchaseUpdatedListener((purchase) => {
          if (purchase.productId === PRO_PRODUCT_ID) onPurchase(registerPurchase(purchase))
        }),
        purchaseErrorListener((failure) => {
          connection = null
          onFailure(failure)
        }),
      ]
      return () => subscriptions.forEach((subscription) => subscription.remove())
    },
  }
}
