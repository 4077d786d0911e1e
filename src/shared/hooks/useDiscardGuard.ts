import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { requestConfirmation } from '@/shared/ui';

/**
 * Asks before the screen is left while `hasUnsavedChanges` is true.
 * Returns a function that navigates without the question, for use after a save or a delete.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): (navigate: () => void) => void {
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(
    hasUnsavedChanges && !isLeaving,
    async ({ repeat }) => {
      const shouldDiscard = await requestConfirmation({
        title: 'Discard changes?',
        message: "What you changed here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      });
      if (!shouldDiscard) return;
      setIsLeaving(true);
      repeat();
    },
  );

  return function leaveScreen(navigate) {
    // A double tap on Save must not leave two screens.
    if (isLeaving) return;
    setIsLeaving(true);
    disablePrevention();
    navigate();
  };
}
