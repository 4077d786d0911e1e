import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonVariant } from '../Button';
import { closeSheet, openSheet } from './sheetStore';

type ChoiceRequest<Value> = {
  title: string;
  message?: string;
  choices: readonly { value: Value; label: string; variant: ButtonVariant }[];
};

/** Opens a sheet of buttons. Resolves to the pressed button's value, or null when dismissed. */
export function requestChoice<Value>({
  title,
  message,
  choices,
}: ChoiceRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    openSheet({
      title,
      message,
      onClose: () => resolve(null),
      content: (
        <View style={styles.buttons}>
          {choices.map(({ value, label, variant }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => {
                resolve(value);
                closeSheet();
              }}
            />
          ))}
        </View>
      ),
    });
  });
}

type ConfirmationRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
};

export async function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
}: ConfirmationRequest): Promise<boolean> {
  const isConfirmed = await requestChoice({
    title,
    message,
    choices: [
      { value: true, label: confirmLabel, variant: 'primary' },
      { value: false, label: cancelLabel, variant: 'neutral' },
    ],
  });
  return isConfirmed === true;
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm, marginTop: spacing.xs } });
