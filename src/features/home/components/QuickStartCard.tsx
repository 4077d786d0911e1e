import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasPro } from '@/features/billing';
import { useCatalog } from '@/features/catalog';
import {
  describeExclusions,
  formatRest,
  formatRounds,
  formatStyleNames,
  listStyleNames,
  MODE_LABELS,
  restrictConfig,
  useLastConfig,
  useStartSession,
} from '@/features/session-setup';
import { AppText, Button, Card, IconButton, Notice } from '@/shared/ui';
import { COMPACT_FONT_SCALE, cornerRadii, createThemedStyles, spacing } from '@/theme';

import { CardFigure } from './CardFigure';

export function QuickStartCard(): ReactElement {
  const styles = useStyles();
  const catalog = useCatalog();
  const lastConfig = useLastConfig();
  const startSession = useStartSession();
  const { config, notice } = restrictConfig(lastConfig, catalog, useHasPro());
  const exclusions = describeExclusions(config.excludedTechniqueIds, catalog);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.fill}>
          <AppText variant="overline" color="textSecondary">
            Your last setup
          </AppText>
          <AppText variant="display" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatRounds(config)}
          </AppText>
          <AppText
            variant="detail"
            color="textSecondary"
          >{`${MODE_LABELS[config.mode]} · ${formatRest(config.restSec)}`}</AppText>
          <AppText variant="detail" color="textSecondary">
            {formatStyleNames(listStyleNames(config, catalog))}
          </AppText>
          {exclusions !== null && (
            <AppText
              variant="detail"
              color="textSecondary"
              numberOfLines={2}
            >{`Leaving out: ${exclusions}`}</AppText>
          )}
        </View>
        <CardFigure techniqueId="rear_body_kick" />
      </View>
      <View style={[styles.row, styles.actions]}>
        <Button
          label="Quick Start"
          icon={Play}
          onPress={() => startSession(lastConfig)}
          style={styles.fill}
        />
        <IconButton
          icon={SlidersHorizontal}
          label="Change setup"
          color="primaryText"
          onPress={() => router.navigate('/setup')}
          style={styles.setupButton}
        />
      </View>
      {notice !== null && <Notice message={notice} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  actions: { gap: spacing.md },
  setupButton: {
    width: 54,
    height: 54,
    borderWidth: 1,
    borderColor: colors.primaryText,
    borderRadius: cornerRadii.card,
  },
}));
