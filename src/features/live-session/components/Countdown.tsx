import type { ReactElement } from 'react';

import { AppText } from '@/shared/ui';
import { formatClock } from '@/shared/utils/format';

import { fitClockFontSize, LINE_HEIGHT_EM, type Box } from '../domain/textFit';

type CountdownProps = { remainingSec: number; box: Box; color: string };

export function Countdown({ remainingSec, box, color }: CountdownProps): ReactElement {
  const clockText = formatClock(remainingSec);
  const fontSize = fitClockFontSize(clockText, { ...box, height: box.height / LINE_HEIGHT_EM });
  return (
    <AppText
      variant="display"
      role="timer"
      isCentered
      numberOfLines={1}
      allowFontScaling={false}
      style={{ color, fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_EM) }}
    >
      {clockText}
    </AppText>
  );
}
