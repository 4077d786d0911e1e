import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';

import { IconTile, Notice, Row, RowCard } from '@/shared/ui';

import { describeEntitlement } from '../domain/billingText';
import { useEntitlement, useHasPro } from '../hooks/useBilling';

export function EntitlementCard(): ReactElement {
  const entitlement = useEntitlement();
  const hasPro = useHasPro();
  const { title, status } = describeEntitlement(entitlement, hasPro);
  return (
    <>
      <RowCard>
        <Row
          title={title}
          subtitle={status}
          leading={<IconTile icon={Crown} tone={hasPro ? 'highlight' : 'neutral'} />}
        />
      </RowCard>
      {entitlement?.status === 'past_due' && (
        <Notice message="Your last payment didn't go through. Update your payment method from your receipt e-mail to keep Pro." />
      )}
    </>
  );
}
