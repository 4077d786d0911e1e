import { router } from 'expo-router';
import Blocks from 'lucide-react-native/icons/blocks';
import type { ReactElement } from 'react';

import { IconTile, LinkRow } from '@/shared/ui';

export function openStyleBuilder(groupId: string): void {
  router.navigate({ pathname: '/styles/edit', params: { groupId } });
}

export function BuildStyleRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <LinkRow
      title="Build a style from this group"
      leading={<IconTile icon={Blocks} />}
      onPress={onPress}
    />
  );
}
