import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon, openSheet, Touchable } from '@/shared/ui';

import { CheckoutStandIn } from '../billing/CheckoutStandIn';
import { useCheckoutStore } from '../billing/checkoutStore';
import type { FakeBilling } from '../billing/fakeBilling';
import { BillingControls } from './BillingControls';
import { DataControls } from './DataControls';

/** The handle on the left edge that opens the dev panel, and the checkout stand-in. */
export function DevOverlay({ fakeBilling }: { fakeBilling: FakeBilling }): ReactElement {
  const checkout = useCheckoutStore((state) => state.checkout);

  function openPanel(): void {
    openSheet({
      title: 'Dev panel',
      content: (
        <>
          <BillingControls fakeBilling={fakeBilling} />
          <DataControls />
        </>
      ),
    });
  }

  return (
    <>
      <Touchable
        aria-label="Dev panel"
        testID="dev-panel-handle"
        hitSlop={8}
        onPress={openPanel}
        style={styles.handle}
      >
        <AppIcon icon={Wrench} size={13} color="onPrimary" />
      </Touchable>
      {checkout && <CheckoutStandIn checkout={checkout} />}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: 18,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: 'rgba(80, 80, 90, 0.7)',
  },
});
