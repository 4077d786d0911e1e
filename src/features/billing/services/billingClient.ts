import { createStore, type StoreApi } from 'zustand';

import type { AppServices } from '@/infrastructure/appServices';
import {
  BillingError,
  type BillingPlan,
  type BillingPlanId,
  type Entitlement,
} from '@/infrastructure/billing/billing';

import { hasProAccess } from '../domain/proAccess';
import { emailSchema } from '../domain/restoreInput';
import { cachedEntitlement, cachedPlans } from './billingCache';
import { createCallQueue, type CallTimeout } from './callQueue';
import { createCallSharing } from './callSharing';

type BillingState = {
  entitlement: Entitlement | null;
  /** `hasProAccess` at the last reply, refresh or `checkProAccess` call. */
  hasPro: boolean;
  plans: BillingPlan[];
};

/** The app's offline, timeout and cache rules around a `Billing`. */
export type BillingClient = {
  store: StoreApi<BillingState>;
  loadCache(): Promise<void>;
  /** Evaluates Pro access at the current time. It changes no state, so a render may call it. */
  hasProAccessNow(): boolean;
  /** Returns `hasProAccessNow()` and stores it as `hasPro`. */
  checkProAccess(): boolean;
  /** Never rejects. A failure leaves the entitlement unchanged. */
  refreshEntitlement(): Promise<void>;
  refreshPlans(): Promise<BillingPlan[]>;
  purchase(planId: BillingPlanId): Promise<void>;
  requestRestoreCode(email: string): Promise<void>;
  confirmRestore(email: string, code: string): Promise<void>;
};

export function createBillingClient({
  billing,
  network,
  secureStorage,
}: Pick<AppServices, 'billing' | 'network' | 'secureStorage'>): BillingClient {
  const store = createStore<BillingState>(() => ({ entitlement: null, hasPro: false, plans: [] }));
  const enqueueCall = createCallQueue();
  const shareCall = createCallSharing();

  function callBilling<Result>(call: (timeout: CallTimeout) => Promise<Result>): Promise<Result> {
    return enqueueCall(async (timeout) => {
      if (!(await network.isOnline())) throw new BillingError('offline');
      return call(timeout);
    });
  }

  function hasProAccessNow(): boolean {
    return hasProAccess(store.getState().entitlement, Date.now());
  }

  function checkProAccess(): boolean {
    const hasPro = hasProAccessNow();
    store.setState({ hasPro });
    return hasPro;
  }

  async function acceptEntitlement(reply: Promise<Entitlement>): Promise<void> {
    const entitlement = await reply;
    store.setState({ entitlement, hasPro: hasProAccess(entitlement, Date.now()) });
    await cachedEntitlement.write(secureStorage, entitlement);
  }

  function fetchEntitlement(): Promise<void> {
    return acceptEntitlement(callBilling(() => billing.getEntitlement()));
  }

  async function loadCache(): Promise<void> {
    const [entitlement, plans] = await Promise.all([
      cachedEntitlement.read(secureStorage),
      cachedPlans.read(secureStorage),
    ]);
    store.setState((state) => ({
      entitlement: state.entitlement ?? entitlement,
      plans: plans ?? state.plans,
    }));
    checkProAccess();
  }

  async function refreshEntitlement(): Promise<void> {
    // The read at start-up may have failed.
    if (store.getState().entitlement === null) await loadCache();
    checkProAccess();
    await fetchEntitlement().catch(() => undefined);
  }

  async function runPurchase(planId: BillingPlanId): Promise<void> {
    // An earlier purchase may have succeeded after its timeout.
    await fetchEntitlement();
    if (checkProAccess()) return;

    let hasOpenedCheckout = false;
    try {
      await acceptEntitlement(
        callBilling((timeout) =>
          billing.purchase(planId, {
            onCheckoutOpen: () => {
              hasOpenedCheckout = true;
              timeout.suspend();
            },
            onCheckoutClose: timeout.restart,
          }),
        ),
      );
    } finally {
      // A buyer can pay and then close the checkout before it reports the result.
      if (hasOpenedCheckout) void refreshEntitlement();
    }
  }

  return {
    store,
    loadCache,
    hasProAccessNow,
    checkProAccess,
    refreshEntitlement,

    async refreshPlans() {
      const plans = await callBilling(() => billing.getPlans());
      store.setState({ plans });
      await cachedPlans.write(secureStorage, plans);
      return plans;
    },

    purchase: (planId) => shareCall('purchase', () => runPurchase(planId)),

    requestRestoreCode: (email) =>
      shareCall(`requestRestoreCode ${email}`, () =>
        callBilling(() => billing.requestRestoreCode(emailSchema.parse(email))),
      ),

    confirmRestore: (email, code) =>
      shareCall(`confirmRestore ${email} ${code}`, () =>
        acceptEntitlement(
          callBilling(() => billing.confirmRestore(emailSchema.parse(email), code)),
        ),
      ),
  };
}
