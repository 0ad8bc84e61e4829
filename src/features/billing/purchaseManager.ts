import { createStore, type StoreApi } from 'zustand/vanilla'
import type { AppCore } from '@/features/runtime/appCore'
import type { StoreFailure, StorePurchase } from '@/services/billing'
import type { Unsubscribe } from '@/services/task'
import { createTaskQueue } from '@/utils/createTaskQueue'
import { hasPro } from './entitlement'
import { grantEntitlement, revokeEntitlement } from './entitlementChanges'

/** What the user last asked of the store, or how that ended. */
export type PurchaseStatus =
  | 'idle'
  | 'buying'
  | 'restoring'
  | 'purchased'
  | 'restored'
  | 'pending'
  | 'cancelled'
  | 'unavailable'
  | 'nothing-to-restore'

export interface PurchaseManager {
  status: StoreApi<PurchaseStatus>
  /** Called once at launch. It never waits for the store. */
  start(): Promise<void>
  stop(): Promise<void>
  /** The outcome goes to `status`. Does nothing while the store is being waited for. */
  buyPro(): Promise<void>
  restorePro(): Promise<void>
  /** Stops waiting, or forgets the last outcome. A purchase that completes later still counts. */
  resetStatus(): void
  /** Brings the cached entitlement in line with the store. A failure changes nothing. */
  refreshEntitlement(): Promise<void>
}

const STATUS_BY_FAILURE_CODE: Record<string, PurchaseStatus> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
}

function isOwned(purchase: StorePurchase | null): boolean {
  return purchase?.state === 'purchased' && !purchase.isRevoked
}

export function isWaitingForStore(status: PurchaseStatus): boolean {
  return status === 'buying' || status === 'restoring'
}

export function createPurchaseManager(core: AppCore): PurchaseManager {
  const { billing, database, networkStatus } = core
  const status = createStore<PurchaseStatus>(() => 'idle')
  const enqueueTask = createTaskQueue()
  let subscriptions: Unsubscribe[] = []
  let isStopped = false
  let grantCount = 0
  /** Identifies the user's latest request, so that a late answer to an earlier one is not shown. */
  let requestNumber = 0

  /** Runs entitlement writes in order, and none after `stop`. */
  function queueWrite(write: () => Promise<void>): Promise<void> {
    return enqueueTask(async () => (isStopped ? undefined : write()))
  }

  async function deliverPurchase(purchase: StorePurchase): Promise<void> {
    grantCount += 1
    await queueWrite(() => grantEntitlement(core, purchase.purchasedAt))
    if (status.getState() === 'buying' || status.getState() === 'pending') {
      status.setState('purchased')
    }
    // An unfinished purchase is finished by the next refresh.
    if (!purchase.isFinished && !isStopped) {
      await billing.finishPurchase(purchase.id).catch(() => undefined)
    }
  }

  /** The stores list purchases from a local cache, so only fetching the product proves a connection. */
  async function revokeIfNotOwned(): Promise<void> {
    const initialGrantCount = grantCount
    if (isStopped || !(await hasPro(database))) return
    if (!(await networkStatus.isOnline()) || !(await billing.getProduct())) return
    if (isOwned(await billing.getCurrentEntitlement())) return
    await queueWrite(async () => {
      if (grantCount === initialGrantCount) await revokeEntitlement(core)
    })
  }

  async function reconcileEntitlement(): Promise<StorePurchase | null> {
    const purchase = await billing.getCurrentEntitlement()
    if (purchase && isOwned(purchase)) await deliverPurchase(purchase)
    else await revokeIfNotOwned()
    return purchase
  }

  async function refreshEntitlement(): Promise<void> {
    // While the store is unreachable, the cached entitlement stands.
    const purchase = await reconcileEntitlement().catch(() => null)
    if (purchase?.state === 'pending' && status.getState() === 'idle') status.setState('pending')
  }

  /** Runs one request of the user. `request` resolves to its outcome, or to null if an event brings it. */
  async function runRequest(
    waitingStatus: PurchaseStatus,
    request: () => Promise<PurchaseStatus | null>
  ): Promise<void> {
    const ownNumber = ++requestNumber
    status.setState(waitingStatus)
    try {
      const outcome = await request()
      if (outcome && ownNumber === requestNumber) status.setState(outcome)
    } catch (failure) {
      if (ownNumber === requestNumber) handleFailure(failure as StoreFailure)
    }
  }

  async function restoreFromStore(): Promise<PurchaseStatus> {
    await billing.restorePurchases()
    const purchase = await reconcileEntitlement()
    if (isOwned(purchase)) return 'restored'
    if (purchase?.state === 'pending') return 'pending'
    return (await networkStatus.isOnline()) ? 'nothing-to-restore' : 'unavailable'
  }

  function handleFailure({ code = '' }: StoreFailure): void {
    if (!isWaitingForStore(status.getState())) return
    if (code === 'already-owned' && status.getState() === 'buying') {
      void runRequest('restoring', restoreFromStore)
    } else {
      status.setState(STATUS_BY_FAILURE_CODE[code] ?? 'unavailable')
    }
  }

  function handlePurchase(purchase: StorePurchase): void {
    if (isOwned(purchase)) deliverPurchase(purchase).catch(() => handleFailure({}))
    else if (purchase.isRevoked) void refreshEntitlement()
    else if (purchase.state === 'pending') status.setState('pending')
    else handleFailure({})
  }

  function refreshWhenTrue(isAvailable: boolean): void {
    if (isAvailable) void refreshEntitlement()
  }

  return {
    status,
    refreshEntitlement,
    async start() {
      subscriptions = [
        billing.subscribeToPurchases({ onPurchase: handlePurchase, onFailure: handleFailure }),
        core.appLifecycle.subscribeToForeground(refreshWhenTrue),
        networkStatus.subscribeToConnectivity(refreshWhenTrue),
      ]
      void refreshEntitlement()
    },
    async stop() {
      isStopped = true
      subscriptions.forEach((unsubscribe) => unsubscribe())
      await enqueueTask(async () => undefined)
    },
    async buyPro() {
      if (isWaitingForStore(status.getState())) return
      await runRequest('buying', () => billing.buyProduct().then(() => null))
    },
    async restorePro() {
      if (isWaitingForStore(status.getState())) return
      await runRequest('restoring', restoreFromStore)
    },
    resetStatus() {
      requestNumber += 1
      status.setState('idle')
    },
  }
}
