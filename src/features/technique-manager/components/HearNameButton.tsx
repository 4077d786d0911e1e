import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { IconButton } from '@/shared/ui';

export function HearNameButton({
  techniqueName,
  onPress,
}: {
  techniqueName: string;
  onPress: () => void;
}): ReactElement {
  return (
    <IconButton
      icon={Volume2}
      label={`Hear ${techniqueName}`}
      color="primaryText"
      onPress={onPress}
    />
  );
}
