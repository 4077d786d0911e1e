import { router } from 'expo-router';

import { useCatalog } from '@/features/catalog';
import { requestConfirmation } from '@/shared/ui';
import { formatList } from '@/shared/utils/format';

import { listTechniqueNames } from '../domain/configText';
import { findRequiredExclusions } from '../domain/guidedConfigs';
import type { SessionConfig } from '../domain/sessionConfig';
import { setPendingSessionConfig } from '../store/pendingSessionConfig';

/** Returns the function that opens Live Session. It asks first about required exclusions. */
export function useStartSession(): (config: SessionConfig) => Promise<void> {
  const catalog = useCatalog();

  return async function startSession(config) {
    const requiredIds = findRequiredExclusions(config, catalog);
    if (requiredIds.length > 0) {
      const shouldInclude = await requestConfirmation({
        title: 'Include what you leave out?',
        message: `This session needs ${formatList(listTechniqueNames(requiredIds, catalog))}, which you leave out in your setup.`,
        confirmLabel: 'Include for this session',
      });
      if (!shouldInclude) return;
    }
    setPendingSessionConfig({
      ...config,
      excludedTechniqueIds: config.excludedTechniqueIds.filter((id) => !requiredIds.includes(id)),
    });
    router.navigate('/live');
  };
}
