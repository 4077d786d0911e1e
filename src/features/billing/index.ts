export { ProLockedState } from './components/ProLockedState';
export { ProScreenGate } from './components/ProScreenGate';
export { PurchasesRow } from './components/PurchasesRow';
export {
  BillingClientContext,
  openPaywall,
  useBillingClient,
  useHasPro,
  useRequireProAccess,
} from './hooks/useBilling';
export { cachedEntitlement } from './services/billingCache';
export { createBillingClient, type BillingClient } from './services/billingClient';
