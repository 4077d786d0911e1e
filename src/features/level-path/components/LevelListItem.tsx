import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasPro } from '@/features/billing';
import { getTechnique, useCatalog } from '@/features/catalog';
import { AppText, buildAccessibilityLabel, Card, Figure, Touchable } from '@/shared/ui';
import { createThemedStyles, spacing } from '@/theme';

import { getLevelLock, type LevelProgress } from '../domain/levelProgress';
import { LEVEL_LENGTH_TEXT } from '../domain/levelText';
import { openLevel } from '../openLevel';
import { LevelActionButton } from './LevelActionButton';
import { LevelMarker } from './LevelMarker';

type LevelListItemProps = { progress: LevelProgress; isNext: boolean };

export function LevelListItem({ progress, isNext }: LevelListItemProps): ReactElement {
  const styles = useStyles();
  const technique = getTechnique(useCatalog(), progress.techniqueId);
  const isLocked = getLevelLock(progress, useHasPro()) !== null;
  const isCompleted = progress.state === 'completed';

  return (
    <View style={styles.item}>
      <LevelMarker progress={progress} isLocked={isLocked} />
      <Card style={[styles.card, isNext && styles.nextCard]}>
        <Touchable
          aria-label={buildAccessibilityLabel(
            `Level ${progress.level}`,
            isNext && 'up next',
            technique.name,
            isNext && LEVEL_LENGTH_TEXT,
            isCompleted && 'completed',
            isLocked && 'locked',
            !isLocked && !isCompleted && 'available',
          )}
          onPress={() => openLevel(progress.level)}
          style={styles.summary}
        >
          <View style={styles.texts}>
            <AppText
              variant="overline"
              color={isNext ? 'primaryText' : 'textSecondary'}
            >{`Level ${progress.level}${isNext ? ' · Up next' : ''}`}</AppText>
            <AppText variant="title">{technique.name}</AppText>
            {isNext && (
              <AppText variant="detail" color="textSecondary">
                {LEVEL_LENGTH_TEXT}
              </AppText>
            )}
          </View>
          <View style={isLocked && !isNext && !isCompleted && styles.dimmed}>
            <Figure techniqueId={technique.id} size={isNext ? 84 : 64} />
          </View>
        </Touchable>
        {isNext && <LevelActionButton progress={progress} />}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, gap: spacing.sm, marginVertical: 6, paddingVertical: 6 },
  nextCard: {
    paddingHorizontal: 14,
    paddingBottom: 14,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  summary: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
  dimmed: { opacity: 0.4 },
}));
