import { createTestDevice, type TestDevice } from '@tests/support/testDevice';

import { createBillingClient, type BillingClient } from './billingClient';

const BUYER_EMAIL = 'name@example.com';

let device: TestDevice;
let client: BillingClient;

/** Starts a new client on the same device, as a launch does. */
async function launchClient(): Promise<void> {
  client = createBillingClient(device.services);
  await client.loadCache();
}

function getHasPro(): boolean {
  return client.store.getState().hasPro;
}

function readEntitlements() {
  return {
    inMemory: client.store.getState().entitlement,
    cached: device.secureItems.get('entitlement'),
  };
}

function setOnline(isOnline: boolean): void {
  device.services.network.isOnline.mockResolvedValue(isOnline);
}

function delayReplies(slowDelayMs: number): void {
  device.fakeBilling.settings.setState({ mode: 'slow', slowDelayMs });
}

/** Resolves to the error code of `call`, or to "success". */
function getOutcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'success',
    (error: { code: string }) => error.code,
  );
}

/** The buyer pays after `checkoutMs`, and the confirmation takes `confirmationMs` more. */
function scheduleCheckout(checkoutMs: number, confirmationMs: number): void {
  device.openCheckout.mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, checkoutMs));
    delayReplies(confirmationMs);
    return BUYER_EMAIL;
  });
}

beforeEach(async () => {
  device = await createTestDevice();
  await launchClient();
  await client.refreshEntitlement();
});

describe('purchase', () => {
  test('Pro is cached for an offline launch', async () => {
    await client.purchase('annual');
    setOnline(false);

    await launchClient();
    await client.refreshEntitlement();

    expect(getHasPro()).toBe(true);
  });

  test('a refusal leaves the entitlement unchanged', async () => {
    const expected = readEntitlements();
    device.fakeBilling.settings.setState({ mode: 'refusing' });

    expect(await getOutcome(client.purchase('annual'))).toBe('refused');
    await jest.advanceTimersByTimeAsync(0);

    expect(readEntitlements()).toEqual(expected);
  });

  test('a minute in checkout is not timed out', async () => {
    scheduleCheckout(60_000, 14_999);

    const outcome = getOutcome(client.purchase('annual'));
    await jest.advanceTimersByTimeAsync(75_000);

    expect(await outcome).toBe('success');
  });

  test('two overlapping purchases open one checkout', async () => {
    device.openCheckout.mockResolvedValue(null);

    await Promise.allSettled([client.purchase('annual'), client.purchase('annual')]);

    expect(device.openCheckout).toHaveBeenCalledTimes(1);
  });

  test('a new purchase can follow a cancelled one', async () => {
    device.openCheckout.mockResolvedValueOnce(null);
    await getOutcome(client.purchase('annual'));

    await client.purchase('annual');

    expect(getHasPro()).toBe(true);
  });

  test('a payment that checkout reports as cancelled arrives on return', async () => {
    device.openCheckout.mockImplementation(async () => {
      device.fakeBilling.setPurchase({ plan: 'lifetime', status: 'active', expiresAt: null });
      return null;
    });

    await getOutcome(client.purchase('lifetime'));
    await jest.advanceTimersByTimeAsync(0);

    expect(getHasPro()).toBe(true);
  });

  test('a failed secure-store write still unlocks Pro', async () => {
    device.services.secureStorage.writeItem.mockRejectedValue(new Error('write failed'));

    await client.purchase('annual');

    expect(getHasPro()).toBe(true);
  });
});

describe('a purchase that succeeds after its timeout', () => {
  let outcome: string;
  let entitlementsBefore: ReturnType<typeof readEntitlements>;

  beforeEach(async () => {
    entitlementsBefore = readEntitlements();
    scheduleCheckout(0, 20_000);
    const pendingOutcome = getOutcome(client.purchase('annual'));
    await jest.advanceTimersByTimeAsync(60_000);
    outcome = await pendingOutcome;
    device.fakeBilling.settings.setState({ mode: 'normal' });
  });

  test('leaves the entitlement unchanged', () => {
    expect(outcome).toBe('timeout');
    expect(readEntitlements()).toEqual(entitlementsBefore);
  });

  test('arrives at the next refresh', async () => {
    await client.refreshEntitlement();

    expect(getHasPro()).toBe(true);
  });

  test('arrives before the next Buy, which opens no second checkout', async () => {
    await client.purchase('annual');

    expect(getHasPro()).toBe(true);
    expect(device.openCheckout).toHaveBeenCalledTimes(1);
  });
});

describe('refreshEntitlement', () => {
  test('keeps Pro offline until 3 days after expiresAt', async () => {
    const expiresAt = '2027-02-01T12:00:00.000Z';
    device.fakeBilling.setPurchase({ plan: 'monthly', status: 'active', expiresAt });
    await client.refreshEntitlement();
    setOnline(false);

    jest.setSystemTime(new Date('2027-02-04T11:59:59Z'));
    await client.refreshEntitlement();
    expect(getHasPro()).toBe(true);

    jest.setSystemTime(new Date('2027-02-04T12:00:00Z'));
    await client.refreshEntitlement();
    expect(getHasPro()).toBe(false);
  });

  test('a clock set back does not restore Pro after a confirmed expiry', async () => {
    await client.purchase('monthly');
    jest.setSystemTime(new Date('2027-01-23T00:00:00Z'));
    await client.refreshEntitlement();

    setOnline(false);
    jest.setSystemTime(new Date('2027-01-15T00:00:00Z'));
    await launchClient();

    expect(getHasPro()).toBe(false);
  });

  test('a failed refresh leaves the entitlement unchanged', async () => {
    await client.purchase('lifetime');
    const expected = readEntitlements();
    device.fakeBilling.settings.setState({ mode: 'unavailable' });

    await client.refreshEntitlement();

    expect(readEntitlements()).toEqual(expected);
  });

  test('a failed secure-store read leaves the cache for the next refresh to read', async () => {
    await client.purchase('lifetime');
    setOnline(false);
    const { readItem } = device.services.secureStorage;
    readItem.mockRejectedValue(new Error('read failed'));
    await launchClient();
    await client.refreshEntitlement();

    readItem.mockImplementation(async (key) => device.secureItems.get(key) ?? null);
    await client.refreshEntitlement();

    expect(getHasPro()).toBe(true);
  });

  test('a corrupt cache reads as no entitlement', async () => {
    device.secureItems.set('entitlement', '{"tier":"pro"');

    await launchClient();

    expect(client.store.getState().entitlement).toBeNull();
  });
});

describe('restore', () => {
  test('the service receives a trimmed, lower-case e-mail', async () => {
    const requestRestoreCode = jest.spyOn(device.fakeBilling, 'requestRestoreCode');
    const confirmRestore = jest.spyOn(device.fakeBilling, 'confirmRestore');

    await client.requestRestoreCode(' Name@Example.com ');
    await getOutcome(client.confirmRestore(' Name@Example.com ', '012345'));

    expect(requestRestoreCode.mock.calls).toEqual([['name@example.com']]);
    expect(confirmRestore.mock.calls).toEqual([['name@example.com', '012345']]);
  });

  test('a wrong code leaves the entitlement unchanged', async () => {
    await client.purchase('lifetime');
    const expected = readEntitlements();

    expect(await getOutcome(client.confirmRestore('other@example.com', '000000'))).toBe('refused');

    expect(readEntitlements()).toEqual(expected);
  });

  test('overlapping requests make one call for each e-mail', async () => {
    const requestRestoreCode = jest.spyOn(device.fakeBilling, 'requestRestoreCode');

    await Promise.all(
      ['a@example.com', 'a@example.com', 'b@example.com'].map((email) =>
        client.requestRestoreCode(email),
      ),
    );

    expect(requestRestoreCode.mock.calls).toEqual([['a@example.com'], ['b@example.com']]);
  });

  test('overlapping confirmations of one code make one call', async () => {
    const confirmRestore = jest.spyOn(device.fakeBilling, 'confirmRestore');

    await Promise.allSettled([
      client.confirmRestore(BUYER_EMAIL, '012345'),
      client.confirmRestore(BUYER_EMAIL, '012345'),
    ]);

    expect(confirmRestore).toHaveBeenCalledTimes(1);
  });
});
