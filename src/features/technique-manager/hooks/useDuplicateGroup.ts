import { router } from 'expo-router';
import { useState } from 'react';

import {
  saveCustomGroup,
  useCatalog,
  useCatalogMutation,
  type TechniqueGroup,
} from '@/features/catalog';
import { createRecordIdentity } from '@/infrastructure/recordIdentity';
import { collectNameKeys, findAvailableName } from '@/shared/utils/names';

/** Returns a function that stores a copy of `group` and opens the copy in place of this screen. */
export function useDuplicateGroup(group: TechniqueGroup): () => void {
  const catalog = useCatalog();
  const saveGroup = useCatalogMutation(saveCustomGroup);
  // One identity per screen, so a double tap stores one copy.
  const [identity] = useState(createRecordIdentity);

  return function duplicateGroup() {
    const usedNameKeys = collectNameKeys(catalog.groups.values(), identity.id);
    const copy = {
      ...identity,
      name: findAvailableName(`${group.name} copy`, usedNameKeys),
      sourceGroupId: group.id,
      techniqueNames: group.techniqueNames,
    };
    saveGroup(copy, () =>
      router.replace({ pathname: '/groups/[groupId]', params: { groupId: copy.id } }),
    );
  };
}
