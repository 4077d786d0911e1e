const lightColors = {
  canvas: '#FAFAFC',
  surface: '#FFFFFF',
  controlFill: '#F0F1F4',
  /** The selected part of a control that has `controlFill` behind it. */
  controlThumb: '#FFFFFF',
  border: '#E4E5E8',
  /** The outline of a radio button or the track of a switch: 3:1 against `surface`. */
  controlOutline: '#8A8F98',
  text: '#111114',
  textSecondary: '#666666',
  primary: '#D71113',
  primaryText: '#C20F12',
  primaryTint: '#FCECEC',
  primaryMuted: '#EFA0A1',
  onPrimary: '#FFFFFF',
  header: '#A21D22',
  headerFill: 'rgba(255, 255, 255, 0.16)',
  highlight: '#FFC247',
  highlightTint: '#FFF4DC',
  onHighlight: '#3D2A00',
  toast: '#17181B',
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...lightColors,
  canvas: '#0E0E10',
  surface: '#1C1D20',
  controlFill: '#2A2C30',
  controlThumb: '#0E0E10',
  border: '#2E3135',
  controlOutline: '#6E737C',
  text: '#FFFFFF',
  textSecondary: '#B0B4BA',
  primaryText: '#FF6B6B',
  primaryTint: '#3A1718',
  primaryMuted: '#7A2427',
  header: '#7E161B',
  highlightTint: '#33290F',
  toast: '#3A3D43',
};

export const colorsByScheme = { light: lightColors, dark: darkColors };

export type PhaseColors = { background: string; foreground: string; fill: string; track: string };

const onDarkPhase = {
  foreground: '#FFFFFF',
  fill: 'rgba(0, 0, 0, 0.2)',
  track: 'rgba(255, 255, 255, 0.26)',
};

/** Live Session's palettes, which are the same in both colour schemes. */
export const phaseColors = {
  ready: {
    background: '#FFC247',
    foreground: '#111114',
    fill: 'rgba(0, 0, 0, 0.1)',
    track: 'rgba(0, 0, 0, 0.18)',
  },
  round: { ...onDarkPhase, background: '#C20F12' },
  rest: { ...onDarkPhase, background: '#0F4C81' },
  paused: { ...onDarkPhase, background: '#17181B', fill: '#2A2C30' },
} satisfies Record<string, PhaseColors>;
