import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, type ColorToken } from '@/theme';

import { AppIcon } from './AppIcon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = TouchableProps & {
  icon: LucideIcon;
  label: string;
  color?: ColorToken;
  iconSize?: number;
  isFilled?: boolean;
};

export function IconButton({
  icon,
  label,
  color,
  iconSize = 24,
  isFilled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <AppIcon icon={icon} size={iconSize} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
