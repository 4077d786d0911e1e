import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useHasPro, useRequireProAccess } from '@/features/billing';
import {
  CatalogFilters,
  getEntryKey,
  getTechnique,
  NoSearchResults,
  searchCatalog,
  useCatalog,
  type CatalogSearch,
  type EntryRef,
} from '@/features/catalog';
import { Button, TabScreen, useTabContentPadding } from '@/shared/ui';
import { chunkItems } from '@/shared/utils/collections';
import { spacing } from '@/theme';

import { CombinationCard } from '../components/CombinationCard';
import { TechniqueCard } from '../components/TechniqueCard';

export function LibraryScreen(): ReactElement {
  const catalog = useCatalog();
  const hasPro = useHasPro();
  const requireProAccess = useRequireProAccess();
  const contentPadding = useTabContentPadding();
  const cardWidth = (useWindowDimensions().width - 2 * spacing.page - spacing.md) / 2;
  const [search, setSearch] = useState<CatalogSearch>({
    refType: 'technique',
    query: '',
    category: null,
  });
  const showsTechniques = search.refType === 'technique';

  // Changing `numColumns` would remount the list and its search field, so the rows are built here.
  const rows = chunkItems(searchCatalog(catalog, search), showsTechniques ? 2 : 1);

  function renderCard({ refType, refId }: EntryRef): ReactElement | undefined {
    if (refType === 'technique')
      return (
        <TechniqueCard key={refId} technique={getTechnique(catalog, refId)} width={cardWidth} />
      );
    const combination = catalog.combinations.get(refId);
    return combination && <CombinationCard key={refId} combination={combination} />;
  }

  return (
    <TabScreen title="Library" isList>
      <FlatList
        data={rows}
        keyExtractor={(row) => row.map(getEntryKey).join()}
        renderItem={({ item: row }) => (
          <View style={showsTechniques && styles.gridRow}>{row.map(renderCard)}</View>
        )}
        initialNumToRender={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.stack, contentPadding]}
        ListHeaderComponent={
          <View style={styles.stack}>
            <CatalogFilters search={search} onChange={setSearch} />
            {!showsTechniques && search.query === '' && (
              <Button
                label="New combination"
                variant="tinted"
                icon={hasPro ? Plus : Lock}
                onPress={() => {
                  if (requireProAccess('customization')) router.navigate('/combinations/edit');
                }}
              />
            )}
          </View>
        }
        ListEmptyComponent={<NoSearchResults search={search} onChange={setSearch} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  gridRow: { flexDirection: 'row', gap: spacing.md },
});
