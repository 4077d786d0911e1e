import { router } from 'expo-router';
import { useStore } from 'zustand';

import type { Entitlement } from '@/infrastructure/billing/billing';
import { createRequiredContext } from '@/infrastructure/createRequiredContext';

import type { PaywallReason } from '../domain/paywallReasons';
import type { BillingClient } from '../services/billingClient';

export const [BillingClientContext, useBillingClient] =
  createRequiredContext<BillingClient>('BillingClientContext');

export function useHasPro(): boolean {
  return useStore(useBillingClient().store, (state) => state.hasPro);
}

export function useEntitlement(): Entitlement | null {
  return useStore(useBillingClient().store, (state) => state.entitlement);
}

export function openPaywall(reason: PaywallReason): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}

/** Returns a function that reports Pro access now, and opens the Paywall when there is none. */
export function useRequireProAccess(): (reason: PaywallReason) => boolean {
  const billingClient = useBillingClient();
  return (reason) => {
    const hasPro = billingClient.checkProAccess();
    if (!hasPro) openPaywall(reason);
    return hasPro;
  };
}
