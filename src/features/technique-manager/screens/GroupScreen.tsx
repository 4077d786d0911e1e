import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ProScreenGate } from '@/features/billing';
import { useCatalog } from '@/features/catalog';
import { NotFoundScreen } from '@/shared/ui';

import { BuiltInGroupView } from '../components/BuiltInGroupView';
import { CustomGroupForm } from '../components/CustomGroupForm';

export function GroupScreen(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const [group] = useState(useCatalog().groups.get(groupId));
  if (!group) return <NotFoundScreen subject="group" />;
  return (
    <ProScreenGate
      title={group.name}
      message="Rename any technique, and hear it called the way your gym does."
    >
      {group.builtIn ? <BuiltInGroupView group={group} /> : <CustomGroupForm group={group} />}
    </ProScreenGate>
  );
}
