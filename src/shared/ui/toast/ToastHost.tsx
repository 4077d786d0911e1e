import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cornerRadii, createThemedStyles, MIN_TOUCH_SIZE, shadows, spacing } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';
import { hideToast, useToastStore } from './toastStore';

const TOAST_DURATION_MS = 6000;

/** Shows the current toast at the top, clear of the tab bar, footers and the keyboard. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast || toast.action) return;
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[
        styles.container,
        { top: insets.top + spacing.sm, left: insets.left, right: insets.right },
      ]}
    >
      <View style={styles.toast}>
        <AppText variant="detail" color="onPrimary" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="title" color="highlight">
              {action.label}
            </AppText>
          </Touchable>
        )}
        <IconButton icon={X} label="Dismiss" color="onPrimary" onPress={hideToast} />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', paddingHorizontal: spacing.md },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: cornerRadii.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.sm },
}));
