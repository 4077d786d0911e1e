import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui';
import { spacing } from '@/theme';

type MarkedListProps = {
  title: string;
  items: readonly string[];
  renderMark: (itemIndex: number) => ReactElement;
};

export function MarkedList({ title, items, renderMark }: MarkedListProps): ReactElement {
  return (
    <View style={styles.list}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {items.map((item, itemIndex) => (
        <View key={item} accessible style={styles.item}>
          <View style={styles.mark}>{renderMark(itemIndex)}</View>
          <AppText variant="detail" style={styles.text}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mark: { width: 28, alignItems: 'center' },
  text: { flex: 1 },
});
