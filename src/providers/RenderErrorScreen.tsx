import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { FailureScreen } from './FailureScreen';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FailureScreen
      icon={TriangleAlert}
      title="Something went wrong"
      message="Your history is safe, and a session in progress has been saved."
      error={error}
      onRetry={() => void retry()}
    />
  );
}
