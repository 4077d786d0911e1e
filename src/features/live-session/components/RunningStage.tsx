import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlannedSession } from '@/features/session-setup';
import { AppText } from '@/shared/ui';
import { buildPhrase } from '@/shared/utils/phrase';
import { COMPACT_FONT_SCALE, cornerRadii, spacing, type PhaseColors } from '@/theme';

import type { SessionSnapshot } from '../domain/sessionSnapshot';
import { SpokenText } from './SpokenText';

type RunningStageProps = {
  snapshot: SessionSnapshot;
  planned: PlannedSession;
  palette: PhaseColors;
};

function getUpNext(
  { phase, roundIndex, nextCalloutLines }: SessionSnapshot,
  { plan, config }: PlannedSession,
): { overline: string; text: string } | null {
  if (phase === 'round')
    return config.mode === 'pads'
      ? { overline: 'Next, for the holder', text: buildPhrase(nextCalloutLines) || '–' }
      : null;
  const nextIndex = phase === 'ready' ? 0 : roundIndex + 1;
  const nextRound = plan.rounds[nextIndex];
  return nextRound ? { overline: `Up next · Round ${nextIndex + 1}`, text: nextRound.title } : null;
}

/** The middle of Live Session while it runs: what is spoken, and what comes next. */
export function RunningStage({ snapshot, planned, palette }: RunningStageProps): ReactElement {
  const { phase, spokenLines, followUpName } = snapshot;
  const { introduction } = planned.plan;
  const upNext = getUpNext(snapshot, planned);
  const textProps = {
    isCentered: true,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
    style: { color: palette.foreground },
  };

  const round = planned.plan.rounds[snapshot.roundIndex];
  if (
    phase === 'round' &&
    round?.techniquePool.length === 0 &&
    round.combinationPool.length === 0
  ) {
    return <SpokenText lines={['Free work']} color={palette.foreground} />;
  }

  function renderSpeech(): ReactElement {
    if (phase === 'ready' && introduction !== null) {
      return (
        <View style={styles.introduction}>
          <AppText {...textProps} variant="screenTitle" numberOfLines={5} adjustsFontSizeToFit>
            {introduction}
          </AppText>
        </View>
      );
    }
    const lines = followUpName === null ? spokenLines : [...spokenLines, `+ ${followUpName}`];
    return (
      <SpokenText lines={phase === 'ready' ? ['Gloves on'] : lines} color={palette.foreground} />
    );
  }

  return (
    <>
      {renderSpeech()}
      {upNext && (
        <View accessible style={[styles.upNext, { backgroundColor: palette.fill }]}>
          <AppText {...textProps} variant="overline">
            {upNext.overline}
          </AppText>
          <AppText
            {...textProps}
            variant={phase === 'round' ? 'title' : 'numeral'}
            numberOfLines={2}
            adjustsFontSizeToFit
          >
            {upNext.text}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { flex: 1, minHeight: 0, justifyContent: 'center' },
  upNext: { gap: 2, marginBottom: spacing.xs, padding: spacing.md, borderRadius: cornerRadii.card },
});
