import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { traceFrame } from './geometry/framePaths';
import { listLayers, VIEW_BOX } from './layers';
import { getStillFrame } from './timeline';
import { useFigureColors, type FigureTone } from './useFigureColors';

type FigureProps = {
  /** A technique id or `guard`. An id without poses is drawn as the guard. */
  techniqueId: string;
  size: number;
  tone?: FigureTone;
};

/** A decorative, square still of a technique. */
export function Figure({ techniqueId, size, tone = 'surface' }: FigureProps): ReactElement {
  const colors = useFigureColors(tone);
  const paths = traceFrame(getStillFrame(techniqueId));
  const visibleLayers = listLayers(colors).filter(({ name }) => paths[name].opacity > 0);

  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      {visibleLayers.map(({ name, paint }) => (
        <Path key={name} d={paths[name].d} {...paint} />
      ))}
    </Svg>
  );
}
