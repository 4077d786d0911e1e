import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button } from '@/shared/ui';
import { TextField } from '@/shared/ui/TextField';
import { spacing, useThemeColors } from '@/theme';

import type { Checkout } from './checkoutStore';
import { TEST_BUYER_EMAIL } from './fakeBilling';

/** Stands in for a billing service's hosted checkout page. */
export function CheckoutStandIn({
  checkout: { plan, close },
}: {
  checkout: Checkout;
}): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const [email, setEmail] = useState(TEST_BUYER_EMAIL);
  return (
    <Modal aria-label="Test checkout" onRequestClose={() => close(null)}>
      <View
        style={{
          flex: 1,
          gap: spacing.lg,
          padding: spacing.page,
          paddingTop: insets.top + spacing.page,
          backgroundColor: colors.canvas,
        }}
      >
        <AppText variant="headline" role="heading">
          Test checkout
        </AppText>
        <AppText color="textSecondary">{`Kru Corner Pro, ${plan.id}, ${plan.price}. No money moves.`}</AppText>
        <TextField
          label="Buyer's e-mail"
          value={email}
          onChangeText={setEmail}
          inputMode="email"
          autoCapitalize="none"
        />
        <Button label="Pay" isDisabled={!email.includes('@')} onPress={() => close(email)} />
        <Button label="Cancel" variant="neutral" onPress={() => close(null)} />
      </View>
    </Modal>
  );
}
