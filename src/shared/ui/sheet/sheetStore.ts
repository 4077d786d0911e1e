import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export type Sheet = {
  title: string;
  message?: string;
  /** Rendered outside the navigator. It reads changing values from stores or queries. */
  content: ReactNode;
  /** Runs when the sheet closes for any reason. */
  onClose?: () => void;
};

type SheetState = { sheet: Sheet | null; openCount: number };

export const useSheetStore = create<SheetState>(() => ({ sheet: null, openCount: 0 }));

export function closeSheet(): void {
  const { sheet } = useSheetStore.getState();
  useSheetStore.setState({ sheet: null });
  sheet?.onClose?.();
}

/** Opens `sheet` in place of any open one. */
export function openSheet(sheet: Sheet): void {
  closeSheet();
  Keyboard.dismiss();
  useSheetStore.setState(({ openCount }) => ({ sheet, openCount: openCount + 1 }));
}
