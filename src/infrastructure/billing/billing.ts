import { z } from 'zod';

export const BILLING_PLAN_IDS = ['annual', 'monthly', 'lifetime'] as const;
export type BillingPlanId = (typeof BILLING_PLAN_IDS)[number];

export const billingPlanSchema = z.object({
  id: z.enum(BILLING_PLAN_IDS),
  /** Formatted for display, with its currency. */
  price: z.string(),
  /** 0 when the plan has no trial. */
  trialDays: z.int().min(0),
});
export type BillingPlan = z.infer<typeof billingPlanSchema>;

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'pro']),
  plan: z.enum(BILLING_PLAN_IDS).nullable(),
  status: z.enum(['trialing', 'active', 'past_due', 'canceled', 'none']),
  /** Null for the lifetime plan, and when there is no plan. */
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  customerRef: z.string().nullable(),
  /** When the billing service produced this entitlement, by its own clock. */
  checkedAt: z.iso.datetime({ offset: true }),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

type CheckoutListeners = { onCheckoutOpen: () => void; onCheckoutClose: () => void };

/** Each method rejects with a `BillingError`. docs/billing.md has the whole contract. */
export type Billing = {
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: BillingPlanId, listeners?: CheckoutListeners): Promise<Entitlement>;
  requestRestoreCode(email: string): Promise<void>;
  confirmRestore(email: string, code: string): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
};

export type BillingErrorCode = 'unavailable' | 'offline' | 'timeout' | 'cancelled' | 'refused';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  /** The `message` of a `refused` error is shown to the user. */
  constructor(code: BillingErrorCode, message = `Billing call failed with code "${code}"`) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}
