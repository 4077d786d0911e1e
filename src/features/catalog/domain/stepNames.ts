import type { SideTerminology } from '@/features/preferences';

import type { Catalog, Step, TechniqueGroup } from './catalog';
import { getTechnique } from './catalogLookup';

export type SideOptions = { sideTerminology: SideTerminology; southpaw: boolean };

const SIDE_WORD_PATTERN = /\b(lead|rear|left|right)\b/gi;
const LEFT_RIGHT_WORDS: Record<string, string> = { lead: 'left', rear: 'right' };
const OPPOSITE_WORDS: Record<string, string> = {
  lead: 'rear',
  rear: 'lead',
  left: 'right',
  right: 'left',
};

function copyLetterCase(source: string, word: string): string {
  if (source === source.toUpperCase()) return word.toUpperCase();
  if (source === source.toLowerCase()) return word;
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Converts each side word to the terminology and then, for a southpaw, to its opposite. */
export function convertSideWords(text: string, { sideTerminology, southpaw }: SideOptions): string {
  return text.replace(SIDE_WORD_PATTERN, (match) => {
    let word = match.toLowerCase();
    if (sideTerminology === 'leftRight') word = LEFT_RIGHT_WORDS[word] ?? word;
    if (southpaw) word = OPPOSITE_WORDS[word] ?? word;
    return copyLetterCase(match, word);
  });
}

/** A name in capitals, such as "CK", keeps its case. */
function lowerFirstLetter(name: string): string {
  return name === name.toUpperCase() ? name : name.charAt(0).toLowerCase() + name.slice(1);
}

const UNCHANGED_SIDES: SideOptions = { sideTerminology: 'leadRear', southpaw: false };

/** A step's name in `group`, or its standard name when there is no group. */
export function getStepName(
  catalog: Catalog,
  step: Step,
  group?: TechniqueGroup,
  sideOptions = UNCHANGED_SIDES,
): string {
  const technique = getTechnique(catalog, step.techniqueId);
  const name = group?.techniqueNames[technique.id] ?? technique.name;
  if (technique.side !== 'none') return convertSideWords(name, sideOptions);
  if (step.sideOverride === undefined) return name;
  const sideWord = convertSideWords(step.sideOverride === 'lead' ? 'Lead' : 'Rear', sideOptions);
  return `${sideWord} ${lowerFirstLetter(name)}`;
}

export function getStepNames(
  catalog: Catalog,
  steps: readonly Step[],
  group?: TechniqueGroup,
): string[] {
  return steps.map((step) => getStepName(catalog, step, group));
}

/** The steps in gym shorthand, such as "1-2-LK". */
export function getStepsCode(catalog: Catalog, steps: readonly Step[]): string {
  return steps.map((step) => getTechnique(catalog, step.techniqueId).code).join('-');
}
