import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { AppText, MessageScreen } from '@/shared/ui';

type FailureScreenProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  error: unknown;
  onRetry: () => void;
};

/** drizzle wraps SQLite's message, which is the one that names the cause. */
function getRootMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : getRootMessage(error.cause);
}

export function FailureScreen({
  icon,
  title,
  message,
  error,
  onRetry,
}: FailureScreenProps): ReactElement {
  return (
    <MessageScreen
      illustration={icon}
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    >
      <AppText variant="footnote" color="textSecondary" isCentered selectable>
        {getRootMessage(error)}
      </AppText>
    </MessageScreen>
  );
}
