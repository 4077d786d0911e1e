import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Figure, IconButton, useGoBack } from '@/shared/ui';
import { COMPACT_FONT_SCALE, spacing } from '@/theme';

export function PaywallBanner({ headline }: { headline: string }): ReactElement {
  const goBack = useGoBack();
  return (
    <View style={styles.banner}>
      <View style={styles.texts}>
        <IconButton
          icon={X}
          label="Close"
          color="onPrimary"
          onPress={goBack}
          style={styles.close}
        />
        <AppText variant="overline" color="highlight">
          Kru Corner Pro
        </AppText>
        <AppText
          variant="headline"
          color="onPrimary"
          role="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {headline}
        </AppText>
      </View>
      <Figure techniqueId="rear_knee" size={136} tone="header" />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-end', paddingBottom: spacing.sm },
  texts: { flex: 1, alignSelf: 'flex-start', gap: spacing.xs, paddingBottom: spacing.md },
  close: { marginLeft: -10, marginBottom: spacing.sm },
});
