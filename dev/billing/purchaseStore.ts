import { createStore, type StoreApi } from 'zustand';

import type { Entitlement } from '@/infrastructure/billing/billing';

export type Purchase = Pick<Entitlement, 'plan' | 'status' | 'expiresAt'>;

type RestoreMail = { email: string; code: string };

/** The billing service's own data. Two fakes that share one behave as two phones. */
export type PurchaseStore = {
  purchasesByEmail: Map<string, Purchase>;
  restoreCodesByEmail: Map<string, { code: string; expiresAtMs: number; isUsed: boolean }>;
  outbox: StoreApi<{ lastMail: RestoreMail | null }>;
};

export function createPurchaseStore(): PurchaseStore {
  return {
    purchasesByEmail: new Map(),
    restoreCodesByEmail: new Map(),
    outbox: createStore(() => ({ lastMail: null as RestoreMail | null })),
  };
}
