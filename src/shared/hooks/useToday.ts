import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';

import { toLocalDate } from '@/shared/utils/localDate';

import { useForegroundEffect } from './useForegroundEffect';

function readClock(): { today: string; nextMidnightMs: number } {
  return { today: toLocalDate(new Date()), nextMidnightMs: startOfTomorrow().getTime() };
}

/** Today's local date. It updates at midnight and when the app returns to the foreground. */
export function useToday(): string {
  const [clock, setClock] = useState(readClock);
  useForegroundEffect(() => setClock(readClock()));
  useEffect(() => {
    const timeoutId = setTimeout(() => setClock(readClock()), clock.nextMidnightMs - Date.now());
    return () => clearTimeout(timeoutId);
  }, [clock]);
  return clock.today;
}
