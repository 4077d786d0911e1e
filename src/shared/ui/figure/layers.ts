import type { FigureColors } from '@/theme/figureColors';

import type { LayerName } from './geometry/framePaths';
import { BOX_SIZE } from './geometry/point';

export const VIEW_BOX = `0 0 ${BOX_SIZE} ${BOX_SIZE}`;

type LayerPaint = {
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
};

export type Layer = { name: LayerName; paint: LayerPaint };

/** The layers of a figure in drawing order, from back to front. */
export function listLayers(colors: FigureColors): Layer[] {
  return [
    { name: 'shadow', paint: { fill: colors.shadow } },
    { name: 'opponent', paint: { fill: colors.opponent } },
    {
      name: 'ghost',
      paint: { fill: 'none', stroke: colors.ghost, strokeWidth: 1.8, strokeDasharray: '4.5 3.5' },
    },
    { name: 'leadLimbs', paint: { fill: colors.leadLimb } },
    { name: 'leadGear', paint: { fill: colors.leadGear } },
    { name: 'leadTrim', paint: { fill: colors.leadTrim } },
    { name: 'torso', paint: { fill: colors.torso } },
    { name: 'hair', paint: { fill: colors.hair } },
    { name: 'rearLeg', paint: { fill: colors.rearLimb } },
    { name: 'rearShorts', paint: { fill: colors.rearGear } },
    { name: 'rearShortsTrim', paint: { fill: colors.rearTrim } },
    { name: 'attack', paint: { fill: colors.attack } },
    { name: 'rearArm', paint: { fill: colors.rearLimb } },
    { name: 'rearGlove', paint: { fill: colors.rearGear } },
    { name: 'rearGloveTrim', paint: { fill: colors.rearTrim } },
    { name: 'arc', paint: { fill: colors.arc } },
  ];
}
