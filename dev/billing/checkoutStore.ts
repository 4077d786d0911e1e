import { create } from 'zustand';

import type { BillingPlan } from '@/infrastructure/billing/billing';

export type Checkout = { plan: BillingPlan; close: (email: string | null) => void };

export const useCheckoutStore = create<{ checkout: Checkout | null }>(() => ({ checkout: null }));

export function openCheckout(plan: BillingPlan): Promise<string | null> {
  return new Promise((resolve) => {
    function close(email: string | null): void {
      useCheckoutStore.setState({ checkout: null });
      resolve(email);
    }
    useCheckoutStore.setState({ checkout: { plan, close } });
  });
}
