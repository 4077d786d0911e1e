import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionPlan } from '@/features/session-setup';
import { AppText, ProgressSegments } from '@/shared/ui';
import { COMPACT_FONT_SCALE, spacing, type PhaseColors } from '@/theme';

import type { Phase, SessionSnapshot } from '../domain/sessionSnapshot';

const PHASE_LABELS: Record<Phase, string> = { ready: 'Ready', round: 'Round', rest: 'Rest' };

function countFinishedRounds(
  { phase, roundIndex, remainingSec }: SessionSnapshot,
  plan: SessionPlan,
): number {
  if (phase === 'ready') return 0;
  if (phase === 'rest') return roundIndex + 1;
  return roundIndex + 1 - remainingSec / (plan.rounds[roundIndex]?.durationSec ?? 1);
}

type PhaseHeaderProps = { snapshot: SessionSnapshot; plan: SessionPlan; palette: PhaseColors };

export function PhaseHeader({ snapshot, plan, palette }: PhaseHeaderProps): ReactElement {
  const textProps = { variant: 'headline', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;
  const roundNumber = snapshot.roundIndex + 1;
  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        <AppText
          {...textProps}
          role="heading"
          style={[styles.phase, { color: palette.foreground }]}
        >
          {snapshot.pauseReason === null ? PHASE_LABELS[snapshot.phase] : 'Paused'}
        </AppText>
        <AppText
          {...textProps}
          accessibilityLabel={`Round ${roundNumber} of ${plan.rounds.length}`}
          style={{ color: palette.foreground }}
        >
          {`${roundNumber} / ${plan.rounds.length}`}
        </AppText>
      </View>
      <ProgressSegments
        segmentCount={plan.rounds.length}
        filledCount={countFinishedRounds(snapshot, plan)}
        fillColor={palette.foreground}
        trackColor={palette.track}
        height={8}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  phase: { textTransform: 'uppercase', letterSpacing: 1 },
});
