import type { Entitlement } from '@/infrastructure/billing/billing';
import { MS_PER_DAY } from '@/shared/utils/localDate';

const OFFLINE_GRACE_MS = 3 * MS_PER_DAY;

/** The one rule for Pro access. `entitlement` is null until one has been cached or received. */
export function hasProAccess(entitlement: Entitlement | null, nowMs: number): boolean {
  if (entitlement?.tier !== 'pro') return false;
  if (entitlement.expiresAt === null) return true;

  const expiresAtMs = Date.parse(entitlement.expiresAt);
  // A reply after expiresAt confirms the expiry, whatever the device clock says.
  if (Date.parse(entitlement.checkedAt) >= expiresAtMs) return false;
  return nowMs < expiresAtMs + OFFLINE_GRACE_MS;
}
