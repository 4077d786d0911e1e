import { hasPoses } from '@/shared/ui/figure/motions';

import combinations from './combinations.json';
import fightingStyles from './fightingStyles.json';
import levels from './levels.json';
import techniqueGroups from './techniqueGroups.json';
import techniques from './techniques.json';
import transitions from './transitions.json';

type CatalogEntry = { id: string; isPro: boolean };

const libraryEntries = [...techniques, ...combinations];
const styleEntries = fightingStyles.flatMap((style) => style.entries);
const stepTechniqueIds = combinations.flatMap(({ steps }) => steps.map((step) => step.techniqueId));
const libraryProse = [
  ...libraryEntries.flatMap((entry) => [entry.purpose, ...entry.howTo, ...entry.mistakes]),
  ...techniques.map((technique) => technique.padHolderTip),
];

function getIds(entries: { id: string }[]): string[] {
  return entries.map((entry) => entry.id);
}

function getFreeIds(entries: CatalogEntry[]): string[] {
  return getIds(entries.filter((entry) => !entry.isPro));
}

function getRefIds(refType: 'technique' | 'combination'): string[] {
  return styleEntries.filter((entry) => entry.refType === refType).map((entry) => entry.refId);
}

function getStyleRefIds(styleId: string): string[] {
  return fightingStyles
    .filter((style) => style.id === styleId)
    .flatMap((style) => style.entries.map((entry) => entry.refId));
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function findMissing(values: string[], allowedValues: string[]): string[] {
  return values.filter((value) => !allowedValues.includes(value));
}

function isInRange(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

function splitSentences(text: string): string[] {
  return text.split(/(?<=[.!?])\s+/);
}

describe('counts', () => {
  test.each([
    { label: 'techniques', entries: techniques, expectedCount: 35 },
    { label: 'combinations', entries: combinations, expectedCount: 48 },
    { label: 'fighting styles', entries: fightingStyles, expectedCount: 18 },
    { label: 'levels', entries: levels, expectedCount: 10 },
    { label: 'free techniques', entries: getFreeIds(techniques), expectedCount: 10 },
    { label: 'free combinations', entries: getFreeIds(combinations), expectedCount: 8 },
    { label: 'two_piece entries', entries: getStyleRefIds('two_piece'), expectedCount: 21 },
  ])('there are $expectedCount $label', ({ entries, expectedCount }) => {
    expect(entries).toHaveLength(expectedCount);
  });
});

describe.each([
  { label: 'techniques and combinations', entries: libraryEntries },
  { label: 'fighting styles', entries: fightingStyles },
  { label: 'technique groups', entries: techniqueGroups },
])('$label', ({ entries }) => {
  test('have unique ids', () => {
    expect(findDuplicates(getIds(entries))).toEqual([]);
  });

  test('have unique names, ignoring case', () => {
    expect(findDuplicates(entries.map((entry) => entry.name.toLowerCase()))).toEqual([]);
  });
});

describe('references', () => {
  test.each([
    { label: 'combination step', ids: stepTechniqueIds },
    { label: 'technique entry of a style', ids: getRefIds('technique') },
    { label: 'level', ids: levels.map((level) => level.techniqueId) },
    { label: 'transition', ids: Object.entries(transitions).flat(2) },
    {
      label: 'name override',
      ids: techniqueGroups.flatMap((group) => Object.keys(group.nameOverrides)),
    },
  ])('every $label refers to an existing technique', ({ ids }) => {
    expect(findMissing(ids, getIds(techniques))).toEqual([]);
  });

  test('every combination entry of a style refers to an existing combination', () => {
    expect(findMissing(getRefIds('combination'), getIds(combinations))).toEqual([]);
  });

  test('every technique has poses', () => {
    expect(getIds(techniques).filter((id) => !hasPoses(id))).toEqual([]);
  });

  test('every combination is an entry of a style', () => {
    expect(findMissing(getIds(combinations), getRefIds('combination'))).toEqual([]);
  });

  test('every technique is an entry of a style or a step of a combination', () => {
    const usedIds = [...getRefIds('technique'), ...stepTechniqueIds];
    expect(findMissing(getIds(techniques), usedIds)).toEqual([]);
  });
});

describe('combinations', () => {
  test('have 2 to 6 steps', () => {
    expect(combinations.filter(({ steps }) => !isInRange(steps.length, 2, 6))).toEqual([]);
  });

  test('have unique step sequences', () => {
    const sequences = combinations.map(({ steps }) => steps.map((step) => step.techniqueId).join());
    expect(findDuplicates(sequences)).toEqual([]);
  });

  test('have names of 1 to 30 characters', () => {
    expect(combinations.filter(({ name }) => !isInRange(name.length, 1, 30))).toEqual([]);
  });
});

describe('fighting styles', () => {
  test('have integer weights from 1 to 5', () => {
    expect(styleEntries.filter(({ weight }) => !isInRange(weight, 1, 5))).toEqual([]);
  });

  test('have descriptions of 1 to 60 characters', () => {
    const descriptions = fightingStyles.map((style) => style.description);
    expect(descriptions.filter((text) => !isInRange(text.length, 1, 60))).toEqual([]);
  });

  test('beginner is the only free style', () => {
    expect(getFreeIds(fightingStyles)).toEqual(['beginner']);
  });

  test('beginner contains exactly the free techniques and combinations', () => {
    expect(getStyleRefIds('beginner')).toEqual(getFreeIds(libraryEntries));
  });

  test('two_piece contains exactly the two-step combinations', () => {
    const twoStepCombinations = combinations.filter(({ steps }) => steps.length === 2);
    expect(getStyleRefIds('two_piece')).toEqual(getIds(twoStepCombinations));
  });
});

describe('levels', () => {
  test('are numbered 1 to 10 in order', () => {
    expect(levels.map(({ level }) => level)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test('have introductions of 1 to 130 characters', () => {
    expect(levels.filter((level) => !isInRange(level.introduction.length, 1, 130))).toEqual([]);
  });

  test.each(levels)('level $level names its technique in the second sentence', (level) => {
    const technique = techniques.find(({ id }) => id === level.techniqueId);
    expect(splitSentences(level.introduction)[1]).toBe(`The ${technique?.name.toLowerCase()}.`);
  });

  test.each(levels)('level $level has no side word after the technique name', (level) => {
    const instructions = splitSentences(level.introduction).slice(2).join(' ');
    expect(instructions).not.toMatch(/\b(lead|rear|left|right)\b/i);
  });
});

describe('library prose', () => {
  test('every purpose has 1 or 2 sentences', () => {
    const purposes = libraryEntries.map((entry) => entry.purpose);
    expect(purposes.filter((text) => splitSentences(text).length > 2)).toEqual([]);
  });

  test('every entry has 3 to 5 howTo steps', () => {
    expect(libraryEntries.filter(({ howTo }) => !isInRange(howTo.length, 3, 5))).toEqual([]);
  });

  test('every entry has 2 or 3 mistakes', () => {
    expect(libraryEntries.filter(({ mistakes }) => !isInRange(mistakes.length, 2, 3))).toEqual([]);
  });

  test('every text starts with a capital letter and ends with a full stop', () => {
    expect(libraryProse.filter((text) => !/^[A-Z].+\.$/.test(text))).toEqual([]);
  });

  test('no sentence occurs twice', () => {
    expect(findDuplicates(libraryProse.flatMap(splitSentences))).toEqual([]);
  });

  test('no text contains "left" or "right"', () => {
    expect(libraryProse.filter((text) => /\b(left|right)\b/i.test(text))).toEqual([]);
  });
});
