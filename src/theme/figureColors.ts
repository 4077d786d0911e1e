export type FigureColors = {
  shadow: string;
  opponent: string;
  /** Opaque, because the opponent's limb is drawn over the torso. */
  attack: string;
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
    attack: '#C3D2E0',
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
    attack: '#48566A',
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
    attack: '#B4494D',
    ghost: '#FFFFFF',
    arc: '#FFC247',
    torso: '#EFCFD0',
    hair: '#3A1012',
    leadLimb: '#D8979A',
    leadGear: '#CF9420',
    leadTrim: '#E6C98C',
    rearLimb: '#FFFFFF',
    rearGear: '#FFC247',
    rearTrim: '#FFF3D6',
  },
} satisfies Record<string, FigureColors>;
