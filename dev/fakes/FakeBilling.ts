import type { Billing } from '@/services/billing'
import type { FakeEnvironment } from './fakeEnvironment'

export class FakeBilling implements Billing {
  constructor(readonly environment: FakeEnvironment) {}

  async getCurrentEntitlement(): Promise<boolean> {
    return false
  }
}
