import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';

import { useHasPro } from '@/features/billing';
import { formatLevelName, useCatalog } from '@/features/catalog';
import type { Session } from '@/features/history';
import { IconTile, RewardCard } from '@/shared/ui';

import { useLevels } from '../queries/levelQueries';

/** Names what `session` unlocked, if it was the first completion of its level. */
export function LevelUnlockCard({ session }: { session: Session }): ReactElement | null {
  const catalog = useCatalog();
  const hasPro = useHasPro();
  const levels = useLevels();
  const completedLevel = levels.find(
    ({ level, completedAt }) => level === session.config.levelId && completedAt === session.endedAt,
  );
  if (!completedLevel) return null;

  const nextLevel = levels.find(({ level }) => level === completedLevel.level + 1);
  const nextLevelName = nextLevel && formatLevelName(catalog, nextLevel);
  return (
    <RewardCard
      badge={<IconTile icon={LockOpen} size={48} isRound />}
      overline={`Level ${completedLevel.level} complete`}
      title={
        nextLevelName
          ? `${hasPro ? 'Unlocked' : 'Next, with Pro'}: ${nextLevelName}`
          : 'You have finished the whole path'
      }
    />
  );
}
