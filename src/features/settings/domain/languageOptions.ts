const LANGUAGE_NAMES: Record<string, string> = {
  ar: 'Arabic',
  bg: 'Bulgarian',
  bn: 'Bengali',
  ca: 'Catalan',
  cs: 'Czech',
  cy: 'Welsh',
  da: 'Danish',
  de: 'German',
  el: 'Greek',
  en: 'English',
  es: 'Spanish',
  et: 'Estonian',
  fi: 'Finnish',
  fil: 'Filipino',
  fr: 'French',
  he: 'Hebrew',
  hi: 'Hindi',
  hr: 'Croatian',
  hu: 'Hungarian',
  id: 'Indonesian',
  it: 'Italian',
  ja: 'Japanese',
  km: 'Khmer',
  ko: 'Korean',
  ms: 'Malay',
  nb: 'Norwegian',
  nl: 'Dutch',
  pl: 'Polish',
  pt: 'Portuguese',
  ro: 'Romanian',
  ru: 'Russian',
  sk: 'Slovak',
  sl: 'Slovenian',
  sr: 'Serbian',
  sv: 'Swedish',
  ta: 'Tamil',
  th: 'Thai',
  tr: 'Turkish',
  uk: 'Ukrainian',
  ur: 'Urdu',
  vi: 'Vietnamese',
  yue: 'Cantonese',
  zh: 'Chinese',
};

const DEFAULT_LANGUAGE_TAG = 'en';

/** "English (GB)" for "en-GB". Hermes has no `Intl.DisplayNames`, so an unlisted tag stays as is. */
export function formatLanguage(languageTag: string): string {
  const [language = '', ...subtags] = languageTag.split('-');
  const name = LANGUAGE_NAMES[language];
  if (name === undefined) return languageTag;
  return subtags.length > 0 ? `${name} (${subtags.join(', ')})` : name;
}

/** The default, the selected and the installed languages: English first, then by name. */
export function listLanguageOptions(
  installedTags: readonly string[],
  selectedTag: string,
): { value: string; title: string }[] {
  const getEnglishRank = (tag: string): number =>
    Number(tag.split('-')[0] === DEFAULT_LANGUAGE_TAG);
  return [...new Set([DEFAULT_LANGUAGE_TAG, selectedTag, ...installedTags])]
    .map((value) => ({ value, title: formatLanguage(value) }))
    .sort(
      (first, second) =>
        getEnglishRank(second.value) - getEnglishRank(first.value) ||
        first.title.localeCompare(second.title),
    );
}
