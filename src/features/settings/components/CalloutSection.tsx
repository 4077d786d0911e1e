import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useHasPro } from '@/features/billing';
import {
  getStepName,
  resolveCalloutGroup,
  useCatalog,
  type TechniqueGroup,
} from '@/features/catalog';
import {
  SIDE_TERMINOLOGIES,
  SIDE_TERMINOLOGY_LABELS,
  usePreferences,
  useUpdatePreferences,
  useVoicePreview,
  type SideTerminology,
} from '@/features/preferences';
import { LinkRow, RowCard, Section } from '@/shared/ui';
import { buildPhrase } from '@/shared/utils/phrase';

import { OptionRow } from './OptionRow';

const SAMPLE_TECHNIQUE_IDS = ['jab', 'lead_hook', 'rear_body_kick'];

export function CalloutSection(): ReactElement {
  const catalog = useCatalog();
  const hasPro = useHasPro();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const previewPhrase = useVoicePreview();
  const calloutGroup = resolveCalloutGroup(catalog, preferences.calloutGroupId, hasPro);
  const usableGroups = [...catalog.groups.values()].filter(({ builtIn }) => builtIn || hasPro);

  function buildSample(group: TechniqueGroup, sideTerminology: SideTerminology): string {
    return buildPhrase(
      SAMPLE_TECHNIQUE_IDS.map((techniqueId) =>
        getStepName(catalog, { techniqueId }, group, { sideTerminology, southpaw: false }),
      ),
    );
  }

  return (
    <Section title="Callouts">
      <RowCard>
        <OptionRow
          title="Side words"
          options={SIDE_TERMINOLOGIES.map((value) => ({
            value,
            title: SIDE_TERMINOLOGY_LABELS[value],
            subtitle: buildSample(calloutGroup, value),
          }))}
          selectedValue={preferences.sideTerminology}
          onSelect={(sideTerminology) => {
            updatePreferences({ sideTerminology });
            previewPhrase(buildSample(calloutGroup, sideTerminology));
          }}
        />
        <OptionRow
          title="Technique names"
          message="Used by the built-in styles and freestyle."
          options={usableGroups.map((group) => ({
            value: group.id,
            title: group.name,
            subtitle: buildSample(group, preferences.sideTerminology),
          }))}
          selectedValue={calloutGroup.id}
          onSelect={(calloutGroupId) => {
            updatePreferences({ calloutGroupId });
            previewPhrase(
              buildSample(
                resolveCalloutGroup(catalog, calloutGroupId, hasPro),
                preferences.sideTerminology,
              ),
            );
          }}
        />
        <LinkRow
          title="Technique Manager"
          subtitle="Rename techniques"
          isLocked={!hasPro}
          onPress={() => router.navigate('/groups')}
        />
        <LinkRow
          title="Style Builder"
          subtitle="Make your own styles"
          isLocked={!hasPro}
          onPress={() => router.navigate('/styles')}
        />
      </RowCard>
    </Section>
  );
}
