import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NewAchievementCards } from '@/features/achievements';
import {
  SessionReviewFields,
  SessionStats,
  useSession,
  useSessionReviewForm,
  type Session,
} from '@/features/history';
import { LevelUnlockCard } from '@/features/level-path';
import { formatStyleNames, MODE_LABELS } from '@/features/session-setup';
import { AppIcon, AppText, BannerScreen, Button, NotFoundScreen, Notice } from '@/shared/ui';
import { cornerRadii, createThemedStyles, spacing } from '@/theme';

export function SummaryScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const session = useSession(sessionId);
  return session ? <Summary session={session} /> : <NotFoundScreen subject="session" />;
}

function Summary({ session }: { session: Session }): ReactElement {
  const styles = useStyles();
  const { control, save } = useSessionReviewForm(session, () => router.dismissTo('/'));
  const isCompleted = session.status === 'completed';

  return (
    <BannerScreen
      banner={
        <View style={styles.banner}>
          <View style={styles.mark}>
            <AppIcon icon={isCompleted ? Check : Flag} size={38} color="header" />
          </View>
          <AppText variant="headline" color="onPrimary" role="heading" isCentered>
            {isCompleted ? 'Session complete' : 'Session ended'}
          </AppText>
          <AppText
            variant="detail"
            color="onPrimary"
            isCentered
          >{`${MODE_LABELS[session.config.mode]} · ${formatStyleNames(session.styleNames)}`}</AppText>
        </View>
      }
      footer={<Button label="Save" onPress={save} />}
    >
      <View style={styles.results}>
        <SessionStats session={session} />
        {session.config.levelId !== null && !isCompleted && (
          <Notice message="Finish all three rounds to complete this level." />
        )}
        <LevelUnlockCard session={session} />
        <NewAchievementCards session={session} />
      </View>
      <SessionReviewFields control={control} />
    </BannerScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.page },
  mark: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.onPrimary,
  },
  results: { gap: spacing.md },
}));
