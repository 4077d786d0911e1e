import type { ReactElement } from 'react';

import type { TechniqueGroup } from '@/features/catalog';
import { useVoicePreview } from '@/features/preferences';
import { Button, Notice, PushedScreen, Row, RowCard } from '@/shared/ui';

import { useDuplicateGroup } from '../hooks/useDuplicateGroup';
import { BuildStyleRow, openStyleBuilder } from './BuildStyleRow';
import { HearNameButton } from './HearNameButton';
import { TechniqueSections } from './TechniqueSections';

export function BuiltInGroupView({ group }: { group: TechniqueGroup }): ReactElement {
  const duplicateGroup = useDuplicateGroup(group);
  const previewPhrase = useVoicePreview();
  return (
    <PushedScreen title={group.name} footer={<Button label="Duplicate" onPress={duplicateGroup} />}>
      <Notice message="This group is built in. Duplicate it to rename its techniques." />
      <RowCard>
        <BuildStyleRow onPress={() => openStyleBuilder(group.id)} />
      </RowCard>
      <TechniqueSections
        renderTechniques={(techniques) => (
          <RowCard>
            {techniques.map(({ id, name }) => {
              const spokenName = group.techniqueNames[id] ?? name;
              return (
                <Row
                  key={id}
                  title={spokenName}
                  subtitle={spokenName === name ? undefined : name}
                  trailing={
                    <HearNameButton
                      techniqueName={name}
                      onPress={() => previewPhrase(spokenName)}
                    />
                  }
                />
              );
            })}
          </RowCard>
        )}
      />
    </PushedScreen>
  );
}
