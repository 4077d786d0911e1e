import type { ReactElement } from 'react';

import { LinkRow, openOptionSheet } from '@/shared/ui';

type OptionRowProps<Value extends string | number | null> = Parameters<
  typeof openOptionSheet<Value>
>[0];

/** A row that shows the selected option and opens a sheet with all of them. */
export function OptionRow<Value extends string | number | null>(
  sheet: OptionRowProps<Value>,
): ReactElement {
  const selectedOption = sheet.options.find(({ value }) => value === sheet.selectedValue);
  return (
    <LinkRow
      title={sheet.title}
      subtitle={selectedOption?.title}
      onPress={() => openOptionSheet(sheet)}
    />
  );
}
