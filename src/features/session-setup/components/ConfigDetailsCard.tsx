import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '@/features/catalog';
import { AppText, RowCard } from '@/shared/ui';
import { spacing } from '@/theme';

import {
  CALISTHENICS_LABELS,
  formatRest,
  formatRounds,
  formatStyleNames,
  listScheduleFeatures,
  MODE_LABELS,
  SPEED_LABELS,
} from '../domain/configText';
import { describeExclusions } from '../domain/exclusions';
import type { SessionConfig } from '../domain/sessionConfig';

type ConfigDetailsCardProps = { config: SessionConfig; styleNames: readonly string[] };

/** A read-only list of a setup's fields. */
export function ConfigDetailsCard({ config, styleNames }: ConfigDetailsCardProps): ReactElement {
  const options = [
    config.southpaw && 'Southpaw',
    config.betweenCallouts && 'Between callouts',
    config.calisthenics &&
      `Calisthenics (${CALISTHENICS_LABELS[config.calisthenicsSet].toLowerCase()})`,
    ...listScheduleFeatures(config.roundSchedule),
  ].filter(Boolean);

  const valuesByLabel = {
    Mode: MODE_LABELS[config.mode],
    Rounds: `${formatRounds(config)} · ${formatRest(config.restSec)}`,
    Callouts: styleNames.join(', ') || formatStyleNames(styleNames),
    Pace: `${SPEED_LABELS[config.speed]} · difficulty ${config.difficulty}`,
    Options: options.join(', '),
    'Left out': describeExclusions(config.excludedTechniqueIds, useCatalog()),
  };

  return (
    <RowCard>
      {Object.entries(valuesByLabel)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.row}>
            <AppText variant="detail" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="label" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.md },
  value: { flex: 1, textAlign: 'right' },
});
