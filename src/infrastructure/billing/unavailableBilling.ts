import { BillingError, type Billing } from './billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** The `Billing` of a build that has no billing service. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  requestRestoreCode: rejectAsUnavailable,
  confirmRestore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
