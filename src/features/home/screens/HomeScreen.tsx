import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { useCatalog } from '@/features/catalog';
import { useLastSession, type Session } from '@/features/history';
import { NextLevelCard } from '@/features/level-path';
import { useToday } from '@/shared/hooks/useToday';
import { IconTile, LinkCard, TabScreen } from '@/shared/ui';
import { formatRelativeDate } from '@/shared/utils/dateFormat';
import { formatCount, formatDuration } from '@/shared/utils/format';

import { QuickStartCard } from '../components/QuickStartCard';
import { StreakHeader } from '../components/StreakHeader';
import { WelcomeCard } from '../components/WelcomeCard';

function describeSession({ localDate, roundsCompleted, workSec }: Session, today: string): string {
  return `${formatRelativeDate(localDate, today)} · ${formatCount(roundsCompleted, 'round')} · ${formatDuration(workSec)}`;
}

export function HomeScreen(): ReactElement {
  const today = useToday();
  const catalog = useCatalog();
  const lastSession = useLastSession();
  return (
    <TabScreen title="Kru Corner" headerContent={<StreakHeader today={today} />}>
      {lastSession ? <QuickStartCard /> : <WelcomeCard />}
      <NextLevelCard />
      <LinkCard
        title={lastSession ? 'Last session' : 'History'}
        subtitle={
          lastSession ? describeSession(lastSession, today) : 'Your rounds, streaks and badges'
        }
        leading={<IconTile icon={History} />}
        onPress={() => router.navigate('/history')}
      />
      <LinkCard
        title="Library"
        subtitle={`${catalog.techniques.size} techniques · ${catalog.combinations.size} combinations`}
        leading={<IconTile icon={BookOpen} />}
        onPress={() => router.navigate('/library')}
      />
    </TabScreen>
  );
}
