import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { LinkRow } from './LinkRow';

/** One link row on a card of its own. */
export function LinkCard(rowProps: ComponentProps<typeof LinkRow>): ReactElement {
  return (
    <Card style={styles.card}>
      <LinkRow {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 6 } });
