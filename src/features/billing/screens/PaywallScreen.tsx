import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { BillingPlanId } from '@/infrastructure/billing/billing';
import { BannerScreen, Button, Notice, showToast, useGoBack } from '@/shared/ui';

import { EntitlementCard } from '../components/EntitlementCard';
import { PaywallBanner } from '../components/PaywallBanner';
import { PlanPicker } from '../components/PlanPicker';
import { ProBenefits } from '../components/ProBenefits';
import { describeBillingError, describeTrial, getBillingErrorCode } from '../domain/billingText';
import { getPaywallHeadline } from '../domain/paywallReasons';
import { useBillingClient, useEntitlement, useHasPro } from '../hooks/useBilling';

export function PaywallScreen(): ReactElement {
  const hasPro = useHasPro();
  const [hadProOnOpen] = useState(hasPro);
  return hadProOnOpen && hasPro ? <AlreadyProScreen /> : <OfferScreen />;
}

function AlreadyProScreen(): ReactElement {
  const goBack = useGoBack();
  return (
    <BannerScreen
      banner={<PaywallBanner headline="You already have Pro" />}
      footer={<Button label="Done" onPress={goBack} />}
    >
      <EntitlementCard />
      <ProBenefits />
    </BannerScreen>
  );
}

function OfferScreen(): ReactElement {
  const goBack = useGoBack();
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const billingClient = useBillingClient();
  const hasPro = useHasPro();
  const isPastDue = useEntitlement()?.status === 'past_due';
  const plans = useStore(billingClient.store, (state) => state.plans);
  const [planId, setPlanId] = useState<BillingPlanId>('annual');
  const plansQuery = useQuery({ queryKey: ['billingPlans'], queryFn: billingClient.refreshPlans });
  const purchase = useMutation({ mutationFn: billingClient.purchase });

  // Pro can arrive from a purchase, a restore or a late refresh.
  useFocusEffect(
    useCallback(() => {
      if (!hasPro) return;
      showToast('Pro is unlocked.');
      router.back();
    }, [hasPro]),
  );

  const trial = describeTrial(plans.find(({ id }) => id === planId));
  const banner = <PaywallBanner headline={getPaywallHeadline(reason)} />;

  if (getBillingErrorCode(plansQuery.error) === 'unavailable') {
    return (
      <BannerScreen banner={banner} footer={<Button label="Keep training" onPress={goBack} />}>
        <Notice message={describeBillingError(plansQuery.error)} />
        <ProBenefits />
      </BannerScreen>
    );
  }

  return (
    <BannerScreen
      banner={banner}
      footer={
        <>
          {purchase.isError && (
            <Notice
              isError={getBillingErrorCode(purchase.error) !== 'cancelled'}
              message={describeBillingError(purchase.error)}
            />
          )}
          <Button
            label={trial ? `Buy · ${trial}` : 'Buy'}
            isBusy={purchase.isPending}
            onPress={() => purchase.mutate(planId)}
          />
          <Button
            variant="text"
            label="Restore a purchase"
            isDisabled={purchase.isPending}
            onPress={() => router.navigate('/restore')}
          />
        </>
      }
    >
      {isPastDue && <EntitlementCard />}
      <ProBenefits />
      {plansQuery.isError && (
        <Notice
          message={
            plans.length > 0 ? 'These are the last prices we loaded.' : "Prices couldn't be loaded."
          }
          action={{ label: 'Retry', onPress: () => void plansQuery.refetch() }}
        />
      )}
      <PlanPicker
        plans={plans}
        isLoadingPrices={plansQuery.isFetching}
        selectedPlanId={planId}
        onChange={setPlanId}
      />
    </BannerScreen>
  );
}
