export type FigureColors = {
  shadow: string;
  opponent: string;
  ghost: string;
  arc: string;
  torso: string;
  hair: string;
  leadLimb: string;
  leadGear: string;
  leadTrim: string;
  rearLimb: string;
  rearGear: string;
  rearTrim: string;
};

export const FIGURE_COLORS = {
  light: {
    shadow: '#1111141A',
    opponent: '#0F4C8138',
    ghost: '#6B7079',
    arc: '#D71113',
    torso: '#464A54',
    hair: '#1B1C20',
    leadLimb: '#8B909A',
    leadGear: '#A21D22',
    leadTrim: '#D9A133',
    rearLimb: '#1B1C20',
    rearGear: '#D71113',
    rearTrim: '#FFC247',
  },
  dark: {
    shadow: '#00000059',
    opponent: '#9CC4EE47',
    ghost: '#B0B4BA',
    arc: '#FF6B6B',
    torso: '#BCC0C8',
    hair: '#5C616B',
    leadLimb: '#858A94',
    leadGear: '#B01F25',
    leadTrim: '#C9952F',
    rearLimb: '#F7F8FA',
    rearGear: '#E8262A',
    rearTrim: '#FFC247',
  },
  header: {
    shadow: '#0000002E',
    opponent: '#FFFFFF2E',
    ghost: '#FFFFFF',
    arc: '#FFC247',
    torso: '#EFCFD0',
    hair: '#3A1012',
    leadLimb: '#D8979A',
    leadGear: '#CF9420',
    leadTrim: '#6B1216',
    rearLimb: '#FFFFFF',
    rearGear: '#FFC247',
    rearTrim: '#C20F12',
  },
} satisfies Record<string, FigureColors>;
