import type { Unsubscribe } from './task'

/** The one-time Pro purchase. It has this id in both stores. */
export const PRO_PRODUCT_ID = 'app.tonewell.pro'

export interface StoreProduct {
  /** Formatted by the store, in the user's currency. */
  displayPrice: string
}

export interface StorePurchase {
  id: string
  state: 'purchased' | 'pending' | 'unknown'
  purchasedAt: number
  /** The App Store reports a refund as the same purchase, revoked. */
  isRevoked: boolean
  /** False when the store does not say. Finishing twice is harmless. */
  isFinished: boolean
}

/** A failure that the store reported. `code` is an OpenIAP error code, such as `user-cancelled`. */
export interface StoreFailure {
  code?: string
}

export interface PurchaseListener {
  onPurchase(purchase: StorePurchase): void
  onFailure(failure: StoreFailure): void
}

/** The app store. Any call can take arbitrarily long, and rejects with a `StoreFailure`. */
export interface Billing {
  /** Resolves to null when the store does not offer the product. */
  getProduct(): Promise<StoreProduct | null>
  /** Opens the store's payment sheet. The outcome goes to `subscribeToPurchases`. */
  buyProduct(): Promise<void>
  /** Syncs with the user's store account, which can ask them to sign in. */
  restorePurchases(): Promise<void>
  /** The owned or pending purchase, or null. Offline, the store answers from its own cache. */
  getCurrentEntitlement(): Promise<StorePurchase | null>
  /** Confirms delivery. Google Play refunds a purchase that stays unfinished for three days. */
  finishPurchase(purchaseId: string): Promise<void>
  /** Also reports changes made outside the app, such as a payment that is approved later. */
  subscribeToPurchases(listener: PurchaseListener): Unsubscribe
}
