import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cornerRadii, createThemedStyles, spacing } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useAnnouncement } from '../useAnnouncement';
import { closeSheet, useSheetStore, type Sheet } from './sheetStore';

const FADE_OUT_MS = 150;

/** Shows the open sheet over `children`, and hides them from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { sheet, openCount } = useSheetStore();
  return (
    <>
      <View aria-hidden={sheet !== null} collapsable={false} style={styles.app}>
        {children}
      </View>
      {sheet && <OpenSheet key={openCount} sheet={sheet} />}
    </>
  );
}

function OpenSheet({ sheet }: { sheet: Sheet }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useAnnouncement([sheet.title, sheet.message].filter(Boolean).join(' '));

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={sheet.title}
      onAccessibilityEscape={closeSheet}
      exiting={FadeOut.duration(FADE_OUT_MS)}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        enablePanDownToClose
        maxDynamicContentSize={height - insets.top - spacing.xl}
        onClose={closeSheet}
        // By default the sheet is one accessibility element, which hides its controls on iOS.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetScrollView
          contentContainerStyle={{
            gap: spacing.md,
            paddingLeft: insets.left + spacing.page,
            paddingRight: insets.right + spacing.page,
            paddingBottom: insets.bottom + spacing.page,
          }}
        >
          <View>
            <View style={styles.heading}>
              <AppText variant="numeral" role="heading" style={styles.title}>
                {sheet.title}
              </AppText>
              <IconButton icon={X} label="Close" color="textSecondary" onPress={closeSheet} />
            </View>
            {sheet.message !== undefined && (
              <AppText variant="detail" color="textSecondary">
                {sheet.message}
              </AppText>
            )}
          </View>
          {sheet.content}
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

function SheetBackdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  app: { flex: 1 },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: cornerRadii.sheet,
    borderTopRightRadius: cornerRadii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: 2,
    backgroundColor: colors.controlOutline,
  },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  title: { flex: 1 },
}));
