import type { ReactElement } from 'react';

import type { Session } from '@/features/history';
import { RewardCard } from '@/shared/ui';

import { useAchievements } from '../queries/achievementQueries';
import { AchievementBadge } from './AchievementBadge';

/** The achievements that `session` unlocked. They carry its end time. */
export function NewAchievementCards({ session }: { session: Session }): ReactElement[] {
  return useAchievements()
    .filter(({ unlockedAt }) => unlockedAt === session.endedAt)
    .map((achievement) => (
      <RewardCard
        key={achievement.id}
        badge={<AchievementBadge achievement={achievement} size={48} />}
        overline="New achievement"
        title={achievement.title}
      />
    ));
}
