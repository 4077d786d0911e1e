import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  CatalogFilters,
  getEntryKey,
  NoSearchResults,
  searchCatalog,
  useCatalog,
  type CatalogSearch,
  type EntryRef,
  type StyleEntry,
} from '@/features/catalog';
import { Button, Card, ChoiceRow, LinkCard, openOptionSheet, PushedScreen } from '@/shared/ui';
import { spacing } from '@/theme';

import { describeEntry } from '../domain/entryText';
import { findStyleEntry, toggleStyleEntry } from '../domain/styleDraft';

type EntryPickerProps = {
  entries: readonly StyleEntry[];
  initialGroupId: string | null;
  onChange: (entries: StyleEntry[]) => void;
  onDone: () => void;
};

/** The Style Builder's second step: a searchable list of everything that a style can contain. */
export function EntryPicker({
  entries,
  initialGroupId,
  onChange,
  onDone,
}: EntryPickerProps): ReactElement {
  const catalog = useCatalog();
  const [search, setSearch] = useState<CatalogSearch>({
    refType: 'technique',
    query: '',
    category: null,
    group: initialGroupId === null ? undefined : catalog.groups.get(initialGroupId),
  });
  const groupId = search.group?.id ?? null;

  function openSourceSheet(): void {
    openOptionSheet<string | null>({
      title: 'Pick from',
      message: "A pick from a group is always called by that group's names.",
      options: [
        { value: null, title: 'Library', subtitle: 'Follows Technique names in Settings' },
        ...Array.from(catalog.groups.values(), ({ id, name }) => ({ value: id, title: name })),
      ],
      selectedValue: groupId,
      onSelect: (selectedId) =>
        setSearch({
          ...search,
          group: selectedId === null ? undefined : catalog.groups.get(selectedId),
        }),
    });
  }

  function renderEntry(entryRef: EntryRef): ReactElement {
    const { title, libraryName } = describeEntry(catalog, entryRef, groupId);
    const styleEntry = findStyleEntry(entries, entryRef);
    const hasOtherGroup = styleEntry !== undefined && styleEntry.groupId !== groupId;
    return (
      <Card style={styles.entry}>
        <ChoiceRow
          role="checkbox"
          title={title}
          subtitle={hasOtherGroup ? 'Picked with other names. Tap to use these.' : libraryName}
          isChecked={styleEntry?.groupId === groupId}
          onPress={() => onChange(toggleStyleEntry(entries, entryRef, groupId))}
        />
      </Card>
    );
  }

  return (
    <PushedScreen
      title="Add to style"
      isList
      footer={<Button label={`Done · ${entries.length} picked`} onPress={onDone} />}
    >
      <FlatList
        data={searchCatalog(catalog, search)}
        keyExtractor={getEntryKey}
        renderItem={({ item }) => renderEntry(item)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <CatalogFilters search={search} onChange={setSearch} />
            {/* During a search the results need the space above the keyboard. */}
            {search.query === '' && (
              <LinkCard
                title="Pick from"
                subtitle={search.group?.name ?? 'Library'}
                onPress={openSourceSheet}
              />
            )}
          </View>
        }
        ListEmptyComponent={<NoSearchResults search={search} onChange={setSearch} />}
      />
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.page },
  header: { gap: spacing.md, marginBottom: spacing.md },
  entry: { paddingVertical: 0 },
});
