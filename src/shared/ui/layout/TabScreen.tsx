import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { COMPACT_FONT_SCALE, createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { FocusedStatusBar } from './FocusedStatusBar';
import { RedHeader } from './RedHeader';
import { useTabContentPadding } from './tabBarMetrics';

type TabScreenProps = {
  title: string;
  /** Replaces the Settings button. */
  headerAction?: ReactElement;
  headerContent?: ReactNode;
  /** True when `children` is a virtualised list, which scrolls and pads itself. */
  isList?: boolean;
  children: ReactNode;
};

export function TabScreen({
  title,
  headerAction,
  headerContent,
  isList = false,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const contentPadding = useTabContentPadding();
  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      <RedHeader>
        <View style={styles.titleBar}>
          <AppText
            variant="screenTitle"
            color="onPrimary"
            role="heading"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          {headerAction ?? (
            <IconButton
              icon={Settings}
              label="Settings"
              color="onPrimary"
              onPress={() => router.navigate('/settings')}
            />
          )}
        </View>
        {headerContent}
      </RedHeader>
      {isList ? (
        children
      ) : (
        <ScrollView contentContainerStyle={[styles.content, contentPadding]}>{children}</ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  titleBar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10 },
  title: { flex: 1, marginLeft: MIN_TOUCH_SIZE },
  content: { flexGrow: 1, gap: spacing.lg },
}));
