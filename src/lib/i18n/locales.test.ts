import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES, LOCALES } from './languages';

const LOCALES_DIRECTORY = path.join(__dirname, 'locales');
const SOURCE_DIRECTORY = path.join(__dirname, '../..');
const FILE_NAMES = readdirSync(path.join(LOCALES_DIRECTORY, 'en'), {
  recursive: true,
}).filter(
  (fileName) =>
    fileName.endsWith('.json') &&
    !/^(vocabulary|lexicon|townNames)/.test(fileName),
);
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

/** Arabic writes these counts as words. */
const COUNT_AS_WORD_PATTERN = /_(zero|one|two)$/;

function flattenMessages(messages, keyPrefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenMessages(value, `${keyPrefix}${name}.`),
  );
}

/** Returns a Map from each dotted key to its text. */
function readMessages(language, fileName) {
  const text = readFileSync(
    path.join(LOCALES_DIRECTORY, language, fileName),
    'utf8',
  );
  return new Map(flattenMessages(JSON.parse(text)));
}

function listPlaceholders(text, key) {
  return Array.from(text.matchAll(/{{(\w+)/g), ([, name]) => name)
    .filter((name) => name !== 'count' || !COUNT_AS_WORD_PATTERN.test(key))
    .sort();
}

function readSourceText() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .map((filePath) =>
      readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'),
    )
    .join('\n');
}

describe.each(
  LANGUAGES.flatMap((language) =>
    FILE_NAMES.map((fileName) => [language, fileName]),
  ),
)('%s/%s', (language, fileName) => {
  const englishMessages = readMessages('en', fileName);
  const messages = readMessages(language, fileName);

  it("has the English keys, with each of the language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(
      LOCALES[language].intlTag,
    ).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      pluralCategories.map((form) =>
        key.replace(PLURAL_SUFFIX_PATTERN, `_${form}`),
      ),
    );

    expect(new Set(messages.keys())).toEqual(new Set(expectedKeys));
  });

  it('has the English placeholders', () => {
    for (const [key, text] of messages) {
      const englishText = englishMessages.get(
        key.replace(PLURAL_SUFFIX_PATTERN, '_other'),
      );

      expect([key, ...listPlaceholders(text, key)]).toEqual([
        key,
        ...listPlaceholders(englishText, key),
      ]);
    }
  });

  it('has no blank text, malformed placeholder or "undefined"', () => {
    const invalidMessages = [...messages].filter(([, text]) =>
      /^\s*$|[{}]|undefined/.test(
        text.replace(/{{\w+(, (lowercase|number))?}}/g, 'value'),
      ),
    );

    expect(invalidMessages).toEqual([]);
  });
});

it('has no key that the source does not use', () => {
  const sourceText = readSourceText();
  // A template such as `catalog.phases.${phase}` uses every key that it can produce.
  const keyPatterns = sourceText
    .match(/(?<=`)\w+\.[\w.]*\${[^`]*(?=`)/g)
    .map((template) => new RegExp(`^${template.replace(/\${.*?}/g, '\\w+')}$`));

  const unusedKeys = flattenMessages(LOCALES.en.loadTexts().messages)
    .map(([key]) => key.replace(PLURAL_SUFFIX_PATTERN, ''))
    .filter((key) => !sourceText.includes(key))
    .filter((key) => !keyPatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
