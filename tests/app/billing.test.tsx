import type { Href } from 'expo-router';

import { unavailableBilling } from '@/infrastructure/billing/unavailableBilling';
import { getMailedCode } from '@tests/support/billingActions';
import { getControl, launchApp, queryControl, renderApp, screen } from '@tests/support/renderApp';
import { createTestDevice } from '@tests/support/testDevice';

import { createNewPurchase } from '../../dev/billing/fakeBilling';

const BUY_WITH_TRIAL = 'Buy · 7 days free';
const UNAVAILABLE_MESSAGE =
  "Purchases aren't available in this version of the app. Everything free keeps working.";

async function openPaywall() {
  return launchApp(await createTestDevice(), '/paywall');
}

async function renderReleaseApp(url: string) {
  const device = await createTestDevice();
  Object.assign(device.services, { billing: unavailableBilling });
  return renderApp(device, url);
}

describe('Paywall', () => {
  test('lists three plans with their prices, trials and renewal terms', async () => {
    await openPaywall();

    expect(screen.getAllByRole('radio').map(({ props }) => props['accessibilityLabel'])).toEqual([
      'Annual, 7 days free, then yearly, $29.99',
      'Monthly, 7 days free, then monthly, $4.99',
      'Lifetime, Pay once, $59.99',
    ]);
    expect(screen.getByText(/Renews at \$29\.99 every year until you cancel/)).toBeOnTheScreen();
  });

  test.each<[Href, string, string]>([
    ['/setup', 'Muay Mat', 'Train every style'],
    ['/setup', 'Calisthenics', 'Make every round harder'],
    ['/levels/2', 'Unlock with Pro', 'Walk the whole path'],
    ['/library', 'Rear hook', 'Learn every technique'],
    ['/groups', 'Number codes', "Call it your gym's way"],
    ['/purchases', 'See Pro plans', 'Get the whole gym'],
  ])('the lock on %s "%s" has the headline "%s"', async (url, lockName, headline) => {
    const app = await renderApp(await createTestDevice(), String(url));

    await app.press(lockName);

    expect(screen.getByRole('heading', { name: headline })).toBeOnTheScreen();
  });

  test('a purchase returns to the screen of the lock, now unlocked', async () => {
    const app = await renderApp(await createTestDevice(), '/setup');

    await app.press('Muay Mat');
    await app.press(BUY_WITH_TRIAL);

    expect(app.getPathname()).toBe('/setup');
    expect(getControl('Muay Mat', 'checkbox')).toBeOnTheScreen();
  });

  test('Buy is busy during a slow call', async () => {
    const { device, app } = await openPaywall();
    device.fakeBilling.settings.setState({ mode: 'slow' });

    await app.press(BUY_WITH_TRIAL);

    expect(getControl(BUY_WITH_TRIAL)).toBeBusy();
  });

  test('a double tap on Buy opens one checkout', async () => {
    const { device, app } = await openPaywall();
    device.fakeBilling.settings.setState({ mode: 'slow' });

    await app.pressTwice(BUY_WITH_TRIAL);
    await app.advanceTime(15_000);

    expect(device.openCheckout).toHaveBeenCalledTimes(1);
  });

  test('a declined payment shows its message', async () => {
    const { device, app } = await openPaywall();
    device.fakeBilling.settings.setState({ mode: 'refusing' });

    await app.press(BUY_WITH_TRIAL);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Your payment was declined/);
  });

  test('a cancelled checkout shows a notice that is not an error', async () => {
    const { device, app } = await openPaywall();
    device.openCheckout.mockResolvedValue(null);

    await app.press(BUY_WITH_TRIAL);

    expect(screen.getByText(/^Checkout was cancelled/)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a timeout shows its message and enables Buy again', async () => {
    const { device, app } = await openPaywall();
    device.fakeBilling.settings.setState({ mode: 'slow', slowDelayMs: 20_000 });

    await app.press(BUY_WITH_TRIAL);
    await app.advanceTime(15_000);
    await app.settle();

    expect(screen.getByRole('alert')).toHaveTextContent(/^That took too long/);
    expect(getControl(BUY_WITH_TRIAL)).toBeEnabled();
  });

  test('closes when a late purchase arrives on foreground', async () => {
    const { device, app } = await openPaywall();

    device.fakeBilling.setPurchase(createNewPurchase('annual'));
    await app.returnToForeground();

    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('Pro is unlocked.')).toBeOnTheScreen();
  });

  test('shows the cached prices after an offline launch', async () => {
    const { device, app } = await openPaywall();
    await app.kill();
    device.services.network.isOnline.mockResolvedValue(false);

    await renderApp(device, '/paywall');

    expect(screen.getByText('These are the last prices we loaded.')).toBeOnTheScreen();
    expect(screen.getByText('$29.99')).toBeOnTheScreen();
  });

  test('Retry loads prices that failed to load', async () => {
    const device = await createTestDevice();
    device.services.network.isOnline.mockResolvedValue(false);
    const app = await renderApp(device, '/paywall');

    device.services.network.isOnline.mockResolvedValue(true);
    await app.press('Retry');

    expect(screen.getByText('$29.99')).toBeOnTheScreen();
  });

  test('names an overdue payment that ended Pro', async () => {
    const device = await createTestDevice();
    const expiresAt = new Date(2027, 0, 10).toISOString();
    device.fakeBilling.setPurchase({ plan: 'monthly', status: 'past_due', expiresAt });

    await renderApp(device, '/paywall');

    expect(screen.getByText('Payment overdue · ended 10 Jan 2027')).toBeOnTheScreen();
  });

  test('offers nothing to a Pro user', async () => {
    await renderApp(await createTestDevice({ isPro: true }), '/paywall');

    expect(screen.getByText('You already have Pro')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
  });

  test('offers nothing in a build with no billing service', async () => {
    await renderReleaseApp('/paywall');

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
  });
});

describe('Restore', () => {
  /** Opens Restore from Purchases, on a phone that is not linked to its owner's purchase. */
  async function enterEmail(purchase = createNewPurchase('lifetime')) {
    const device = await createTestDevice();
    device.fakeBilling.purchaseStore.purchasesByEmail.set('name@example.com', purchase);
    const app = await renderApp(device, '/purchases');
    await app.press('Restore a purchase');
    await app.typeText('E-mail', 'name@example.com');
    return { device, app };
  }

  async function requestCode(purchase = createNewPurchase('lifetime')) {
    const { device, app } = await enterEmail(purchase);
    await app.press('Send code');
    return { device, app };
  }

  test('a code with a leading zero restores the purchase and returns to Purchases', async () => {
    const { app } = await enterEmail();
    jest.spyOn(Math, 'random').mockReturnValue(0.0123455);
    await app.press('Send code');

    await app.typeText('Six-digit code', '012345');

    expect(app.getPathname()).toBe('/purchases');
    expect(screen.getByText('Pro · Lifetime')).toBeOnTheScreen();
  });

  test('a malformed e-mail shows an error', async () => {
    const { app } = await enterEmail();

    await app.typeText('E-mail', 'not an address');
    await app.press('Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter the e-mail address you bought Pro with.',
    );
  });

  test('an unknown e-mail reaches the code step like a known one', async () => {
    const { app } = await enterEmail();

    await app.typeText('E-mail', 'other@example.com');
    await app.press('Send code');

    expect(screen.getByLabelText('Six-digit code')).toBeOnTheScreen();
  });

  test('offline, Send code shows the offline message', async () => {
    const { device, app } = await enterEmail();
    device.services.network.isOnline.mockResolvedValue(false);

    await app.press('Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "You're offline – try again when connected.",
    );
  });

  test('with no billing service, Send code says so', async () => {
    const app = await renderReleaseApp('/restore');

    await app.typeText('E-mail', 'name@example.com');
    await app.press('Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE_MESSAGE);
  });

  test('a double tap on Send code sends one code', async () => {
    const { device, app } = await enterEmail();
    const onMail = jest.fn();
    device.fakeBilling.purchaseStore.outbox.subscribe(onMail);
    device.fakeBilling.settings.setState({ mode: 'slow' });

    await app.pressTwice('Send code');
    await app.advanceTime(7000);

    expect(onMail).toHaveBeenCalledTimes(1);
  });

  test('a double tap on Restore confirms once and goes back one screen', async () => {
    const { device, app } = await requestCode();
    device.fakeBilling.settings.setState({ mode: 'offline' });
    await app.typeText('Six-digit code', getMailedCode(device));
    device.fakeBilling.settings.setState({ mode: 'slow' });

    await app.pressTwice('Restore');
    await app.advanceTime(7000);

    expect(app.getPathname()).toBe('/purchases');
  });

  test('a refused code shows its message', async () => {
    const { device, app } = await requestCode();

    device.phone.shiftWallClock(600_000);
    await app.typeText('Six-digit code', getMailedCode(device));

    expect(screen.getByRole('alert')).toHaveTextContent('That code has expired. Send a new one.');
  });

  test('an incomplete code asks for all six digits', async () => {
    const { app } = await requestCode();

    await app.typeText('Six-digit code', '123');
    await app.press('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all six digits.');
  });

  test('the code field takes digits only', async () => {
    const { app } = await requestCode();

    await app.typeText('Six-digit code', 'code 1');

    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('a resent code works after the first has expired', async () => {
    const { device, app } = await requestCode();
    device.phone.shiftWallClock(600_000);
    await app.typeText('Six-digit code', getMailedCode(device));

    await app.press('Send a new code');
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
    await app.typeText('Six-digit code', getMailedCode(device));

    expect(screen.getByText('Your purchase is restored.')).toBeOnTheScreen();
  });

  test('a wrong code is cleared for the next attempt', async () => {
    const { app } = await requestCode();

    await app.typeText('Six-digit code', '000000');

    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('a purchase that has ended says so', async () => {
    const { device, app } = await requestCode({
      plan: 'monthly',
      status: 'canceled',
      expiresAt: '2027-01-10T12:00:00.000Z',
    });

    await app.typeText('Six-digit code', getMailedCode(device));

    expect(screen.getByRole('alert')).toHaveTextContent(/has ended\.$/);
  });

  test('"Use another e-mail" keeps the address for correction', async () => {
    const { app } = await requestCode();

    await app.press('Use another e-mail');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('name@example.com');
  });
});

describe('Purchases', () => {
  test('shows the plan, its status and its date after a purchase', async () => {
    const { app } = await openPaywall();
    await app.press('Monthly', 'radio');
    await app.press(BUY_WITH_TRIAL);

    await app.openLink('/settings');
    await app.press('Purchases');

    expect(screen.getByText('Pro · Monthly')).toBeOnTheScreen();
    expect(screen.getByText('Free trial · first payment 21 Jan 2027')).toBeOnTheScreen();
    expect(queryControl('See Pro plans')).toBeNull();
  });
});
