import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasPro } from '@/features/billing';
import {
  getStepNames,
  getStepsCode,
  useCatalog,
  useOpenEntry,
  type Combination,
} from '@/features/catalog';
import { AppIcon, AppText, buildAccessibilityLabel, Figure, TouchableCard } from '@/shared/ui';
import { buildPhrase } from '@/shared/utils/phrase';
import { spacing } from '@/theme';

export function CombinationCard({ combination }: { combination: Combination }): ReactElement {
  const catalog = useCatalog();
  const openEntry = useOpenEntry();
  const isLocked = !useHasPro() && combination.isPro;
  const phrase = buildPhrase(getStepNames(catalog, combination.steps));
  const code = `${getStepsCode(catalog, combination.steps)}${combination.builtIn ? '' : ' · Yours'}`;
  const finalStep = combination.steps.at(-1);

  return (
    <TouchableCard
      aria-label={buildAccessibilityLabel(combination.name, phrase, code, isLocked && 'locked')}
      onPress={() => openEntry({ refType: 'combination', refId: combination.id })}
      style={styles.card}
    >
      <View style={isLocked && styles.dimmed}>
        {finalStep && <Figure techniqueId={finalStep.techniqueId} size={68} />}
      </View>
      <View style={styles.texts}>
        <AppText variant="title">{combination.name}</AppText>
        <AppText variant="detail" color="textSecondary">
          {phrase}
        </AppText>
        <AppText variant="tag" color={isLocked ? 'textSecondary' : 'primaryText'}>
          {code}
        </AppText>
      </View>
      {isLocked && <AppIcon icon={Lock} size={18} color="textSecondary" />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
  },
  dimmed: { opacity: 0.4 },
  texts: { flex: 1, gap: 2 },
});
