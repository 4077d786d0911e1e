import type { Entitlement } from '@/infrastructure/billing/billing';

import { describeBillingError, describeEntitlement, describePlanTerms } from './billingText';

const ANNUAL: Entitlement = {
  tier: 'pro',
  plan: 'annual',
  status: 'active',
  expiresAt: new Date(2027, 1, 1, 12).toISOString(),
  customerRef: 'customer',
  checkedAt: '2027-01-20T12:00:00Z',
};

test.each<[Entitlement['status'], boolean, string]>([
  ['active', true, 'Active · renews 1 Feb 2027'],
  ['trialing', true, 'Free trial · first payment 1 Feb 2027'],
  ['canceled', true, 'Cancelled · ends 1 Feb 2027'],
  ['canceled', false, 'Ended 1 Feb 2027'],
  ['past_due', true, 'Payment overdue · ends 1 Feb 2027'],
  ['past_due', false, 'Payment overdue · ended 1 Feb 2027'],
])('status %s with hasPro %s reads "%s"', (status, hasPro, expected) => {
  expect(describeEntitlement({ ...ANNUAL, status }, hasPro)).toEqual({
    title: 'Pro · Annual',
    status: expected,
  });
});

test('a lifetime purchase has no date', () => {
  expect(describeEntitlement({ ...ANNUAL, plan: 'lifetime', expiresAt: null }, true)).toEqual({
    title: 'Pro · Lifetime',
    status: 'Active · yours for good',
  });
});

test('no entitlement reads "Free"', () => {
  expect(describeEntitlement(null, false).title).toBe('Free');
});

test("the terms use the plan's own trial length and price", () => {
  expect(describePlanTerms('monthly', { id: 'monthly', price: '€3', trialDays: 14 })).toBe(
    '14 days free. Renews at €3 every month until you cancel. Cancel during the trial and you pay nothing.',
  );
});

test('the terms promise no trial while the plan is unknown', () => {
  expect(describePlanTerms('annual', undefined)).toBe('Renews every year until you cancel.');
});

test('the message of an unexpected error is not shown', () => {
  expect(describeBillingError(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
