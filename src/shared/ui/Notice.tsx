import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cornerRadii, createThemedStyles, spacing } from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Button } from './Button';
import { useAnnouncement } from './useAnnouncement';

type NoticeProps = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

/** A message inside a screen's content. */
export function Notice({ message, isError = false, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(isError ? message : undefined);
  return (
    <View style={[styles.notice, isError && styles.errorNotice]}>
      <AppIcon icon={Info} size={20} color={isError ? 'primaryText' : 'text'} />
      <AppText variant="detail" role={isError ? 'alert' : undefined} style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: cornerRadii.input,
    backgroundColor: colors.highlightTint,
  },
  errorNotice: { backgroundColor: colors.primaryTint },
  message: { flex: 1, paddingVertical: spacing.md },
}));
