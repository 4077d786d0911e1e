import type { ReactElement } from 'react';

import { openPaywall, useHasPro } from '@/features/billing';
import { useCatalog } from '@/features/catalog';
import { LinkRow, openOptionSheet, Row, RowCard, Section, SegmentedControl } from '@/shared/ui';

import { CURVE_LABELS, formatStyleNames, listStyleNames } from '../domain/configText';
import { scheduleRounds, type ScheduledRound } from '../domain/roundSchedule';
import { DIFFICULTY_CURVES, type RoundSchedule } from '../domain/sessionConfig';
import { useSetupDraft } from '../hooks/useSetupDraft';
import { ProSwitchRow } from './ProSwitchRow';

function describeCurve(curve: RoundSchedule['difficultyCurve'], difficulty: number): string {
  if (curve === 'steady') return `${difficulty} in every round`;
  if (difficulty === 1) return 'Raise the difficulty above 1 first';
  return curve === 'building'
    ? `From 1 up to ${difficulty}`
    : `From 1 up to ${difficulty} and back`;
}

export function RoundScheduleSection(): ReactElement {
  const catalog = useCatalog();
  const hasPro = useHasPro();
  const { config, updateConfig } = useSetupDraft();
  const { roundSchedule } = config;
  const rounds = scheduleRounds(config);
  const canAssignStyles = roundSchedule.stylePerRound && config.styleIds.length > 1;

  function updateSchedule(changes: Partial<RoundSchedule>): void {
    updateConfig({ roundSchedule: { ...roundSchedule, ...changes } });
  }

  function openStylePicker(roundIndex: number): void {
    const roundStyleIds = rounds.flatMap((round) => round.styleIds);
    openOptionSheet({
      title: `Round ${roundIndex + 1}`,
      options: config.styleIds.map((value) => ({
        value,
        title: catalog.styles.get(value)?.name ?? value,
      })),
      selectedValue: roundStyleIds[roundIndex] ?? '',
      onSelect: (styleId) =>
        updateSchedule({
          roundStyleIds: roundStyleIds.map((id, index) => (index === roundIndex ? styleId : id)),
        }),
    });
  }

  function renderRound(
    { styleIds, difficulty, isWarmUp }: ScheduledRound,
    roundIndex: number,
  ): ReactElement {
    const rowProps = {
      title: formatStyleNames(listStyleNames({ ...config, styleIds }, catalog)),
      subtitle: `Round ${roundIndex + 1} · ${isWarmUp ? 'warm-up' : `difficulty ${difficulty}`}`,
    };
    return canAssignStyles ? (
      <LinkRow key={roundIndex} {...rowProps} onPress={() => openStylePicker(roundIndex)} />
    ) : (
      <Row key={roundIndex} {...rowProps} />
    );
  }

  return (
    <>
      <Section title="Round schedule">
        <RowCard>
          <ProSwitchRow
            title="A style per round"
            subtitle={
              config.styleIds.length > 1
                ? 'Otherwise every round blends your styles'
                : 'Select two or more styles to use this'
            }
            isOn={roundSchedule.stylePerRound}
            onChange={(stylePerRound) => updateSchedule({ stylePerRound })}
          />
          <ProSwitchRow
            title="Warm-up round"
            subtitle="Round 1 calls single techniques only"
            isOn={roundSchedule.warmUp}
            onChange={(warmUp) => updateSchedule({ warmUp })}
          />
          {!hasPro && (
            <LinkRow
              title="Difficulty by round"
              titleColor="textSecondary"
              subtitle="Steady, building or pyramid"
              isLocked
              onPress={() => openPaywall('options')}
            />
          )}
        </RowCard>
      </Section>
      {hasPro && (
        <>
          <Section
            title="Difficulty"
            hint={describeCurve(roundSchedule.difficultyCurve, config.difficulty)}
          >
            <SegmentedControl
              label="Difficulty by round"
              values={DIFFICULTY_CURVES}
              selectedValue={roundSchedule.difficultyCurve}
              getLabel={(curve) => CURVE_LABELS[curve]}
              onChange={(difficultyCurve) => updateSchedule({ difficultyCurve })}
            />
          </Section>
          <Section title="Your rounds">
            <RowCard>{rounds.map(renderRound)}</RowCard>
          </Section>
        </>
      )}
    </>
  );
}
