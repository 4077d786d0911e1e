import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasPro } from '@/features/billing';
import { useOpenEntry, type Technique } from '@/features/catalog';
import { AppIcon, AppText, buildAccessibilityLabel, Figure, TouchableCard } from '@/shared/ui';
import { spacing } from '@/theme';

export function TechniqueCard({
  technique,
  width,
}: {
  technique: Technique;
  width: number;
}): ReactElement {
  const openEntry = useOpenEntry();
  const isLocked = !useHasPro() && technique.isPro;
  return (
    <TouchableCard
      aria-label={buildAccessibilityLabel(technique.name, isLocked ? 'locked' : technique.code)}
      onPress={() => openEntry({ refType: 'technique', refId: technique.id })}
      style={[styles.card, { width }]}
    >
      <View style={isLocked && styles.dimmed}>
        <Figure techniqueId={technique.id} size={Math.min(120, width - spacing.xl)} />
      </View>
      <AppText variant="title" isCentered>
        {technique.name}
      </AppText>
      <View style={styles.corner}>
        {isLocked ? (
          <AppIcon icon={Lock} size={16} color="textSecondary" />
        ) : (
          <AppText variant="tag" color="textSecondary">
            {technique.code}
          </AppText>
        )}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  dimmed: { opacity: 0.4 },
  corner: { position: 'absolute', top: spacing.md, right: spacing.md },
});
