import { useLastConfig, useSaveLastConfig } from '../queries/setupQueries';
import { useSetupDraft } from './useSetupDraft';

export type Exclusions = { excludedIds: string[]; setExcludedIds: (ids: string[]) => void };

/**
 * The draft's excluded techniques. A change is also stored in `lastConfig` at once, because Quick
 * Start, levels and drills read it there and must not call a technique that the user cannot throw.
 */
export function useExclusions(): Exclusions {
  const { config, updateConfig } = useSetupDraft();
  const lastConfig = useLastConfig();
  const saveLastConfig = useSaveLastConfig();
  return {
    excludedIds: config.excludedTechniqueIds,
    setExcludedIds(excludedTechniqueIds) {
      updateConfig({ excludedTechniqueIds });
      saveLastConfig({ ...lastConfig, excludedTechniqueIds });
    },
  };
}
