import { z } from 'zod';

import {
  billingPlanSchema,
  entitlementSchema,
  type BillingPlan,
  type Entitlement,
} from '@/infrastructure/billing/billing';
import type { SecureStorage } from '@/infrastructure/secureStorage';

type CachedValue<Value> = {
  /** Resolves to null when nothing is cached or the read fails. */
  read(secureStorage: SecureStorage): Promise<Value | null>;
  /** Never rejects: the next successful reply is written again. */
  write(secureStorage: SecureStorage, value: Value): Promise<void>;
};

function defineCachedValue<Value>(key: string, schema: z.ZodType<Value>): CachedValue<Value> {
  return {
    read: (secureStorage) =>
      secureStorage
        .readItem(key)
        .then((json) => (json === null ? null : schema.parse(JSON.parse(json))))
        .catch(() => null),
    write: (secureStorage, value) =>
      secureStorage.writeItem(key, JSON.stringify(value)).catch(() => undefined),
  };
}

export const cachedEntitlement = defineCachedValue<Entitlement>('entitlement', entitlementSchema);
export const cachedPlans = defineCachedValue<BillingPlan[]>(
  'billingPlans',
  z.array(billingPlanSchema),
);
