import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '@/features/catalog';
import { Chip, ChipGrid, LinkRow, Notice, RowCard, Section } from '@/shared/ui';
import { spacing } from '@/theme';

import { CALISTHENICS_LABELS, listScheduleFeatures } from '../domain/configText';
import { describeExclusions } from '../domain/exclusions';
import { CALISTHENICS_SETS } from '../domain/sessionConfig';
import { useSetupDraft } from '../hooks/useSetupDraft';
import { ProSwitchRow } from './ProSwitchRow';
import { SouthpawOption } from './SouthpawOption';

export function OptionsSection(): ReactElement {
  const catalog = useCatalog();
  const { config, updateConfig } = useSetupDraft();
  const exclusions = describeExclusions(config.excludedTechniqueIds, catalog);
  const activeOptions = [
    ...(exclusions ? [`Leaving out: ${exclusions}`] : []),
    ...listScheduleFeatures(config.roundSchedule),
  ];

  return (
    <Section title="Options">
      <RowCard>
        <SouthpawOption />
        <ProSwitchRow
          title="Between callouts"
          subtitle="An extra jab or check after combinations"
          isOn={config.betweenCallouts}
          onChange={(betweenCallouts) => updateConfig({ betweenCallouts })}
        />
        <>
          <ProSwitchRow
            title="Calisthenics"
            subtitle="Exercises in the first half of each rest"
            isOn={config.calisthenics}
            onChange={(calisthenics) => updateConfig({ calisthenics })}
          />
          {config.calisthenics && (
            <View style={styles.exercises}>
              <ChipGrid>
                {CALISTHENICS_SETS.map((calisthenicsSet) => (
                  <Chip
                    key={calisthenicsSet}
                    role="radio"
                    label={CALISTHENICS_LABELS[calisthenicsSet]}
                    isChecked={calisthenicsSet === config.calisthenicsSet}
                    onPress={() => updateConfig({ calisthenicsSet })}
                  />
                ))}
              </ChipGrid>
              {(config.restSec === 0 || config.rounds === 1) && (
                <Notice message="This session has no rest, so no calisthenics will run." />
              )}
            </View>
          )}
        </>
        <LinkRow
          title="More options"
          subtitle={activeOptions.join(' · ') || 'Leave out techniques, schedule rounds'}
          onPress={() => router.navigate('/setup/options')}
        />
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({ exercises: { gap: spacing.md, paddingBottom: spacing.lg } });
