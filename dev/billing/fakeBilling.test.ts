import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createPurchaseStore } from './purchaseStore';

const BUYER_EMAIL = 'name@example.com';
const WRONG_CODE_MESSAGE = "That code isn't right. Check it, or send a new one.";

let buyerBilling: FakeBilling;
let otherBilling: FakeBilling;

async function requestCode(randomValue: number): Promise<void> {
  const random = jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  await otherBilling.requestRestoreCode(BUYER_EMAIL);
  random.mockRestore();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-14T12:00:00Z') });
  const options = {
    purchaseStore: createPurchaseStore(),
    openCheckout: async () => ' Name@Example.com ',
  };
  buyerBilling = createFakeBilling(options);
  otherBilling = createFakeBilling(options);
});

describe('purchase', () => {
  test('a subscription starts with a 7-day trial', async () => {
    expect(await buyerBilling.purchase('monthly')).toMatchObject({
      tier: 'pro',
      status: 'trialing',
      expiresAt: '2027-01-21T12:00:00.000Z',
      customerRef: 'name@example.com',
    });
  });

  test('another client of the same store stays free', async () => {
    await buyerBilling.purchase('lifetime');

    expect(await otherBilling.getEntitlement()).toMatchObject({ tier: 'free' });
  });

  test('the tier is free from expiresAt', async () => {
    await buyerBilling.purchase('monthly');

    jest.setSystemTime(new Date('2027-01-21T12:00:00Z'));

    expect(await buyerBilling.getEntitlement()).toMatchObject({ tier: 'free', plan: 'monthly' });
  });
});

describe('restore', () => {
  beforeEach(() => buyerBilling.purchase('lifetime'));

  test('a code keeps its leading zeros', async () => {
    await requestCode(0);

    expect(otherBilling.purchaseStore.outbox.getState().lastMail).toEqual({
      email: 'name@example.com',
      code: '000000',
    });
  });

  test('an unknown e-mail gets the same reply and no mail', async () => {
    await expect(otherBilling.requestRestoreCode('other@example.com')).resolves.toBeUndefined();

    expect(otherBilling.purchaseStore.outbox.getState().lastMail).toBeNull();
  });

  test('a code works 1 ms before its 10 minutes end', async () => {
    await requestCode(0.5);
    jest.advanceTimersByTime(599_999);

    expect(await otherBilling.confirmRestore(BUYER_EMAIL, '500000')).toMatchObject({ tier: 'pro' });
  });

  test('a code expires at 10 minutes', async () => {
    await requestCode(0.5);
    jest.advanceTimersByTime(600_000);

    await expect(otherBilling.confirmRestore(BUYER_EMAIL, '500000')).rejects.toThrow(
      'That code has expired. Send a new one.',
    );
  });

  test('a wrong code is refused', async () => {
    await requestCode(0.5);

    await expect(otherBilling.confirmRestore(BUYER_EMAIL, '500001')).rejects.toThrow(
      WRONG_CODE_MESSAGE,
    );
  });

  test('a used code is refused', async () => {
    await requestCode(0.5);
    await otherBilling.confirmRestore(BUYER_EMAIL, '500000');

    await expect(otherBilling.confirmRestore(BUYER_EMAIL, '500000')).rejects.toThrow(
      'That code has already been used. Send a new one.',
    );
  });

  test('a superseded code is refused', async () => {
    await requestCode(0.5);
    await requestCode(0.25);

    await expect(otherBilling.confirmRestore(BUYER_EMAIL, '500000')).rejects.toThrow(
      WRONG_CODE_MESSAGE,
    );
  });

  test('the refusing mode refuses the right code', async () => {
    await requestCode(0.5);
    otherBilling.settings.setState({ mode: 'refusing' });

    await expect(otherBilling.confirmRestore(BUYER_EMAIL, '500000')).rejects.toThrow(
      WRONG_CODE_MESSAGE,
    );
  });
});

describe('modes', () => {
  test.each(['offline', 'unavailable'] as const)('%s rejects before checkout', async (mode) => {
    const listeners = { onCheckoutOpen: jest.fn(), onCheckoutClose: jest.fn() };
    buyerBilling.settings.setState({ mode });

    await expect(buyerBilling.purchase('annual', listeners)).rejects.toMatchObject({ code: mode });
    expect(listeners.onCheckoutOpen).not.toHaveBeenCalled();
  });

  test('slow replies after 3 s', async () => {
    const onReply = jest.fn();
    buyerBilling.settings.setState({ mode: 'slow' });
    void buyerBilling.getPlans().then(onReply);

    await jest.advanceTimersByTimeAsync(2999);
    expect(onReply).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onReply).toHaveBeenCalledTimes(1);
  });

  test('refusing declines a payment and stores no purchase', async () => {
    buyerBilling.settings.setState({ mode: 'refusing' });

    await expect(buyerBilling.purchase('annual')).rejects.toMatchObject({ code: 'refused' });
    expect(buyerBilling.purchaseStore.purchasesByEmail.size).toBe(0);
  });
});

test('a refused restore of an ended purchase keeps the current one', async () => {
  buyerBilling.setPurchase(
    { plan: 'monthly', status: 'canceled', expiresAt: '2027-01-01T00:00:00.000Z' },
    BUYER_EMAIL,
  );
  otherBilling.setPurchase(
    { plan: 'lifetime', status: 'active', expiresAt: null },
    'other@example.com',
  );
  await requestCode(0.5);

  await expect(otherBilling.confirmRestore(BUYER_EMAIL, '500000')).rejects.toThrow('has ended');

  expect(await otherBilling.getEntitlement()).toMatchObject({ tier: 'pro', plan: 'lifetime' });
});
