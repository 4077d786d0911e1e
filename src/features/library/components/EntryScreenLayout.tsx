import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement, ReactNode } from 'react';

import { ProLockedState, useHasPro } from '@/features/billing';
import {
  getEntrySteps,
  getStepNames,
  useCatalog,
  type Combination,
  type EntryRef,
  type Technique,
} from '@/features/catalog';
import { useVoicePreview } from '@/features/preferences';
import { createDrillConfig, useLastConfig, useStartSession } from '@/features/session-setup';
import { Button, IconButton, PushedScreen } from '@/shared/ui';
import { buildPhrase } from '@/shared/utils/phrase';

type EntryScreenLayoutProps = {
  entry: Technique | Combination;
  refType: EntryRef['refType'];
  extraHeaderAction?: ReactNode;
  children: ReactNode;
};

/** The lock, the speech button and the drill action that both detail screens share. */
export function EntryScreenLayout({
  entry,
  refType,
  extraHeaderAction,
  children,
}: EntryScreenLayoutProps): ReactElement {
  const catalog = useCatalog();
  const hasPro = useHasPro();
  const lastConfig = useLastConfig();
  const startSession = useStartSession();
  const previewPhrase = useVoicePreview();
  const entryRef = { refType, refId: entry.id };
  const steps = getEntrySteps(catalog, entryRef);

  if (entry.isPro && !hasPro) {
    return (
      <PushedScreen title={entry.name}>
        <ProLockedState
          reason="library"
          techniqueId={steps.at(-1)?.techniqueId}
          message={`Pro opens this ${refType} and the rest of the Library, each with its own drill.`}
        />
      </PushedScreen>
    );
  }

  return (
    <PushedScreen
      title={entry.name}
      headerAction={
        <>
          {extraHeaderAction}
          <IconButton
            icon={Volume2}
            label="Hear it"
            onPress={() => previewPhrase(buildPhrase(getStepNames(catalog, steps)))}
          />
        </>
      }
      footer={
        <Button
          label="Drill this"
          icon={Play}
          onPress={() => startSession(createDrillConfig(entryRef, lastConfig))}
        />
      }
    >
      {children}
    </PushedScreen>
  );
}
