import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors, type ColorToken } from '@/theme';

type AppIconProps = { icon: LucideIcon; size?: number; color?: ColorToken; isFilled?: boolean };

/** A decorative icon. The control around it carries the accessibility label. */
export function AppIcon({
  icon: Icon,
  size = 22,
  color = 'text',
  isFilled = false,
}: AppIconProps): ReactElement {
  const iconColor = useThemeColors()[color];
  return (
    <View aria-hidden>
      <Icon size={size} color={iconColor} fill={isFilled ? iconColor : 'none'} />
    </View>
  );
}
