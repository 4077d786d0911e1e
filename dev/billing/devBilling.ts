import { cachedEntitlement } from '@/features/billing';
import type { AppServices } from '@/infrastructure/appServices';

import { openCheckout } from './checkoutStore';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createPurchaseStore } from './purchaseStore';

type DevBilling = Pick<AppServices, 'billing' | 'network'> & { fakeBilling: FakeBilling };

/** The fake, seeded from the cached entitlement so that a reload does not drop Pro. */
export function createDevBilling({
  network,
  secureStorage,
}: Pick<AppServices, 'network' | 'secureStorage'>): DevBilling {
  const purchaseStore = createPurchaseStore();
  const fakeBilling = createFakeBilling({ purchaseStore, openCheckout });

  purchaseStore.outbox.subscribe(({ lastMail }) =>
    console.info(`Restore mail to ${lastMail?.email}: code ${lastMail?.code}`),
  );

  const seeding = cachedEntitlement.read(secureStorage).then((entitlement) => {
    if (!entitlement?.customerRef) return;
    const { plan, status, expiresAt, customerRef } = entitlement;
    fakeBilling.setPurchase({ plan, status, expiresAt }, customerRef);
  });

  return {
    fakeBilling,
    billing: { ...fakeBilling, getEntitlement: () => seeding.then(fakeBilling.getEntitlement) },
    network: {
      isOnline: async () =>
        fakeBilling.settings.getState().mode !== 'offline' && network.isOnline(),
    },
  };
}
