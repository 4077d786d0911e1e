import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useHasPro, useRequireProAccess } from '@/features/billing';
import { listCustomRecords, useCatalog, type FightingStyle } from '@/features/catalog';
import { Chip, ChipGrid, RowCard, Section, SwitchRow } from '@/shared/ui';

import { useSetupDraft } from '../hooks/useSetupDraft';
import { useStyleSelection } from '../hooks/useStyleSelection';

const FEATURED_STYLE_COUNT = 5;

export function StyleSection(): ReactElement {
  const catalog = useCatalog();
  const hasPro = useHasPro();
  const requireProAccess = useRequireProAccess();
  const { config, updateConfig } = useSetupDraft();
  const getStyleOption = useStyleSelection();

  const allStyles = [...catalog.styles.values()];
  const newestCustomStyles = listCustomRecords(catalog.styles).slice(-FEATURED_STYLE_COUNT);
  const shownStyles = allStyles.filter(
    (style, styleIndex) =>
      styleIndex < FEATURED_STYLE_COUNT ||
      newestCustomStyles.includes(style) ||
      config.styleIds.includes(style.id),
  );

  function renderChip(style: FightingStyle): ReactElement {
    const { availability, isSelected, onPress } = getStyleOption(style);
    if (availability === 'locked')
      return (
        <Chip
          key={style.id}
          label={style.name}
          icon={Lock}
          unavailableReason="locked"
          onPress={onPress}
        />
      );
    if (availability === 'invalid')
      return (
        <Chip
          key={style.id}
          label={`${style.name} (empty)`}
          icon={Pencil}
          unavailableReason="edit"
          onPress={onPress}
        />
      );
    return (
      <Chip
        key={style.id}
        role="checkbox"
        label={style.name}
        icon={isSelected ? Check : undefined}
        isChecked={isSelected}
        onPress={onPress}
      />
    );
  }

  return (
    <Section
      title="Styles"
      action={{ label: `All ${allStyles.length}`, onPress: () => router.navigate('/setup/styles') }}
    >
      <ChipGrid>
        {shownStyles.map(renderChip)}
        <Chip
          label="New style"
          icon={hasPro ? Plus : Lock}
          unavailableReason={hasPro ? undefined : 'locked'}
          onPress={() => {
            if (requireProAccess('customization')) router.navigate('/styles/edit');
          }}
        />
      </ChipGrid>
      <RowCard>
        <SwitchRow
          title="Freestyle"
          subtitle="Random combos of the basics"
          isOn={config.freestyle}
          onChange={(freestyle) => updateConfig({ freestyle })}
        />
      </RowCard>
    </Section>
  );
}
