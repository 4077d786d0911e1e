import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cornerRadii, useThemeColors, type ColorToken } from '@/theme';

import { AppIcon } from './AppIcon';

const TONES = {
  primary: { background: 'primaryTint', icon: 'primaryText' },
  highlight: { background: 'highlight', icon: 'onHighlight' },
  neutral: { background: 'controlFill', icon: 'textSecondary' },
} satisfies Record<string, { background: ColorToken; icon: ColorToken }>;

type IconTileProps = {
  icon: LucideIcon;
  size?: number;
  tone?: keyof typeof TONES;
  isRound?: boolean;
};

export function IconTile({
  icon,
  size = 44,
  tone = 'primary',
  isRound = false,
}: IconTileProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: isRound ? cornerRadii.pill : cornerRadii.input,
        backgroundColor: colors[TONES[tone].background],
      }}
    >
      <AppIcon icon={icon} size={size / 2} color={TONES[tone].icon} />
    </View>
  );
}
