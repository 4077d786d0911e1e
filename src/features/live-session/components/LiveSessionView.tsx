import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/shared/ui';
import { phaseColors, spacing, useThemeColors } from '@/theme';

import type { SessionSnapshot } from '../domain/sessionSnapshot';
import type { LiveSession } from '../services/liveSession';
import { Countdown } from './Countdown';
import { PausedControls } from './PausedControls';
import { PausedStage } from './PausedStage';
import { PhaseHeader } from './PhaseHeader';
import { RunningControls } from './RunningControls';
import { RunningStage } from './RunningStage';

const WARNING_SEC = 10;

/** The padding, the header at its largest font scale, and the controls. */
const LANDSCAPE_RESERVED_HEIGHT = 202;

type LiveSessionViewProps = {
  liveSession: LiveSession;
  snapshot: SessionSnapshot;
  onStop: () => void;
};

export function LiveSessionView({
  liveSession,
  snapshot,
  onStop,
}: LiveSessionViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const colors = useThemeColors();
  const { phase, pauseReason, remainingSec } = snapshot;
  const palette = phaseColors[pauseReason === null ? phase : 'paused'];
  const isLandscape = width > height;
  const isWarning = phase === 'round' && remainingSec <= WARNING_SEC;

  const countdown = (
    <Countdown
      remainingSec={remainingSec}
      box={
        isLandscape
          ? {
              width: (width - insets.left - insets.right) * 0.42,
              height: height - insets.top - insets.bottom - LANDSCAPE_RESERVED_HEIGHT,
            }
          : { width: width * 0.82, height: height * 0.25 }
      }
      color={isWarning ? colors.highlight : palette.foreground}
    />
  );
  const stage =
    pauseReason === null ? (
      <RunningStage snapshot={snapshot} planned={liveSession.planned} palette={palette} />
    ) : (
      <PausedStage reason={pauseReason} />
    );
  const controls =
    pauseReason === null ? (
      <RunningControls
        palette={palette}
        onPause={liveSession.pause}
        onStop={onStop}
        onSkipRest={phase === 'rest' ? liveSession.skipRest : undefined}
      />
    ) : (
      <PausedControls onResume={liveSession.resume} onStop={onStop} />
    );

  return (
    <View
      testID="live-session"
      style={[
        styles.column,
        {
          backgroundColor: palette.background,
          paddingTop: insets.top + spacing.md,
          paddingBottom: insets.bottom + spacing.md,
          paddingLeft: insets.left + spacing.page,
          paddingRight: insets.right + spacing.page,
        },
      ]}
    >
      <FocusedStatusBar style={palette === phaseColors.ready ? 'dark' : 'light'} />
      <PhaseHeader snapshot={snapshot} plan={liveSession.planned.plan} palette={palette} />
      {isLandscape ? (
        <View style={styles.columns}>
          <View style={[styles.column, styles.timerColumn]}>
            {countdown}
            {controls}
          </View>
          <View style={styles.column}>{stage}</View>
        </View>
      ) : (
        <>
          {countdown}
          {stage}
          {controls}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.md },
  columns: { flex: 1, flexDirection: 'row', gap: spacing.page },
  timerColumn: { justifyContent: 'space-between', gap: 0 },
});
