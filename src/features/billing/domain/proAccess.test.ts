import type { Entitlement } from '@/infrastructure/billing/billing';

import { hasProAccess } from './proAccess';

const MONTHLY: Entitlement = {
  tier: 'pro',
  plan: 'monthly',
  status: 'active',
  expiresAt: '2027-02-01T12:00:00Z',
  customerRef: 'customer',
  checkedAt: '2027-01-20T12:00:00Z',
};

test.each<[string, Partial<Entitlement>, string, boolean]>([
  ['before expiresAt', {}, '2027-02-01T11:59:59Z', true],
  ['1 s before expiresAt plus 3 days', {}, '2027-02-04T11:59:59Z', true],
  ['at expiresAt plus 3 days', {}, '2027-02-04T12:00:00Z', false],
  ['a cancelled plan before expiresAt', { status: 'canceled' }, '2027-01-25T00:00:00Z', true],
  ['lifetime', { plan: 'lifetime', expiresAt: null }, '2099-01-01T00:00:00Z', true],
  ['the free tier', { tier: 'free', expiresAt: null }, '2027-01-25T00:00:00Z', false],
  ['a reply at expiresAt', { checkedAt: '2027-02-01T12:00:00Z' }, '2027-02-01T12:00:01Z', false],
  [
    'a clock set back after a reply that followed expiresAt',
    { checkedAt: '2027-02-02T00:00:00Z' },
    '2027-01-01T00:00:00Z',
    false,
  ],
  ['a clock set back during a paid period', {}, '2026-01-01T00:00:00Z', true],
])('%s (%j at %s) gives access %s', (_title, overrides, now, expected) => {
  expect(hasProAccess({ ...MONTHLY, ...overrides }, Date.parse(now))).toBe(expected);
});

test('no entitlement gives no access', () => {
  expect(hasProAccess(null, 0)).toBe(false);
});
