import type { ReactElement } from 'react';

import { AppText } from '@/shared/ui';
import { formatClock } from '@/shared/utils/format';

import { fitClockFontSize, type Box } from '../domain/textFit';

type CountdownProps = { remainingSec: number; box: Box; color: string };

export function Countdown({ remainingSec, box, color }: CountdownProps): ReactElement {
  const clockText = formatClock(remainingSec);
  const fontSize = fitClockFontSize(clockText, box);
  return (
    <AppText
      variant="display"
      role="timer"
      isCentered
      numberOfLines={1}
      allowFontScaling={false}
      style={{ color, fontSize, lineHeight: Math.round(fontSize * 1.18) }}
    >
      {clockText}
    </AppText>
  );
}
