import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';

import { useHasPro, useRequireProAccess } from '@/features/billing';
import { listCustomRecords, useCatalog, type TechniqueGroup } from '@/features/catalog';
import { AppText, EmptyState, LinkRow, PushedScreen, RowCard, Section } from '@/shared/ui';

const SAMPLE_TECHNIQUE_IDS = ['jab', 'cross', 'lead_hook', 'rear_body_kick'];

export function GroupListScreen(): ReactElement {
  const catalog = useCatalog();
  const hasPro = useHasPro();
  const requireProAccess = useRequireProAccess();
  const builtInGroups = [...catalog.groups.values()].filter(({ builtIn }) => builtIn);
  const customGroups = listCustomRecords(catalog.groups);

  function renderGroup(group: TechniqueGroup): ReactElement {
    return (
      <LinkRow
        key={group.id}
        title={group.name}
        subtitle={`${SAMPLE_TECHNIQUE_IDS.map((id) => group.techniqueNames[id]).join(', ')}…`}
        isLocked={!hasPro}
        onPress={() => {
          if (requireProAccess('customization'))
            router.navigate({ pathname: '/groups/[groupId]', params: { groupId: group.id } });
        }}
      />
    );
  }

  return (
    <PushedScreen title="Technique Manager">
      <AppText variant="detail" color="textSecondary">
        A group gives every technique the name that is called out.
      </AppText>
      <Section title="Built in">
        <RowCard>{builtInGroups.map(renderGroup)}</RowCard>
      </Section>
      {customGroups.length > 0 ? (
        <Section title="Your groups">
          <RowCard>{customGroups.map(renderGroup)}</RowCard>
        </Section>
      ) : (
        <EmptyState
          illustration={Languages}
          title="Use your gym's words"
          message="Open a group above and duplicate it, then rename any technique in the copy."
        />
      )}
    </PushedScreen>
  );
}
