import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme';

import { FocusedStatusBar } from './FocusedStatusBar';
import { RedHeader } from './RedHeader';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

/** A pushed screen whose red header scrolls with the content, which frees height on a small phone. */
export function BannerScreen({ banner, ...bodyProps }: ScreenBodyProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      <ScreenBody {...bodyProps} banner={<RedHeader>{banner}</RedHeader>} />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.header,
  },
}));
