import { create } from 'zustand';

import type { SessionConfig } from '../domain/sessionConfig';

const pendingConfigStore = create<{ config: SessionConfig | null }>(() => ({ config: null }));

/** The config that the Live Session route runs. A link cannot set it. */
export function getPendingSessionConfig(): SessionConfig | null {
  return pendingConfigStore.getState().config;
}

export function setPendingSessionConfig(config: SessionConfig | null): void {
  pendingConfigStore.setState({ config });
}
