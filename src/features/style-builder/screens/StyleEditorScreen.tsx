import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ProScreenGate } from '@/features/billing';
import { listCustomRecords, useCatalog, type Catalog, type CustomStyle } from '@/features/catalog';
import { createRecordIdentity } from '@/infrastructure/recordIdentity';
import { NotFoundScreen } from '@/shared/ui';
import { collectNameKeys, findAvailableName } from '@/shared/utils/names';

import { StyleForm } from '../components/StyleForm';
import { suggestGroupEntries } from '../domain/styleDraft';

function createNewStyle(catalog: Catalog, groupId: string | undefined): CustomStyle {
  const identity = createRecordIdentity();
  const group = groupId === undefined ? undefined : catalog.groups.get(groupId);
  return {
    ...identity,
    updatedAt: identity.createdAt,
    name: group ? findAvailableName(group.name, collectNameKeys(catalog.styles.values())) : '',
    entries: group ? suggestGroupEntries(catalog, group) : [],
  };
}

/** Edits `styleId`. Without one it creates a style, from the group `groupId` if that is given. */
export function StyleEditorScreen(): ReactElement {
  const { styleId, groupId } = useLocalSearchParams<{ styleId?: string; groupId?: string }>();
  const catalog = useCatalog();
  const [fightingStyle] = useState(() =>
    styleId === undefined
      ? createNewStyle(catalog, groupId)
      : listCustomRecords(catalog.styles).find(({ id }) => id === styleId),
  );
  if (!fightingStyle) return <NotFoundScreen subject="style" />;
  return (
    <ProScreenGate title="Style Builder" message="Choose exactly what is called, and how often.">
      <StyleForm fightingStyle={fightingStyle} isNew={styleId === undefined} />
    </ProScreenGate>
  );
}
