import { router, useIsFocused, usePreventRemove } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button, MessageScreen, requestConfirmation } from '@/shared/ui';

import { LiveSessionView } from '../components/LiveSessionView';
import { useLiveSession } from '../hooks/useLiveSession';
import type { LiveSession } from '../services/liveSession';
import { requestSessionEnd } from '../services/requestSessionEnd';

export function LiveSessionScreen(): ReactElement | null {
  const liveSession = useLiveSession();

  useEffect(() => {
    if (!liveSession) router.dismissTo('/');
  }, [liveSession]);

  return liveSession && <ActiveSession liveSession={liveSession} />;
}

async function requestDiscard(liveSession: LiveSession): Promise<void> {
  const shouldDiscard = await requestConfirmation({
    title: 'Discard this session?',
    message: "It won't appear in History.",
    confirmLabel: 'Discard',
  });
  if (shouldDiscard) liveSession.discard();
}

function ActiveSession({ liveSession }: { liveSession: LiveSession }): ReactElement | null {
  const { snapshot, outcome } = useStore(liveSession.store);
  const isFocused = useIsFocused();
  const hasStoreFailed = outcome === 'storeFailed';

  usePreventRemove(
    outcome === null || hasStoreFailed,
    () => void (hasStoreFailed ? requestDiscard(liveSession) : requestSessionEnd(liveSession)),
  );

  useEffect(() => {
    if (!isFocused) return;
    if (outcome === 'stored')
      router.replace({ pathname: '/summary/[sessionId]', params: { sessionId: liveSession.id } });
    if (outcome === 'discarded') router.back();
  }, [outcome, isFocused, liveSession]);

  if (hasStoreFailed) {
    return (
      <MessageScreen
        illustration={HardDrive}
        title="Your session isn't saved yet"
        message="Your phone's storage may be full. Free some space, then come back and retry."
        action={{ label: 'Retry', onPress: liveSession.retryStore }}
      >
        <Button
          variant="text"
          label="Discard session"
          onPress={() => requestDiscard(liveSession)}
        />
      </MessageScreen>
    );
  }
  return (
    snapshot && (
      <LiveSessionView
        liveSession={liveSession}
        snapshot={snapshot}
        onStop={() => requestSessionEnd(liveSession)}
      />
    )
  );
}
