import { View } from 'react-native';

import { ChoiceRow } from '../ChoiceRow';
import { closeSheet, openSheet } from './sheetStore';

type OptionSheet<Value> = {
  title: string;
  message?: string;
  options: readonly { value: Value; title: string; subtitle?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** Opens a sheet of radio options, which closes on selection. */
export function openOptionSheet<Value extends string | number | null>({
  title,
  message,
  options,
  selectedValue,
  onSelect,
}: OptionSheet<Value>): void {
  openSheet({
    title,
    message,
    content: (
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, ...rowProps }) => (
          <ChoiceRow
            key={String(value)}
            {...rowProps}
            role="radio"
            isChecked={value === selectedValue}
            onPress={() => {
              closeSheet();
              onSelect(value);
            }}
          />
        ))}
      </View>
    ),
  });
}
