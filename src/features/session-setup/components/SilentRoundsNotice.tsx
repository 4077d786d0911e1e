import type { ReactElement } from 'react';

import { useCatalog } from '@/features/catalog';
import { Notice } from '@/shared/ui';

import { describeSilentRounds, findSilentRounds } from '../domain/silentRounds';
import { useSetupDraft } from '../hooks/useSetupDraft';

export function SilentRoundsNotice(): ReactElement | null {
  const { config } = useSetupDraft();
  const message = describeSilentRounds(config, findSilentRounds(config, useCatalog()));
  return message === null ? null : <Notice message={message} />;
}
