import { formatLanguage, listLanguageOptions } from './languageOptions';

test.each([
  ['th', 'Thai'],
  ['en-GB', 'English (GB)'],
  ['zh-Hant-TW', 'Chinese (Hant, TW)'],
  ['xx-YY', 'xx-YY'],
])('the tag %s reads "%s"', (languageTag, expectedTitle) => {
  expect(formatLanguage(languageTag)).toBe(expectedTitle);
});

test('English comes first, then the other languages by name', () => {
  const options = listLanguageOptions(['th-TH', 'de-DE', 'nl-NL', 'en-US'], 'en');

  expect(options.map(({ value }) => value)).toEqual(['en', 'en-US', 'nl-NL', 'de-DE', 'th-TH']);
});

test('the selected language is listed after its voice has been removed', () => {
  expect(listLanguageOptions([], 'th-TH').map(({ value }) => value)).toEqual(['en', 'th-TH']);
});
