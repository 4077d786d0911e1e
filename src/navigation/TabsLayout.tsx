import { router } from 'expo-router';
import { TabList, Tabs, TabSlot, TabTrigger, useTabTrigger } from 'expo-router/ui';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { playSelectionHaptic } from '@/infrastructure/haptics';
import {
  AppIcon,
  AppText,
  IconButton,
  TAB_BAR_HEIGHT,
  Touchable,
  useTabBarOffset,
} from '@/shared/ui';
import { COMPACT_FONT_SCALE, cornerRadii, createThemedStyles, shadows, spacing } from '@/theme';

export function TabsLayout(): ReactElement {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  return (
    <Tabs>
      <TabSlot style={styles.slot} />
      {/* A TabList defines the tabs. The bar is separate because its centre action is not one. */}
      <TabList style={styles.hidden}>
        <TabTrigger name="Home" href="/" />
        <TabTrigger name="Path" href="/path" />
        <TabTrigger name="Library" href="/library" />
        <TabTrigger name="History" href="/history" />
      </TabList>
      {/* Hides the content that would scroll between the bar and the bottom edge. */}
      <View style={[styles.backing, { height: bottom + cornerRadii.card }]} />
      <View style={[styles.bar, { bottom }]}>
        <View role="tablist" style={styles.tabs}>
          <TabButton name="Home" icon={House} />
          <TabButton name="Path" icon={Route} />
        </View>
        <IconButton
          icon={Timer}
          label="New session"
          iconSize={30}
          color="onPrimary"
          onPress={() => router.navigate('/setup')}
          style={styles.centerAction}
        />
        <View role="tablist" style={styles.tabs}>
          <TabButton name="Library" icon={BookOpen} />
          <TabButton name="History" icon={ChartColumn} />
        </View>
      </View>
    </Tabs>
  );
}

function TabButton({ name, icon }: { name: string; icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  const { switchTab, trigger } = useTabTrigger({ name });
  const isSelected = trigger?.isFocused ?? false;
  const color = isSelected ? 'primaryText' : 'textSecondary';
  return (
    <Touchable
      // iOS has no accessibility trait for a tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={name}
      aria-selected={isSelected}
      onPress={() => {
        playSelectionHaptic();
        switchTab(name, {});
      }}
      style={styles.tab}
    >
      <AppIcon icon={icon} size={24} color={color} />
      <AppText
        variant="tag"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { flex: 1 },
  hidden: { display: 'none' },
  backing: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.canvas },
  bar: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: cornerRadii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  tabs: { flex: 1, alignSelf: 'stretch', flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  centerAction: {
    width: 52,
    height: 52,
    marginHorizontal: spacing.xs,
    borderRadius: cornerRadii.input,
    backgroundColor: colors.primary,
  },
}));
