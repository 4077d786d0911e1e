import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { Instructions } from '@/features/catalog';
import { AppIcon, NumberBadge } from '@/shared/ui';

import { MarkedList } from './MarkedList';

type InstructionSectionsProps = { instructions: Instructions; howToTitle: string };

export function InstructionSections({
  instructions,
  howToTitle,
}: InstructionSectionsProps): ReactElement {
  return (
    <>
      <MarkedList
        title={howToTitle}
        items={instructions.howTo}
        renderMark={(itemIndex) => <NumberBadge value={itemIndex + 1} />}
      />
      <MarkedList
        title="Common mistakes"
        items={instructions.mistakes}
        renderMark={() => <AppIcon icon={X} size={18} color="primaryText" />}
      />
    </>
  );
}
