import { hide as hideSplashScreen } from 'expo-splash-screen';
import Database from 'lucide-react-native/icons/database';
import { useEffect, useState, type ReactElement } from 'react';

import type { AppServices } from '@/infrastructure/appServices';

import { FailureScreen } from './FailureScreen';
import { startApp, type AppRuntime } from './startApp';

type StartupResult = { runtime: AppRuntime } | { error: unknown };

type StartupGateProps = { services: AppServices; children: (runtime: AppRuntime) => ReactElement };

/** Keeps the splash screen until the app has started, and offers Retry when it cannot. */
export function StartupGate({ services, children }: StartupGateProps): ReactElement | null {
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    startApp(services).then(
      (runtime) => setResult({ runtime }),
      (error: unknown) => setResult({ error }),
    );
  }, [services, attemptCount]);

  useEffect(() => {
    if (result) hideSplashScreen();
  }, [result]);

  if (!result) return null;
  if ('runtime' in result) return children(result.runtime);
  return (
    <FailureScreen
      icon={Database}
      title="Your training data didn't open"
      message="Nothing has been deleted. If your phone's storage is full, free some space and retry."
      error={result.error}
      onRetry={() => {
        setResult(null);
        setAttemptCount(attemptCount + 1);
      }}
    />
  );
}
