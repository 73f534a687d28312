import { type Language, LANGUAGES } from '@/domain/language';
import { createI18n } from '@/i18n/createI18n';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}|\$t\(.*?\)/g;
const REFERENCE_PATTERN = /(?<=\$t\().*?(?=\))/g;

function flattenStrings(group: object, keyPrefix: string): [string, string][] {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenStrings(value, `${keyPrefix}${key}.`),
  );
}

/** The strings that the app loads for `language`, by `namespace:key`. */
function loadStrings(language: Language) {
  const namespaces = createI18n({ language, languageTag: language }).getDataByLanguage(language);
  return new Map(
    Object.entries(namespaces ?? {}).flatMap(([name, group]) => flattenStrings(group, `${name}:`)),
  );
}

function listPlaceholders(text = '') {
  return (text.match(PLACEHOLDER_PATTERN) ?? []).sort();
}

function listBaseKeys(strings: Map<string, string>) {
  return [
    ...new Set([...strings.keys()].map(key => key.replace(PLURAL_SUFFIX_PATTERN, ''))),
  ].sort();
}

function findKeysByText(strings: Map<string, string>, pattern: RegExp) {
  return [...strings].filter(([, text]) => pattern.test(text)).map(([key]) => key);
}

const englishStrings = loadStrings('en');

describe.each(LANGUAGES)('the strings in %s', language => {
  const strings = loadStrings(language);

  test('have exactly the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishStrings.keys()]
      .filter(key => PLURAL_SUFFIX_PATTERN.test(key))
      .flatMap(key =>
        pluralCategories.map(category => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
      );

    const pluralKeys = [...strings.keys()].filter(key => PLURAL_SUFFIX_PATTERN.test(key));

    expect(new Set(pluralKeys)).toEqual(new Set(expectedKeys));
  });

  test('refer with $t only to keys that exist', () => {
    const referencedKeys = [...strings.values()].flatMap(
      text => text.match(REFERENCE_PATTERN) ?? [],
    );

    expect(referencedKeys.filter(key => !strings.has(key))).toEqual([]);
  });

  test('are never empty or padded with spaces', () => {
    expect(findKeysByText(strings, /^$|^\s|\s$/)).toEqual([]);
  });

  test('use typographic quotation marks and apostrophes', () => {
    expect(findKeysByText(strings, /['"]/)).toEqual([]);
  });
});

describe.each(LANGUAGES.filter(language => language !== 'en'))('the %s translation', language => {
  const strings = loadStrings(language);

  test('has exactly the English keys', () => {
    expect(listBaseKeys(strings)).toEqual(listBaseKeys(englishStrings));
  });

  test('keeps each placeholder and $t reference', () => {
    for (const [key, text] of strings) {
      const englishText =
        englishStrings.get(key) ?? englishStrings.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));

      expect({ [key]: listPlaceholders(text) }).toEqual({ [key]: listPlaceholders(englishText) });
    }
  });
});

test('French never breaks a line next to its spaced punctuation', () => {
  expect(findKeysByText(loadStrings('fr'), / [:;?!%»]|« /)).toEqual([]);
});

test('German calls a failed rundown NIO', () => {
  expect(findKeysByText(loadStrings('de'), /NOK/)).toEqual([]);
});
