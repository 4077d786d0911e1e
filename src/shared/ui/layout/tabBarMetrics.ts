import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

export const TAB_BAR_HEIGHT = 70;

/** The distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The padding of a tab screen's scrolling content, which clears the tab bar. */
export function useTabContentPadding(): { padding: number; paddingBottom: number } {
  return {
    padding: spacing.page,
    paddingBottom: useTabBarOffset() + TAB_BAR_HEIGHT + spacing.page,
  };
}
