import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import {
  BILLING_PLAN_IDS,
  type BillingPlan,
  type BillingPlanId,
} from '@/infrastructure/billing/billing';
import { AppText, Card, ChoiceRow } from '@/shared/ui';
import { createThemedStyles, spacing, useThemeColors } from '@/theme';

import { describePlan, describePlanTerms, PLAN_NAMES } from '../domain/billingText';

type PlanPickerProps = {
  plans: readonly BillingPlan[];
  isLoadingPrices: boolean;
  selectedPlanId: BillingPlanId;
  onChange: (planId: BillingPlanId) => void;
};

/** Lists the three plans even when their prices are unknown. */
export function PlanPicker({
  plans,
  isLoadingPrices,
  selectedPlanId,
  onChange,
}: PlanPickerProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const findPlan = (planId: BillingPlanId): BillingPlan | undefined =>
    plans.find(({ id }) => id === planId);

  return (
    <View style={styles.list}>
      {BILLING_PLAN_IDS.map((planId) => {
        const plan = findPlan(planId);
        const spinner = isLoadingPrices && (
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        );
        return (
          <Card
            key={planId}
            style={[styles.plan, planId === selectedPlanId && styles.selectedPlan]}
          >
            <ChoiceRow
              role="radio"
              title={PLAN_NAMES[planId]}
              subtitle={describePlan(planId, plan)}
              isChecked={planId === selectedPlanId}
              onPress={() => onChange(planId)}
              trailing={plan ? <AppText variant="title">{plan.price}</AppText> : spinner}
              trailingLabel={plan?.price}
            />
          </Card>
        );
      })}
      <AppText variant="footnote" color="textSecondary" isCentered>
        {describePlanTerms(selectedPlanId, findPlan(selectedPlanId))}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: 10 },
  plan: {
    paddingVertical: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedPlan: { borderColor: colors.primary },
}));
