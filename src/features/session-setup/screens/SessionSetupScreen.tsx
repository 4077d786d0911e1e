import Play from 'lucide-react-native/icons/play';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '@/features/catalog';
import { AppText, Button, Notice, PushedScreen, SegmentedControl } from '@/shared/ui';
import { formatClock } from '@/shared/utils/format';
import { COMPACT_FONT_SCALE, spacing } from '@/theme';

import { OptionsSection } from '../components/OptionsSection';
import { PaceSections } from '../components/PaceSections';
import { PresetSection } from '../components/PresetSection';
import { StyleSection } from '../components/StyleSection';
import { TimingCard } from '../components/TimingCard';
import { MODE_LABELS } from '../domain/configText';
import { computeTotalSec, TRAINING_MODES } from '../domain/sessionConfig';
import { describeSilentRounds, findSilentRounds } from '../domain/silentRounds';
import { discardSetupDraft, useSetupDraft } from '../hooks/useSetupDraft';
import { useStartSession } from '../hooks/useStartSession';
import { useSaveLastConfig } from '../queries/setupQueries';

export function SessionSetupScreen(): ReactElement {
  const { config, notice, updateConfig } = useSetupDraft();
  const saveLastConfig = useSaveLastConfig();
  const startSession = useStartSession();
  const silentRounds = findSilentRounds(config, useCatalog());
  const silentRoundsMessage = describeSilentRounds(config, silentRounds);
  const isTimerOnly = silentRounds.length === config.rounds;

  useEffect(() => discardSetupDraft, []);

  function handleStart(): void {
    // A failed write must not keep the user from training.
    saveLastConfig(config);
    void startSession(config);
  }

  return (
    <PushedScreen
      title="New session"
      footer={
        <>
          {silentRoundsMessage !== null && <Notice message={silentRoundsMessage} />}
          <View style={styles.footer}>
            <View accessible>
              <AppText
                variant="footnote"
                color="textSecondary"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                Total
              </AppText>
              <AppText
                variant="numeral"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.total}
              >
                {formatClock(computeTotalSec(config))}
              </AppText>
            </View>
            <Button
              label={isTimerOnly ? 'Start timer only' : 'Start'}
              icon={Play}
              onPress={handleStart}
              style={styles.start}
            />
          </View>
        </>
      }
    >
      {notice !== null && <Notice message={notice} />}
      <View style={styles.timing}>
        <SegmentedControl
          label="Mode"
          values={TRAINING_MODES}
          selectedValue={config.mode}
          getLabel={(mode) => MODE_LABELS[mode]}
          onChange={(mode) => updateConfig({ mode })}
        />
        <TimingCard />
      </View>
      <PresetSection />
      <StyleSection />
      <PaceSections />
      <OptionsSection />
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  timing: { gap: spacing.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  total: { minWidth: 76 },
  start: { flex: 1 },
});
