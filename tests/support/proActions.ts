import type { Href } from 'expo-router';
import { router } from 'expo-router';

import { createNewPurchase } from '../../dev/billing/fakeBilling';
import { act, fireEvent, getControl, type RenderedApp } from './renderApp';
import type { TestDevice } from './testDevice';

/** Presses twice before the first press has rendered a busy state. */
export async function pressTwice(app: RenderedApp, name: string) {
  const control = getControl(name);
  await fireEvent.press(control);
  await fireEvent.press(control);
  await app.settle();
}

/** Opens `href` in the running app, as a link does. */
export async function openLink(app: RenderedApp, href: Href) {
  await act(async () => router.navigate(href));
  await app.settle();
}

export async function expirePro(app: RenderedApp, { fakeBilling }: TestDevice) {
  fakeBilling.setPurchase({
    plan: 'monthly',
    status: 'canceled',
    expiresAt: '2027-01-10T12:00:00.000Z',
  });
  await app.returnToForeground();
}

export async function grantPro(app: RenderedApp, { fakeBilling }: TestDevice) {
  fakeBilling.setPurchase(createNewPurchase('lifetime'));
  await app.returnToForeground();
}

export function getMailedCode({ fakeBilling }: Pick<TestDevice, 'fakeBilling'>): string {
  const { lastMail } = fakeBilling.purchaseStore.outbox.getState();
  if (!lastMail) throw new Error('outbox.lastMail is null: no restore code was sent');
  return lastMail.code;
}

/** The distinct utterances so far, sorted. */
export function listSpokenPhrases({ phone }: TestDevice): string[] {
  return [...new Set(phone.utterances.map(({ text }) => text))].sort();
}
