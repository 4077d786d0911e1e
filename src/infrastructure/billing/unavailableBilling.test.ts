import { unavailableBilling } from './unavailableBilling';

test.each([
  ['getPlans', () => unavailableBilling.getPlans()],
  ['purchase', () => unavailableBilling.purchase('lifetime')],
  ['requestRestoreCode', () => unavailableBilling.requestRestoreCode('name@example.com')],
  ['confirmRestore', () => unavailableBilling.confirmRestore('name@example.com', '012345')],
  ['getEntitlement', () => unavailableBilling.getEntitlement()],
])('%s rejects as unavailable', async (_methodName, callMethod) => {
  await expect(callMethod()).rejects.toMatchObject({ code: 'unavailable' });
});
