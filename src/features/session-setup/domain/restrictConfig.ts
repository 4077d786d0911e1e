import { BEGINNER_STYLE_ID, type Catalog, type FightingStyle } from '@/features/catalog';

import { listScheduleFeatures } from './configText';
import { collectStyleEntries } from './poolEntries';
import { DEFAULT_SESSION_CONFIG, type SessionConfig } from './sessionConfig';

export type StyleAvailability = 'available' | 'locked' | 'invalid';

export function getStyleAvailability(style: FightingStyle, hasPro: boolean): StyleAvailability {
  if (style.isPro && !hasPro) return 'locked';
  return style.entries.length === 0 ? 'invalid' : 'available';
}

function listProOptions(config: SessionConfig): string[] {
  return [
    config.betweenCallouts && 'between callouts',
    config.calisthenics && 'calisthenics',
    listScheduleFeatures(config.roundSchedule).length > 0 && 'round schedule',
  ].filter((option) => option !== false);
}

export type RestrictedConfig = {
  config: SessionConfig;
  /** Tells the user what was dropped. Null when nothing was. */
  notice: string | null;
};

/** Drops each locked, deleted or invalid style and each locked option from `config`. */
export function restrictConfig(
  config: SessionConfig,
  catalog: Catalog,
  hasPro: boolean,
): RestrictedConfig {
  const styleIds: string[] = [];
  const lockedNames: string[] = [];
  const sentences = new Set<string>();

  for (const styleId of config.styleIds) {
    const style = catalog.styles.get(styleId);
    const availability = style && getStyleAvailability(style, hasPro);
    if (!style) sentences.add('A style in this setup was deleted.');
    else if (availability === 'invalid') sentences.add(`“${style.name}” is empty.`);
    else if (availability === 'locked') lockedNames.push(style.name);
    else styleIds.push(styleId);
  }

  if (!hasPro) lockedNames.push(...listProOptions(config));
  if (lockedNames.length > 0) sentences.add(`Skipped without Pro: ${lockedNames.join(', ')}.`);
  if (sentences.size === 0) return { config, notice: null };

  const hasDroppedStyle = styleIds.length < config.styleIds.length;
  const canFallBack = hasDroppedStyle && !styleIds.includes(BEGINNER_STYLE_ID);
  if (canFallBack && collectStyleEntries(catalog, config, styleIds).length === 0) {
    styleIds.push(BEGINNER_STYLE_ID);
    sentences.add('Using Beginner instead.');
  }
  const freeOptions = {
    betweenCallouts: false,
    calisthenics: false,
    roundSchedule: DEFAULT_SESSION_CONFIG.roundSchedule,
  };
  return {
    config: { ...config, styleIds, ...(!hasPro && freeOptions) },
    notice: [...sentences].join(' '),
  };
}
