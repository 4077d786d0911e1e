import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ProScreenGate } from '@/features/billing';
import { listCustomRecords, useCatalog } from '@/features/catalog';
import { createRecordIdentity } from '@/infrastructure/recordIdentity';
import { NotFoundScreen } from '@/shared/ui';

import { CombinationForm } from '../components/CombinationForm';

export function CombinationEditorScreen(): ReactElement {
  const { combinationId } = useLocalSearchParams<{ combinationId?: string }>();
  const catalog = useCatalog();
  const [combination] = useState(() =>
    combinationId === undefined
      ? { ...createRecordIdentity(), name: '', steps: [] }
      : listCustomRecords(catalog.combinations).find(({ id }) => id === combinationId),
  );
  if (!combination) return <NotFoundScreen subject="combination" />;
  return (
    <ProScreenGate
      title="Own combinations"
      message="Build your own combinations, then drill them or add them to a style."
    >
      <CombinationForm combination={combination} isNew={combinationId === undefined} />
    </ProScreenGate>
  );
}
