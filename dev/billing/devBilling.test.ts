import { createTestDevice } from '@tests/support/testDevice';

import { createDevBilling } from './devBilling';

async function createFromDevice(isPro: boolean) {
  return createDevBilling((await createTestDevice({ isPro })).services);
}

test('the first reply after a reload keeps the cached Pro', async () => {
  const { billing } = await createFromDevice(true);

  expect(await billing.getEntitlement()).toMatchObject({ tier: 'pro', plan: 'lifetime' });
});

test('with no cached entitlement the customer is free', async () => {
  const { billing } = await createFromDevice(false);

  expect(await billing.getEntitlement()).toMatchObject({ tier: 'free' });
});

test('the offline mode makes isOnline false', async () => {
  const { fakeBilling, network } = await createFromDevice(false);

  fakeBilling.settings.setState({ mode: 'offline' });

  expect(await network.isOnline()).toBe(false);
});

test('a restore mail is logged', async () => {
  const logInfo = jest.spyOn(console, 'info').mockImplementation();
  const { billing } = await createFromDevice(true);
  await billing.getEntitlement();

  await billing.requestRestoreCode('buyer@example.com');

  expect(logInfo).toHaveBeenCalledWith(
    expect.stringMatching(/^Restore mail to buyer@example\.com: code \d{6}$/),
  );
});
