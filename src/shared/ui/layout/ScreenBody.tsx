import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, shadows, spacing } from '@/theme';

export type ScreenBodyProps = {
  /** The screen's main action. It stays above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Full-width content that scrolls above `children`. */
  banner?: ReactNode;
  /** True when `children` is a virtualised list, which scrolls and pads itself. */
  isList?: boolean;
  children: ReactNode;
};

// Leaves room for a field's error message between the caret and the footer.
const CARET_CLEARANCE = 64;

/** The scrolling content and the footer of a pushed screen. */
export function ScreenBody({
  footer,
  banner,
  isList = false,
  children,
}: ScreenBodyProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      {isList ? (
        children
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + CARET_CLEARANCE}
          // A bounce would open a gap between the banner and the status bar.
          bounces={!banner}
          keyboardShouldPersistTaps="handled"
          // A hardware keyboard can then scroll content that has no control.
          tabIndex={0}
          contentContainerStyle={[styles.scrollContent, !footer && { paddingBottom: bottomInset }]}
        >
          {banner}
          <View style={styles.content}>{children}</View>
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.page, padding: spacing.page },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.page,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
