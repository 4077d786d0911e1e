import {
  computeTotalSec,
  createLevelConfig,
  DEFAULT_SESSION_CONFIG,
} from '@/features/session-setup';
import { formatCount, formatDuration, formatList } from '@/shared/utils/format';

const LEVEL_CONFIG = createLevelConfig(1, DEFAULT_SESSION_CONFIG);

export const LEVEL_LENGTH_TEXT = `${formatCount(LEVEL_CONFIG.rounds, 'round')} · ${formatDuration(computeTotalSec(LEVEL_CONFIG))}`;

/** `earlierNames` are the techniques of the levels before this one. */
export function describeLevelRounds(
  techniqueName: string,
  earlierNames: readonly string[],
): { title: string; subtitle: string }[] {
  const name = techniqueName.toLowerCase();
  const isFirstLevel = earlierNames.length === 0;
  return [
    {
      title: `${techniqueName} alone`,
      subtitle: 'One at a time. Take it slowly and get the shape right.',
    },
    {
      title: 'In pairs',
      subtitle: isFirstLevel
        ? `The double ${name}.`
        : `The ${name} before or after something you know.`,
    },
    {
      title: 'Everything so far',
      subtitle: isFirstLevel
        ? `Single and double ${name}s, mixed.`
        : `Mixed with ${formatList(earlierNames).toLowerCase()}.`,
    },
  ];
}
