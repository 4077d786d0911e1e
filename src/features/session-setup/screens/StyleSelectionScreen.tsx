import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useCatalog, type FightingStyle } from '@/features/catalog';
import { Button, Card, ChoiceRow, LinkRow, PushedScreen, useGoBack } from '@/shared/ui';
import { formatCount } from '@/shared/utils/format';
import { spacing } from '@/theme';

import { useStyleSelection } from '../hooks/useStyleSelection';

export function StyleSelectionScreen(): ReactElement {
  const goBack = useGoBack();
  const catalog = useCatalog();
  const getStyleOption = useStyleSelection();

  function renderRow(style: FightingStyle): ReactElement {
    const { availability, isSelected, onPress } = getStyleOption(style);
    const subtitle = style.builtIn
      ? style.description
      : `Your style · ${formatCount(style.entries.length, 'pick')}`;
    if (availability === 'locked')
      return <LinkRow title={style.name} subtitle={subtitle} isLocked onPress={onPress} />;
    if (availability === 'invalid')
      return (
        <LinkRow
          title={style.name}
          titleColor="textSecondary"
          subtitle="Empty. Tap to edit it."
          onPress={onPress}
        />
      );
    return (
      <ChoiceRow
        role="checkbox"
        title={style.name}
        subtitle={subtitle}
        isChecked={isSelected}
        onPress={onPress}
      />
    );
  }

  return (
    <PushedScreen title="Styles" isList footer={<Button label="Done" onPress={goBack} />}>
      <FlatList
        data={[...catalog.styles.values()]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <Card style={styles.card}>{renderRow(item)}</Card>}
        contentContainerStyle={styles.list}
      />
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.page },
  card: { paddingVertical: spacing.xs },
});
