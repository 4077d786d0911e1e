import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '@/theme';

type ProgressSegmentsProps = {
  segmentCount: number;
  /** How many segments are filled. A fraction fills part of the next one. */
  filledCount: number;
  fillColor?: string;
  trackColor?: string;
  height?: number;
};

/** A decorative progress bar. The text beside it gives the value to screen readers. */
export function ProgressSegments({
  segmentCount,
  filledCount,
  fillColor,
  trackColor,
  height = 6,
}: ProgressSegmentsProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: segmentCount }, (_, segmentIndex) => (
        <View
          key={segmentIndex}
          style={[styles.segment, { height, backgroundColor: trackColor ?? colors.controlFill }]}
        >
          <View
            style={{
              height,
              width: `${Math.min(1, Math.max(0, filledCount - segmentIndex)) * 100}%`,
              backgroundColor: fillColor ?? colors.primary,
            }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', flexDirection: 'row', gap: 4 },
  segment: { flex: 1, borderRadius: 4, overflow: 'hidden' },
});
