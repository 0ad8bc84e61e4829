export interface Billing {
  getCurrentEntitlement(): Promise<boolean>
}
