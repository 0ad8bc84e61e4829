import { describe, expect, it } from 'vitest'
import type { FakeControlValues } from '@dev/fakes/fakeControls'
import { overrideMethods } from '@dev/fakes/overrideMethods'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp, relaunchTestApp } from '@dev/testing/createTestApp'
import { grantPro, refundPro } from '@dev/testing/grantPro'
import { hasPro } from './entitlement'

async function readOutcome(app: HeadlessApp) {
  return { status: app.purchaseManager.status.getState(), isPro: await hasPro(app.database) }
}

async function isPurchaseFinished(app: HeadlessApp) {
  return (await app.billing.getCurrentEntitlement())?.isFinished
}

describe('buying', () => {
  it.each<[Partial<FakeControlValues>, string, boolean]>([
    [{ purchaseResult: 'purchased' }, 'purchased', true],
    [{ purchaseResult: 'cancelled' }, 'cancelled', false],
    [{ purchaseResult: 'pending' }, 'pending', false],
    [{ purchaseResult: 'unavailable' }, 'unavailable', false],
    [{ network: 'offline' }, 'unavailable', false],
  ])('with %o ends as %s', async (controls, status, isPro) => {
    const app = await createTestApp({ controls })

    await app.purchaseManager.buyPro()

    await expect.poll(() => readOutcome(app)).toEqual({ status, isPro })
  })

  it('finishes the transaction', async () => {
    const app = await createTestApp()

    await app.purchaseManager.buyPro()

    await expect.poll(() => isPurchaseFinished(app)).toBe(true)
  })

  it('asks the store once for a double tap', async () => {
    let requestCount = 0
    const app = await createTestApp({
      overrideServices: ({ billing }) => ({
        billing: overrideMethods(billing, { buyProduct: async () => void requestCount++ }),
      }),
    })

    await Promise.all([app.purchaseManager.buyPro(), app.purchaseManager.buyPro()])

    expect(requestCount).toBe(1)
  })

  it('restores a purchase that the account already owns', async () => {
    const app = await createTestApp()
    await app.purchaseManager.refreshEntitlement()
    await app.fakes.billing.rememberPurchase()

    await app.purchaseManager.buyPro()

    await expect.poll(() => readOutcome(app)).toEqual({ status: 'restored', isPro: true })
  })

  it('grants a purchase that completes after the user stopped waiting', async () => {
    const app = await createTestApp({ controls: { purchaseResult: 'slow' } })
    void app.purchaseManager.buyPro()

    app.purchaseManager.resetStatus()
    app.controls.setState({ purchaseResult: 'purchased' })

    await expect.poll(() => readOutcome(app)).toEqual({ status: 'idle', isPro: true })
  })

  it('grants a pending purchase once it is approved', async () => {
    const app = await createTestApp({ controls: { purchaseResult: 'pending' } })
    await app.purchaseManager.buyPro()

    app.controls.setState({ purchaseResult: 'purchased' })

    await expect.poll(() => readOutcome(app)).toEqual({ status: 'purchased', isPro: true })
  })

  it.each([
    ['pending', 'pending'],
    ['cancelled', 'idle'],
  ] as const)('shows an earlier payment that is now %s as %s', async (purchaseResult, status) => {
    const firstApp = await createTestApp({ controls: { purchaseResult: 'pending' } })
    await firstApp.purchaseManager.buyPro()
    firstApp.controls.setState({ purchaseResult })
    const app = await relaunchTestApp(firstApp)

    await app.purchaseManager.refreshEntitlement()

    expect(await readOutcome(app)).toEqual({ status, isPro: false })
  })
})

describe('restoring', () => {
  it('finds the purchase of the store account', async () => {
    const app = await createTestApp()
    await app.fakes.billing.rememberPurchase()

    await app.purchaseManager.restorePro()

    expect(await readOutcome(app)).toEqual({ status: 'restored', isPro: true })
  })

  it.each([
    ['online', 'nothing-to-restore'],
    ['offline', 'unavailable'],
  ] as const)('%s without a purchase ends as %s', async (network, status) => {
    const app = await createTestApp({ controls: { network } })

    await app.purchaseManager.restorePro()

    expect(await readOutcome(app)).toEqual({ status, isPro: false })
  })
})

describe('launching', () => {
  it('has the cached entitlement while the store never answers', async () => {
    const firstApp = await createTestApp()
    await grantPro(firstApp)

    const app = await relaunchTestApp(firstApp, {
      overrideServices: ({ billing }) => ({
        billing: overrideMethods(billing, { getCurrentEntitlement: () => new Promise(() => {}) }),
      }),
    })

    expect(await hasPro(app.database)).toBe(true)
  })

  it('grants and finishes a purchase that a killed process never received', async () => {
    const firstApp = await createTestApp()
    await firstApp.stop()
    await firstApp.fakes.billing.rememberPurchase()

    const app = await relaunchTestApp(firstApp)

    await expect.poll(() => isPurchaseFinished(app)).toBe(true)
    expect(await hasPro(app.database)).toBe(true)
  })
})

describe('a refund', () => {
  it.each<Partial<FakeControlValues>>([{ network: 'offline' }, { purchaseResult: 'unavailable' }])(
    'is not assumed with %o',
    async (controls) => {
      const app = await createTestApp()
      await grantPro(app)
      app.controls.setState(controls)

      await refundPro(app)

      expect(await hasPro(app.database)).toBe(true)
    }
  )

  it('removes Pro once the phone is online again', async () => {
    const app = await createTestApp({ controls: { network: 'offline' } })
    await grantPro(app)
    await refundPro(app)

    app.controls.setState({ network: 'online' })

    await expect.poll(() => hasPro(app.database)).toBe(false)
  })
})
