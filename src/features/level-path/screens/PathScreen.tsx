import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, EmptyState, TabScreen } from '@/shared/ui';
import { spacing } from '@/theme';

import { LevelListItem } from '../components/LevelListItem';
import { findNextLevel, listCompletions } from '../domain/levelProgress';
import { useLevels } from '../queries/levelQueries';

export function PathScreen(): ReactElement {
  const levels = useLevels();
  const nextLevel = findNextLevel(levels);
  return (
    <TabScreen title="Path">
      {!nextLevel && (
        <Card>
          <EmptyState
            illustration="rear_horizontal_elbow"
            title="Path complete"
            message="You know all ten techniques. Put them together in a style, or replay any level."
            action={{ label: 'Choose a style', onPress: () => router.navigate('/setup') }}
          />
        </Card>
      )}
      <View>
        <View style={styles.heading}>
          <AppText variant="title" role="heading">
            One technique at a time
          </AppText>
          <AppText
            variant="detail"
            color="textSecondary"
          >{`${listCompletions(levels).length} of ${levels.length} done`}</AppText>
        </View>
        {levels.map((progress) => (
          <LevelListItem key={progress.level} progress={progress} isNext={progress === nextLevel} />
        ))}
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
});
