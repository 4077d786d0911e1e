import {
  BillingError,
  type BillingErrorCode,
  type BillingPlan,
  type BillingPlanId,
  type Entitlement,
} from '@/infrastructure/billing/billing';
import { formatDate } from '@/shared/utils/dateFormat';
import { formatCount } from '@/shared/utils/format';

export const PLAN_NAMES: Record<BillingPlanId, string> = {
  annual: 'Annual',
  monthly: 'Monthly',
  lifetime: 'Lifetime',
};

const RENEWAL_PERIODS = { annual: 'year', monthly: 'month' };

const ERROR_MESSAGES: Record<Exclude<BillingErrorCode, 'refused'>, string> = {
  offline: "You're offline – try again when connected.",
  timeout: 'That took too long. Check your connection and try again.',
  cancelled: "Checkout was cancelled. You haven't been charged.",
  unavailable:
    "Purchases aren't available in this version of the app. Everything free keeps working.",
};

export function getBillingErrorCode(error: unknown): BillingErrorCode | null {
  return error instanceof BillingError ? error.code : null;
}

export function describeBillingError(error: unknown): string {
  if (!(error instanceof BillingError)) return 'Something went wrong. Please try again.';
  return error.code === 'refused' ? error.message : ERROR_MESSAGES[error.code];
}

export function describeTrial(plan: BillingPlan | undefined): string | null {
  return plan && plan.trialDays > 0 ? `${formatCount(plan.trialDays, 'day')} free` : null;
}

/** `plan` is undefined while its price is unknown. */
export function describePlan(planId: BillingPlanId, plan: BillingPlan | undefined): string {
  if (planId === 'lifetime') return 'Pay once';
  const trial = describeTrial(plan);
  return `${trial ? `${trial}, then` : 'Billed'} ${RENEWAL_PERIODS[planId]}ly`;
}

export function describePlanTerms(planId: BillingPlanId, plan: BillingPlan | undefined): string {
  if (planId === 'lifetime') return 'One payment. Nothing renews.';
  const renewal = `Renews ${plan ? `at ${plan.price} ` : ''}every ${RENEWAL_PERIODS[planId]} until you cancel.`;
  const trial = describeTrial(plan);
  return trial ? `${trial}. ${renewal} Cancel during the trial and you pay nothing.` : renewal;
}

/** The status of a purchase and its date, for the Purchases screen. */
export function describeEntitlement(
  entitlement: Entitlement | null,
  hasPro: boolean,
): { title: string; status: string } {
  if (!entitlement?.plan)
    return { title: 'Free', status: 'The timer, freestyle, the Beginner style and level 1' };

  const title = `Pro · ${PLAN_NAMES[entitlement.plan]}`;
  if (entitlement.expiresAt === null)
    return { title, status: hasPro ? 'Active · yours for good' : 'Ended' };

  const date = formatDate(entitlement.expiresAt, 'full');
  if (entitlement.status === 'past_due')
    return { title, status: `Payment overdue · ${hasPro ? 'ends' : 'ended'} ${date}` };
  if (!hasPro) return { title, status: `Ended ${date}` };
  if (entitlement.status === 'trialing')
    return { title, status: `Free trial · first payment ${date}` };
  if (entitlement.status === 'canceled') return { title, status: `Cancelled · ends ${date}` };
  return { title, status: `Active · renews ${date}` };
}
