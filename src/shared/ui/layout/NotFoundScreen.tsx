import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '../EmptyState';
import { PushedScreen } from './PushedScreen';

export function NotFoundScreen({ subject = 'page' }: { subject?: string }): ReactElement {
  return (
    <PushedScreen title="Not found">
      <EmptyState
        illustration={SearchX}
        title={`We can't find that ${subject}`}
        message="It may have been deleted, or the link is out of date."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </PushedScreen>
  );
}
