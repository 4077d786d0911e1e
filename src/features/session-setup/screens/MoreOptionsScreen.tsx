import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCatalog } from '@/features/catalog';
import { Button, LinkRow, PushedScreen, RowCard, Section, useGoBack } from '@/shared/ui';

import { RoundScheduleSection } from '../components/RoundScheduleSection';
import { SilentRoundsNotice } from '../components/SilentRoundsNotice';
import { describeExclusions } from '../domain/exclusions';
import { useSetupDraft } from '../hooks/useSetupDraft';

export function MoreOptionsScreen(): ReactElement {
  const goBack = useGoBack();
  const { config } = useSetupDraft();
  const exclusions = describeExclusions(config.excludedTechniqueIds, useCatalog());
  return (
    <PushedScreen title="More options" footer={<Button label="Done" onPress={goBack} />}>
      <Section title="Techniques">
        <RowCard>
          <LinkRow
            title="Leave out"
            subtitle={exclusions ?? 'For an injury or a small room'}
            onPress={() => router.navigate('/setup/exclusions')}
          />
        </RowCard>
        <SilentRoundsNotice />
      </Section>
      <RoundScheduleSection />
    </PushedScreen>
  );
}
