import { selectionAsync } from 'expo-haptics';

/** Gives the light tap that marks a changed value. A device with no vibrator stays silent. */
export function playSelectionHaptic(): void {
  selectionAsync().catch(() => undefined);
}
