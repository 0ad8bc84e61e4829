import type { HeadlessApp } from '@dev/host/startHeadlessApp'

/** Gives the fake store account the Pro purchase, and waits until `app` has it. It survives a relaunch. */
export async function grantPro(app: HeadlessApp): Promise<void> {
  await app.fakes.billing.rememberPurchase()
  await app.purchaseManager.refreshEntitlement()
}

/** Refunds the purchase, and waits until `app` has asked the store. */
export async function refundPro(app: HeadlessApp): Promise<void> {
  app.controls.setState({ storeOwnership: 'refunded' })
  await app.purchaseManager.refreshEntitlement()
}
