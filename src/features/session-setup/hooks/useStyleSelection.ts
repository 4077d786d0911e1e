import { router } from 'expo-router';

import { openPaywall, useHasPro } from '@/features/billing';
import type { FightingStyle } from '@/features/catalog';
import { toggleItem } from '@/shared/utils/collections';

import { getStyleAvailability, type StyleAvailability } from '../domain/restrictConfig';
import { useSetupDraft } from './useSetupDraft';

type StyleOption = { availability: StyleAvailability; isSelected: boolean; onPress: () => void };

/** Returns a function that gives a style's state in Setup and what pressing it does. */
export function useStyleSelection(): (style: FightingStyle) => StyleOption {
  const { config, updateConfig } = useSetupDraft();
  const hasPro = useHasPro();

  return function getStyleOption(style) {
    const availability = getStyleAvailability(style, hasPro);
    return {
      availability,
      isSelected: config.styleIds.includes(style.id),
      onPress() {
        if (availability === 'available')
          updateConfig({ styleIds: toggleItem(config.styleIds, style.id) });
        else if (availability === 'locked') openPaywall('styles');
        else router.navigate({ pathname: '/styles/edit', params: { styleId: style.id } });
      },
    };
  };
}
