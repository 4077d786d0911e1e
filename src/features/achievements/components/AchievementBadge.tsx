import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Crown from 'lucide-react-native/icons/crown';
import Ear from 'lucide-react-native/icons/ear';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mountain from 'lucide-react-native/icons/mountain';
import Tent from 'lucide-react-native/icons/tent';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { IconTile } from '@/shared/ui';

import type { Achievement, AchievementId } from '../domain/achievements';

const BADGE_ICONS: Record<AchievementId, LucideIcon> = {
  first_session: BellRing,
  first_level: Footprints,
  streak_3: Zap,
  hours_1: Timer,
  streak_7: Flame,
  rounds_100: Trophy,
  sessions_25: CalendarCheck,
  all_levels: Mountain,
  callouts_5000: Ear,
  hours_10: Hourglass,
  streak_30: Tent,
  rounds_500: Crown,
};

export function AchievementBadge({
  achievement,
  size,
}: {
  achievement: Achievement;
  size: number;
}): ReactElement {
  return (
    <IconTile
      icon={BADGE_ICONS[achievement.id]}
      size={size}
      tone={achievement.unlockedAt === null ? 'neutral' : 'highlight'}
      isRound
    />
  );
}
