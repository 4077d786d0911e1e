import { createNewPurchase } from '../../dev/billing/fakeBilling';
import type { RenderedApp } from './renderApp';
import type { TestDevice } from './testDevice';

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
