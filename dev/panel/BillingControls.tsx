import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useBillingClient, useHasPro } from '@/features/billing';
import { BILLING_PLAN_IDS } from '@/infrastructure/billing/billing';
import { AppText, Chip, ChipGrid, Section, StepperRow, SwitchRow } from '@/shared/ui';
import { MS_PER_DAY } from '@/shared/utils/localDate';

import { createNewPurchase, FAKE_BILLING_MODES, type FakeBilling } from '../billing/fakeBilling';
import type { Purchase } from '../billing/purchaseStore';

function createMonthlyPurchase(status: Purchase['status'], remainingDays: number): Purchase {
  return {
    plan: 'monthly',
    status,
    expiresAt: new Date(Date.now() + remainingDays * MS_PER_DAY).toISOString(),
  };
}

export function BillingControls({ fakeBilling }: { fakeBilling: FakeBilling }): ReactElement {
  const billingClient = useBillingClient();
  const hasPro = useHasPro();
  const { mode, slowDelayMs } = useStore(fakeBilling.settings);
  const { lastMail } = useStore(fakeBilling.purchaseStore.outbox);

  function applyPurchase(purchase: Purchase | null): void {
    fakeBilling.setPurchase(purchase);
    void billingClient.refreshEntitlement();
  }

  function actAsNewPhone(): void {
    fakeBilling.forgetCustomer();
    void billingClient.refreshEntitlement();
  }

  return (
    <>
      <SwitchRow
        title="Pro"
        subtitle="A lifetime purchase by the test buyer"
        isOn={hasPro}
        onChange={(isOn) => applyPurchase(isOn ? createNewPurchase('lifetime') : null)}
      />
      <Section title="Plan">
        <ChipGrid>
          {BILLING_PLAN_IDS.map((planId) => (
            <Chip
              key={planId}
              label={planId}
              onPress={() => applyPurchase(createNewPurchase(planId))}
            />
          ))}
          <Chip
            label="past due"
            onPress={() => applyPurchase(createMonthlyPurchase('past_due', 2))}
          />
          <Chip
            label="expire"
            onPress={() => applyPurchase(createMonthlyPurchase('canceled', -1))}
          />
          <Chip label="act as a new phone" onPress={actAsNewPhone} />
        </ChipGrid>
      </Section>
      <Section title="Billing mode">
        <ChipGrid>
          {FAKE_BILLING_MODES.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={value}
              isChecked={value === mode}
              onPress={() => fakeBilling.settings.setState({ mode: value })}
            />
          ))}
        </ChipGrid>
        {mode === 'slow' && (
          <StepperRow
            title="Delay"
            value={slowDelayMs}
            range={{ min: 1000, max: 30_000, step: 1000 }}
            formatValue={(delayMs) => `${delayMs / 1000} s`}
            onChange={(delayMs) => fakeBilling.settings.setState({ slowDelayMs: delayMs })}
          />
        )}
      </Section>
      <Section title="Last mail">
        <AppText variant="detail" selectable>
          {lastMail ? `To ${lastMail.email}: your code is ${lastMail.code}` : 'None yet'}
        </AppText>
      </Section>
    </>
  );
}
