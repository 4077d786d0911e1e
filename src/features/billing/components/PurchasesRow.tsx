import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';

import { IconTile, LinkRow } from '@/shared/ui';

import { describeEntitlement } from '../domain/billingText';
import { useEntitlement, useHasPro } from '../hooks/useBilling';

export function PurchasesRow(): ReactElement {
  const entitlement = useEntitlement();
  const hasPro = useHasPro();
  return (
    <LinkRow
      title="Purchases"
      subtitle={
        hasPro ? describeEntitlement(entitlement, hasPro).title : 'Get Pro or restore a purchase'
      }
      leading={<IconTile icon={Crown} tone="highlight" />}
      onPress={() => router.navigate('/purchases')}
    />
  );
}
