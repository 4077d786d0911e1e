import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCatalog, WEIGHTS, type StyleEntry } from '@/features/catalog';
import { Card, IconButton, Row, SegmentedControl } from '@/shared/ui';
import { spacing } from '@/theme';

import { describeEntry } from '../domain/entryText';

type StyleEntryCardProps = {
  entry: StyleEntry;
  onWeightChange: (weight: number) => void;
  onRemove: () => void;
};

export function StyleEntryCard({
  entry,
  onWeightChange,
  onRemove,
}: StyleEntryCardProps): ReactElement {
  const catalog = useCatalog();
  const { title, libraryName } = describeEntry(catalog, entry, entry.groupId);
  const groupName = entry.groupId === null ? undefined : catalog.groups.get(entry.groupId)?.name;
  return (
    <Card style={styles.card}>
      <Row
        title={title}
        subtitle={[libraryName, groupName].filter(Boolean).join(' · ') || undefined}
        trailing={
          <IconButton
            icon={X}
            label={`Remove ${title}`}
            color="textSecondary"
            onPress={onRemove}
            style={styles.remove}
          />
        }
      />
      <SegmentedControl<number>
        label={`Weight of ${title}`}
        values={WEIGHTS}
        selectedValue={entry.weight}
        onChange={onWeightChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: spacing.md },
  remove: { marginRight: -10 },
});
