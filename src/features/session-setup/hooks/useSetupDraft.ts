import { create } from 'zustand';

import { useHasPro } from '@/features/billing';
import { useCatalog } from '@/features/catalog';

import { restrictConfig, type RestrictedConfig } from '../domain/restrictConfig';
import type { SessionConfig } from '../domain/sessionConfig';
import { useLastConfig } from '../queries/setupQueries';

const useDraftStore = create<{ draft: SessionConfig | null }>(() => ({ draft: null }));

type SetupDraft = RestrictedConfig & {
  updateConfig: (changes: Partial<SessionConfig>) => void;
};

/** The config that Session Setup and its sub-screens edit. It starts as the last used setup. */
export function useSetupDraft(): SetupDraft {
  const lastConfig = useLastConfig();
  const draft = useDraftStore((state) => state.draft);
  const { config, notice } = restrictConfig(draft ?? lastConfig, useCatalog(), useHasPro());
  return {
    config,
    notice,
    updateConfig: (changes) => useDraftStore.setState({ draft: { ...config, ...changes } }),
  };
}

export function discardSetupDraft(): void {
  useDraftStore.setState({ draft: null });
}
