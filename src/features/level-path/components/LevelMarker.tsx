import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LEVELS } from '@/features/catalog';
import { AppIcon, AppText } from '@/shared/ui';
import { COMPACT_FONT_SCALE, cornerRadii, createThemedStyles } from '@/theme';

import type { LevelProgress } from '../domain/levelProgress';

type LevelMarkerProps = { progress: LevelProgress; isLocked: boolean };

/** A level's point on the Path's vertical line. */
export function LevelMarker({
  progress: { level, state },
  isLocked,
}: LevelMarkerProps): ReactElement {
  const styles = useStyles();

  function renderPoint(): ReactElement {
    if (state === 'completed')
      return (
        <View style={[styles.point, styles.reached]}>
          <AppIcon icon={Check} size={18} color="onPrimary" />
        </View>
      );
    if (isLocked)
      return (
        <View style={styles.point}>
          <AppIcon icon={Lock} size={15} color="textSecondary" />
        </View>
      );
    return (
      <View style={[styles.point, styles.current]}>
        <AppText variant="title" color="primaryText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {level}
        </AppText>
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.marker}>
      <View
        style={[styles.line, state !== 'locked' && styles.reached, level === 1 && styles.hidden]}
      />
      {renderPoint()}
      <View
        style={[
          styles.line,
          state === 'completed' && styles.reached,
          level === LEVELS.length && styles.hidden,
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  point: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.controlFill,
  },
  reached: { backgroundColor: colors.primary },
  current: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface },
}));
