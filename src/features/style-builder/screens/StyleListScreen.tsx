import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useHasPro, useRequireProAccess } from '@/features/billing';
import { listCustomRecords, useCatalog } from '@/features/catalog';
import { Button, EmptyState, LinkCard, PushedScreen } from '@/shared/ui';
import { formatCount } from '@/shared/utils/format';
import { spacing } from '@/theme';

export function StyleListScreen(): ReactElement {
  const catalog = useCatalog();
  const hasPro = useHasPro();
  const requireProAccess = useRequireProAccess();

  function openEditor(params: { styleId?: string }): void {
    if (requireProAccess('customization')) router.navigate({ pathname: '/styles/edit', params });
  }

  return (
    <PushedScreen
      title="Style Builder"
      isList
      footer={
        <Button label={hasPro ? 'New style' : 'Unlock with Pro'} onPress={() => openEditor({})} />
      }
    >
      <FlatList
        data={listCustomRecords(catalog.styles)}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, name, entries } }) => (
          <LinkCard
            title={name}
            subtitle={
              entries.length > 0
                ? formatCount(entries.length, 'pick')
                : 'Empty. Add something to use it again.'
            }
            isLocked={!hasPro}
            onPress={() => openEditor({ styleId: id })}
          />
        )}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            illustration="lead_teep"
            title="No styles of your own yet"
            message="Choose exactly what is called, and how often."
          />
        }
      />
    </PushedScreen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: spacing.md, padding: spacing.page } });
