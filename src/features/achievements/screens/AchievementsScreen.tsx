import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, ProgressSegments, PushedScreen, Section } from '@/shared/ui';
import { formatDate } from '@/shared/utils/dateFormat';
import { formatInteger } from '@/shared/utils/format';
import { spacing } from '@/theme';

import { AchievementBadge } from '../components/AchievementBadge';
import type { Achievement } from '../domain/achievements';
import { useAchievements } from '../queries/achievementQueries';

export function AchievementsScreen(): ReactElement {
  const achievements = useAchievements();
  const unlockedCount = achievements.filter(({ unlockedAt }) => unlockedAt !== null).length;
  return (
    <PushedScreen title="Achievements">
      <Section title={`${unlockedCount} of ${achievements.length} unlocked`}>
        <View style={styles.grid}>
          {achievements.map((achievement) => (
            <AchievementCard key={achievement.id} achievement={achievement} />
          ))}
        </View>
      </Section>
    </PushedScreen>
  );
}

function AchievementCard({ achievement }: { achievement: Achievement }): ReactElement {
  const { title, rule, progress, target, metric, unlockedAt } = achievement;
  return (
    <Card accessible style={styles.card}>
      <AchievementBadge achievement={achievement} size={60} />
      <View style={styles.texts}>
        <AppText variant="title" isCentered>
          {title}
        </AppText>
        <AppText variant="footnote" color="textSecondary" isCentered>
          {rule}
        </AppText>
      </View>
      {unlockedAt === null ? (
        <>
          <ProgressSegments segmentCount={1} filledCount={progress / target} />
          <AppText
            variant="tag"
            color="textSecondary"
          >{`${formatInteger(progress)} of ${formatInteger(target)}${metric === 'workMinutes' ? ' min' : ''}`}</AppText>
        </>
      ) : (
        <AppText
          variant="tag"
          color="primaryText"
          isCentered
        >{`Unlocked\n${formatDate(unlockedAt, 'full')}`}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  texts: { flexGrow: 1, gap: 2 },
});
