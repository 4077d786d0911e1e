import type { ComponentProps, ReactElement } from 'react';

import { openPaywall, useHasPro } from '@/features/billing';
import { LinkRow, SwitchRow } from '@/shared/ui';

/** A switch for a Pro user, and a locked row that opens the Paywall for a free one. */
export function ProSwitchRow(props: ComponentProps<typeof SwitchRow>): ReactElement {
  if (useHasPro()) return <SwitchRow {...props} />;
  return (
    <LinkRow
      title={props.title}
      titleColor="textSecondary"
      subtitle={props.subtitle}
      isLocked
      onPress={() => openPaywall('options')}
    />
  );
}
