import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Button, PushedScreen, Section } from '@/shared/ui';

import { EntitlementCard } from '../components/EntitlementCard';
import { ProBenefits } from '../components/ProBenefits';
import { openPaywall, useBillingClient, useHasPro } from '../hooks/useBilling';

export function PurchasesScreen(): ReactElement {
  const billingClient = useBillingClient();
  const hasPro = useHasPro();

  useEffect(() => {
    void billingClient.refreshEntitlement();
  }, [billingClient]);

  return (
    <PushedScreen
      title="Purchases"
      footer={
        <>
          {!hasPro && <Button label="See Pro plans" onPress={() => openPaywall('general')} />}
          <Button
            variant="text"
            label="Restore a purchase"
            onPress={() => router.navigate('/restore')}
          />
        </>
      }
    >
      <Section title="Your plan">
        <EntitlementCard />
      </Section>
      <Section title="Pro includes">
        <ProBenefits />
      </Section>
    </PushedScreen>
  );
}
