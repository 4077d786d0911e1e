import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { openPaywall, useHasPro } from '@/features/billing';
import { createLevelConfig, useLastConfig, useStartSession } from '@/features/session-setup';
import { Button } from '@/shared/ui';

import { getLevelLock, type LevelProgress } from '../domain/levelProgress';

/** Starts the level, or names the lock that prevents it. */
export function LevelActionButton({ progress }: { progress: LevelProgress }): ReactElement {
  const lock = getLevelLock(progress, useHasPro());
  const lastConfig = useLastConfig();
  const startSession = useStartSession();
  const startLevel = (): void => void startSession(createLevelConfig(progress.level, lastConfig));

  if (lock === 'pro')
    return <Button label="Unlock with Pro" onPress={() => openPaywall('levels')} />;
  if (lock === 'previousLevel')
    return (
      <Button
        label={`Finish level ${progress.level - 1} first`}
        variant="neutral"
        isDisabled
        onPress={startLevel}
      />
    );
  return (
    <Button
      label={progress.state === 'completed' ? 'Replay level' : 'Start level'}
      icon={Play}
      onPress={startLevel}
    />
  );
}
