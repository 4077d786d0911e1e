import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE, createThemedStyles, shadows, spacing } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { FocusedStatusBar } from './FocusedStatusBar';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { useGoBack } from './useGoBack';

type PushedScreenProps = ScreenBodyProps & { title: string; headerAction?: ReactNode };

export function PushedScreen({
  title,
  headerAction,
  ...bodyProps
}: PushedScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="auto" />
      <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
        <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
        <AppText
          variant="screenTitle"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {headerAction}
      </View>
      <ScreenBody {...bodyProps} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  title: { flex: 1 },
}));
