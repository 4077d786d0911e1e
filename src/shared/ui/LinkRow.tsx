import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { buildAccessibilityLabel } from './accessibilityLabel';
import { AppIcon } from './AppIcon';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

type LinkRowProps = RowProps & {
  onPress: () => void;
  /** Shows a lock in place of the chevron. The row stays pressable. */
  isLocked?: boolean;
  isDisabled?: boolean;
};

export function LinkRow({
  onPress,
  isLocked = false,
  isDisabled = false,
  trailing,
  ...rowProps
}: LinkRowProps): ReactElement {
  const indicator = (
    <AppIcon icon={isLocked ? Lock : ChevronRight} size={20} color="textSecondary" />
  );
  return (
    <Touchable
      aria-label={buildAccessibilityLabel(rowProps.title, rowProps.subtitle, isLocked && 'locked')}
      disabled={isDisabled}
      onPress={onPress}
    >
      <Row
        {...rowProps}
        titleColor={isDisabled ? 'textSecondary' : rowProps.titleColor}
        trailing={trailing ?? (!isDisabled && indicator)}
      />
    </Touchable>
  );
}
