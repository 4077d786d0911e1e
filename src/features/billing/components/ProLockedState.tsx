import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { EmptyState } from '@/shared/ui';

import type { PaywallReason } from '../domain/paywallReasons';
import { openPaywall } from '../hooks/useBilling';

type ProLockedStateProps = { reason: PaywallReason; message: string; techniqueId?: string };

/** The content of a screen that a free user reached without a lock in front, such as by a link. */
export function ProLockedState({
  reason,
  message,
  techniqueId,
}: ProLockedStateProps): ReactElement {
  return (
    <EmptyState
      illustration={techniqueId ?? Lock}
      title="Part of Pro"
      message={message}
      action={{ label: 'Unlock with Pro', onPress: () => openPaywall(reason) }}
    />
  );
}
