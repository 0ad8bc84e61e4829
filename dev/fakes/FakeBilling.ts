import type { Billing, PurchaseListener, StoreProduct, StorePurchase } from '@/services/billing'
import type { Unsubscribe } from '@/services/task'
import type { FakeControlValues } from './fakeControls'
import type { FakeEnvironment } from './fakeEnvironment'

const STORAGE_KEY = 'fake-billing-purchase'

function createPurchase(state: StorePurchase['state']): StorePurchase {
  return {
    id: 'fake-purchase',
    state,
    purchasedAt: Date.now(),
    isRevoked: false,
    isFinished: false,
  }
}

/**
 * A store driven by the `purchaseResult`, `storeOwnership` and `network` controls. While
 * `purchaseResult` is `slow` it does not answer. A pending payment completes when that control
 * changes to `purchased`, and is declined when it changes to `cancelled`.
 */
export class FakeBilling implements Billing {
  private readonly listeners = new Set<PurchaseListener>()

  constructor(readonly environment: FakeEnvironment) {
    environment.controls.subscribe((values, previousValues) => {
      void this.handleControlChange(values, previousValues)
    })
  }

  async getProduct(): Promise<StoreProduct> {
    await this.waitForStore()
    return { displayPrice: '$19.99' }
  }

  async buyProduct(): Promise<void> {
    await this.waitForStore()
    const { purchaseResult } = this.environment.controls.getState()
    if ((await this.getCurrentEntitlement())?.state === 'purchased') {
      return this.reportFailure('already-owned')
    }
    if (purchaseResult === 'cancelled') return this.reportFailure('user-cancelled')
    await this.recordPurchase(purchaseResult === 'pending' ? 'pending' : 'purchased')
  }

  restorePurchases(): Promise<void> {
    return this.waitForStore()
  }

  /** Like the real stores, it also answers offline. */
  async getCurrentEntitlement(): Promise<StorePurchase | null> {
    const { storeOwnership } = this.environment.controls.getState()
    if (storeOwnership === 'refunded') return null
    if (storeOwnership === 'owned') return { ...createPurchase('purchased'), isFinished: true }
    const storedText = await this.environment.settingsStorage.getItem(STORAGE_KEY)
    return storedText ? (JSON.parse(storedText) as StorePurchase) : null
  }

  async finishPurchase(): Promise<void> {
    const purchase = await this.getCurrentEntitlement()
    if (purchase) await this.storePurchase({ ...purchase, isFinished: true })
  }

  subscribeToPurchases(listener: PurchaseListener): Unsubscribe {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Gives the store account a purchase that the app has not heard of, as on a new phone. */
  rememberPurchase(): Promise<void> {
    return this.storePurchase(createPurchase('purchased'))
  }

  private storePurchase(purchase: StorePurchase): Promise<void> {
    return this.environment.settingsStorage.setItem(STORAGE_KEY, JSON.stringify(purchase))
  }

  private async recordPurchase(state: StorePurchase['state']): Promise<void> {
    const purchase = createPurchase(state)
    await this.storePurchase(purchase)
    this.environment.controls.setState({ storeOwnership: 'remembered' })
    this.reportPurchase(purchase)
  }

  private reportPurchase(purchase: StorePurchase): void {
    this.listeners.forEach((listener) => listener.onPurchase(purchase))
  }

  private reportFailure(code: string): void {
    this.listeners.forEach((listener) => listener.onFailure({ code }))
  }

  private async waitForStore(): Promise<void> {
    const { controls } = this.environment
    while (controls.getState().purchaseResult === 'slow') {
      await new Promise<void>((resolve) => {
        const unsubscribe = controls.subscribe(() => {
          unsubscribe()
          resolve()
        })
      })
    }
    const { network, purchaseResult } = controls.getState()
    if (network === 'offline' || purchaseResult === 'unavailable') {
      const code = network === 'offline' ? 'network-error' : 'billing-unavailable'
      throw Object.assign(new Error(`The store is unreachable (${code})`), { code })
    }
  }

  private async handleControlChange(
    { storeOwnership, purchaseResult }: FakeControlValues,
    previousValues: FakeControlValues
  ): Promise<void> {
    if (storeOwnership !== previousValues.storeOwnership && storeOwnership !== 'remembered') {
      const isRevoked = storeOwnership === 'refunded'
      this.reportPurchase({ ...createPurchase('purchased'), isRevoked, isFinished: true })
    }
    if (purchaseResult === previousValues.purchaseResult) return
    if ((await this.getCurrentEntitlement())?.state !== 'pending') return
    if (purchaseResult === 'purchased') await this.recordPurchase('purchased')
    if (purchaseResult === 'cancelled')
      await this.environment.settingsStorage.removeItem(STORAGE_KEY)
  }
}
