import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** A `Pressable` with the app's pressed feedback. Its role defaults to `button`. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
