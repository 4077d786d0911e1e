export const TECHNIQUE_CATEGORIES = [
  'punch',
  'kick',
  'knee',
  'elbow',
  'clinch',
  'defense',
  'feint',
] as const;
export type TechniqueCategory = (typeof TECHNIQUE_CATEGORIES)[number];

export const CATEGORY_LABELS: Record<TechniqueCategory, { singular: string; plural: string }> = {
  punch: { singular: 'Punch', plural: 'Punches' },
  kick: { singular: 'Kick', plural: 'Kicks' },
  knee: { singular: 'Knee', plural: 'Knees' },
  elbow: { singular: 'Elbow', plural: 'Elbows' },
  clinch: { singular: 'Clinch', plural: 'Clinch' },
  defense: { singular: 'Defence', plural: 'Defence' },
  feint: { singular: 'Feint', plural: 'Feints' },
};

export const STANDARD_GROUP_ID = 'standard_names';
export const BEGINNER_STYLE_ID = 'beginner';

type Side = 'lead' | 'rear';

export type Instructions = { purpose: string; howTo: string[]; mistakes: string[] };

export type Technique = Instructions & {
  id: string;
  /** The name in the standard group. */
  name: string;
  code: string;
  category: TechniqueCategory;
  side: Side | 'none';
  thaiName: string | null;
  padHolderTip: string;
  isPro: boolean;
};

export type Step = { techniqueId: string; sideOverride?: Side };

/** A user's combination has empty instructions. */
export type Combination = Instructions & {
  id: string;
  name: string;
  steps: Step[];
  builtIn: boolean;
  isPro: boolean;
  createdAt: string;
};

export type TechniqueGroup = {
  id: string;
  name: string;
  builtIn: boolean;
  sourceGroupId: string | null;
  /** The group's name for each technique, by technique id. */
  techniqueNames: Record<string, string>;
  createdAt: string;
};

export type EntryRef = { refType: 'technique' | 'combination'; refId: string };

export type StyleEntry = EntryRef & {
  weight: number;
  /** The group whose names the entry is spoken with. Null selects the user's callout group. */
  groupId: string | null;
};

/** A style with no entries is invalid: deleting a group or a combination emptied it. */
export type FightingStyle = {
  id: string;
  name: string;
  description: string;
  entries: StyleEntry[];
  builtIn: boolean;
  isPro: boolean;
  createdAt: string;
  updatedAt: string;
};

/** Each map is keyed by id, with built-in records first and the user's in order of creation. */
export type Catalog = {
  techniques: ReadonlyMap<string, Technique>;
  combinations: ReadonlyMap<string, Combination>;
  groups: ReadonlyMap<string, TechniqueGroup>;
  styles: ReadonlyMap<string, FightingStyle>;
};
