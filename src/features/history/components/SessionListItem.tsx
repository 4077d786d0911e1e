import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { formatStyleNames } from '@/features/session-setup';
import {
  AppIcon,
  AppText,
  buildAccessibilityLabel,
  Row,
  Touchable,
  TouchableCard,
} from '@/shared/ui';
import { formatDate } from '@/shared/utils/dateFormat';
import { formatCount, formatDuration } from '@/shared/utils/format';
import { COMPACT_FONT_SCALE, cornerRadii, createThemedStyles, spacing } from '@/theme';

import type { Session } from '../domain/session';

type SessionListItemProps = { session: Session; onDelete: () => void };

export function SessionListItem({ session, onDelete }: SessionListItemProps): ReactElement {
  const styles = useStyles();
  const title = formatStyleNames(session.styleNames);
  const rounds =
    session.status === 'completed'
      ? formatCount(session.roundsCompleted, 'round')
      : `${session.roundsCompleted} of ${formatCount(session.config.rounds, 'round')}`;
  const subtitle = `${formatDate(session.localDate, 'weekdayDayMonth')}, ${formatDate(session.startedAt, 'time')} · ${rounds}`;
  const duration = formatDuration(session.workSec);

  return (
    <Swipeable
      overshootRight={false}
      containerStyle={styles.swipeable}
      renderRightActions={(_progress, _translation, swipeable) => (
        // Screen readers use the card's accessibility action instead.
        <View aria-hidden>
          <Touchable
            tabIndex={-1}
            style={styles.deleteAction}
            onPress={() => {
              swipeable.close();
              onDelete();
            }}
          >
            <AppIcon icon={Trash} color="onPrimary" />
            <AppText variant="tag" color="onPrimary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              Delete
            </AppText>
          </Touchable>
        </View>
      )}
    >
      <TouchableCard
        aria-label={buildAccessibilityLabel(title, subtitle, duration)}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={onDelete}
        onPress={() =>
          router.navigate({ pathname: '/sessions/[sessionId]', params: { sessionId: session.id } })
        }
        style={styles.card}
      >
        <Row
          title={title}
          subtitle={subtitle}
          trailing={<AppText variant="title">{duration}</AppText>}
        />
      </TouchableCard>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swipeable: { overflow: 'visible' },
  card: { paddingVertical: 2 },
  deleteAction: {
    flex: 1,
    width: 84,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: cornerRadii.card,
    backgroundColor: colors.primary,
  },
}));
