import { useIsFocused, usePreventRemove, useRouter } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/infrastructure/appServices';
import { Button, MessageScreen, requestConfirmation } from '@/shared/ui';

import { LiveSessionView } from '../components/LiveSessionView';
import { useLiveSession } from '../hooks/useLiveSession';
import type { LiveSession } from '../services/liveSession';
import { requestSessionEnd } from '../services/requestSessionEnd';

export function LiveSessionScreen(): ReactElement | null {
  // The imperative `router` throws in this effect when a link to /live has launched the app.
  const router = useRouter();
  const liveSession = useLiveSession();

  useEffect(() => {
    if (!liveSession) router.dismissTo('/');
  }, [liveSession, router]);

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
  const { display } = useAppServices();
  const router = useRouter();
  const isFocused = useIsFocused();
  const isInProgress = outcome === null;
  const hasStoreFailed = outcome === 'storeFailed';

  usePreventRemove(
    isInProgress || hasStoreFailed,
    () => void (hasStoreFailed ? requestDiscard(liveSession) : requestSessionEnd(liveSession)),
  );

  useEffect(() => {
    if (isInProgress) return display.enterSessionMode();
  }, [isInProgress, display]);

  useEffect(() => {
    if (!isFocused) return;
    if (outcome === 'stored')
      router.replace({ pathname: '/summary/[sessionId]', params: { sessionId: liveSession.id } });
    if (outcome === 'discarded') router.back();
  }, [outcome, isFocused, liveSession, router]);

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
          onPress={() => void requestDiscard(liveSession)}
        />
      </MessageScreen>
    );
  }
  return (
    snapshot && (
      <LiveSessionView
        liveSession={liveSession}
        snapshot={snapshot}
        onStop={() => void requestSessionEnd(liveSession)}
      />
    )
  );
}
