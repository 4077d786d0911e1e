import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Figure } from '@/shared/ui';

const MAX_SIZE = 112;
const WINDOW_WIDTH_SHARE = 0.26;

/** Shrinks on a narrow phone, so that the text beside it does not wrap. */
export function CardFigure({ techniqueId }: { techniqueId: string }): ReactElement {
  const size = Math.min(MAX_SIZE, useWindowDimensions().width * WINDOW_WIDTH_SHARE);
  return <Figure techniqueId={techniqueId} size={size} />;
}
