import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasPro } from '@/features/billing';
import { formatLevelName, useCatalog } from '@/features/catalog';
import {
  AppIcon,
  AppText,
  buildAccessibilityLabel,
  IconTile,
  ProgressSegments,
  TouchableCard,
} from '@/shared/ui';
import { spacing } from '@/theme';

import { findNextLevel, getLevelLock, listCompletions } from '../domain/levelProgress';
import { useLevels } from '../queries/levelQueries';

export function NextLevelCard(): ReactElement {
  const catalog = useCatalog();
  const hasPro = useHasPro();
  const levels = useLevels();
  const nextLevel = findNextLevel(levels);
  const completedCount = listCompletions(levels).length;
  const isLocked = nextLevel !== undefined && getLevelLock(nextLevel, hasPro) !== null;
  const title = nextLevel ? formatLevelName(catalog, nextLevel) : 'Path complete';

  return (
    <TouchableCard
      aria-label={buildAccessibilityLabel(
        title,
        `${completedCount} of ${levels.length} levels done`,
        isLocked && 'locked',
      )}
      onPress={() => router.navigate('/path')}
      style={styles.card}
    >
      <IconTile icon={Route} />
      <View style={styles.progress}>
        <AppText variant="title">{title}</AppText>
        <ProgressSegments segmentCount={levels.length} filledCount={completedCount} />
      </View>
      <AppIcon icon={isLocked ? Lock : ChevronRight} size={20} color="textSecondary" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.sm },
});
