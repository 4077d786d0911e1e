import { createStore, type StoreApi } from 'zustand';

import {
  BillingError,
  type Billing,
  type BillingPlan,
  type BillingPlanId,
  type Entitlement,
} from '@/infrastructure/billing/billing';
import { MS_PER_DAY } from '@/shared/utils/localDate';

import type { Purchase, PurchaseStore } from './purchaseStore';

export const FAKE_BILLING_MODES = ['normal', 'offline', 'slow', 'refusing', 'unavailable'] as const;
export const TEST_BUYER_EMAIL = 'buyer@example.com';

const TRIAL_DAYS = 7;
const RESTORE_CODE_LIFETIME_MS = 600_000;

const PLANS: Record<BillingPlanId, BillingPlan> = {
  annual: { id: 'annual', price: '$29.99', trialDays: TRIAL_DAYS },
  monthly: { id: 'monthly', price: '$4.99', trialDays: TRIAL_DAYS },
  lifetime: { id: 'lifetime', price: '$59.99', trialDays: 0 },
};

type FakeBillingSettings = {
  mode: (typeof FAKE_BILLING_MODES)[number];
  slowDelayMs: number;
};

export type FakeBilling = Billing & {
  settings: StoreApi<FakeBillingSettings>;
  purchaseStore: PurchaseStore;
  /** Replaces the purchase of this phone's customer, with no checkout. Null removes it. */
  setPurchase(purchase: Purchase | null, email?: string): void;
  /** Keeps the purchase but unlinks this phone from it, so that it can be restored. */
  forgetCustomer(): void;
};

type FakeBillingOptions = {
  purchaseStore: PurchaseStore;
  /** Resolves to the buyer's e-mail, or to null when the buyer cancels. */
  openCheckout(plan: BillingPlan): Promise<string | null>;
};

export function createNewPurchase(planId: BillingPlanId): Purchase {
  if (planId === 'lifetime') return { plan: planId, status: 'active', expiresAt: null };
  return {
    plan: planId,
    status: 'trialing',
    expiresAt: new Date(Date.now() + TRIAL_DAYS * MS_PER_DAY).toISOString(),
  };
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function createFakeBilling({
  purchaseStore,
  openCheckout,
}: FakeBillingOptions): FakeBilling {
  const { purchasesByEmail, restoreCodesByEmail, outbox } = purchaseStore;
  const settings = createStore<FakeBillingSettings>(() => ({ mode: 'normal', slowDelayMs: 3000 }));
  let customerEmail: string | null = null;

  function assertReachable(): void {
    const { mode } = settings.getState();
    if (mode === 'offline' || mode === 'unavailable') throw new BillingError(mode);
  }

  async function simulateNetwork(): Promise<void> {
    assertReachable();
    const { mode, slowDelayMs } = settings.getState();
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, slowDelayMs));
  }

  function buildEntitlement(email = customerEmail): Entitlement {
    const checkedAt = new Date().toISOString();
    const purchase = email === null ? undefined : purchasesByEmail.get(email);
    if (!purchase)
      return {
        tier: 'free',
        plan: null,
        status: 'none',
        expiresAt: null,
        customerRef: null,
        checkedAt,
      };
    const hasExpired = purchase.expiresAt !== null && purchase.expiresAt <= checkedAt;
    return {
      ...purchase,
      tier: hasExpired ? 'free' : 'pro',
      customerRef: email,
      checkedAt,
    };
  }

  function setPurchase(purchase: Purchase | null, email = customerEmail ?? TEST_BUYER_EMAIL): void {
    customerEmail = normalizeEmail(email);
    if (purchase) purchasesByEmail.set(customerEmail, purchase);
    else purchasesByEmail.delete(customerEmail);
  }

  return {
    settings,
    purchaseStore,
    setPurchase,

    forgetCustomer() {
      customerEmail = null;
    },

    async getPlans() {
      await simulateNetwork();
      return Object.values(PLANS);
    },

    async getEntitlement() {
      await simulateNetwork();
      return buildEntitlement();
    },

    async purchase(planId, listeners) {
      assertReachable();
      listeners?.onCheckoutOpen();
      const email = await openCheckout(PLANS[planId]);
      listeners?.onCheckoutClose();
      if (email === null) throw new BillingError('cancelled');

      await simulateNetwork();
      if (settings.getState().mode === 'refusing')
        throw new BillingError('refused', "Your payment was declined. You haven't been charged.");
      setPurchase(createNewPurchase(planId), email);
      return buildEntitlement();
    },

    async requestRestoreCode(enteredEmail) {
      await simulateNetwork();
      const email = normalizeEmail(enteredEmail);
      // An unknown e-mail gets the same reply and no mail.
      if (!purchasesByEmail.has(email)) return;
      const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
      restoreCodesByEmail.set(email, {
        code,
        expiresAtMs: Date.now() + RESTORE_CODE_LIFETIME_MS,
        isUsed: false,
      });
      outbox.setState({ lastMail: { email, code } });
    },

    async confirmRestore(enteredEmail, code) {
      await simulateNetwork();
      const email = normalizeEmail(enteredEmail);
      const issued = restoreCodesByEmail.get(email);
      if (settings.getState().mode === 'refusing' || issued?.code !== code)
        throw new BillingError('refused', "That code isn't right. Check it, or send a new one.");
      if (issued.isUsed)
        throw new BillingError('refused', 'That code has already been used. Send a new one.');
      if (Date.now() >= issued.expiresAtMs)
        throw new BillingError('refused', 'That code has expired. Send a new one.');
      issued.isUsed = true;
      if (buildEntitlement(email).tier === 'free')
        throw new BillingError('refused', 'The purchase for this e-mail address has ended.');
      customerEmail = email;
      return buildEntitlement();
    },
  };
}
