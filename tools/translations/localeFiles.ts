import { flattenObject, intersection, range } from 'es-toolkit';
import { setWith } from 'es-toolkit/compat';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type Language, LOCALES } from '@/lib/i18n/languages';

import type { TextEntry, TextFile } from './types';
import { CellError } from '../catalog/cells/cellError';

/** The files of a language's directory that hold texts, beside those in messages/. */
const TEXT_FILE_NAMES = [
  'picker.json',
  'permissions.json',
  'categories.json',
  'serviceTypes.json',
  'languageNames.json',
];

const PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;

/** Includes a count for every plural form. French and Portuguese have one for millions. */
const SAMPLE_COUNTS = [...range(200), 1_000_000, 2_000_000];

type SourceText = Pick<
  TextEntry,
  'englishText' | 'note' | 'isCountOptional'
> & {
  propertyPath: string;
};

/** Returns each text of a JSON file by its dotted property path. */
function readTexts(filePath: string): Record<string, string> {
  return existsSync(filePath)
    ? flattenObject(JSON.parse(readFileSync(filePath, 'utf8')))
    : {};
}

function listPluralTexts(
  basePath: string,
  englishText: string,
  language: Language,
): SourceText[] {
  const pluralRules = new Intl.PluralRules(LOCALES[language].intlTag);
  const forms = intersection(
    PLURAL_FORMS,
    pluralRules.resolvedOptions().pluralCategories,
  );
  return forms.map((form) => {
    const counts = SAMPLE_COUNTS.filter(
      (count) => pluralRules.select(count) === form,
    );
    return {
      propertyPath: `${basePath}_${form}`,
      englishText,
      note: `Used when the count is ${counts.slice(0, 3).join(', ')}${counts.length > 3 ? '…' : ''}`,
      isCountOptional: counts.length === 1,
    };
  });
}

/** Returns `englishTexts` with the plural forms of `language` in place of the English ones. */
function listSourceTexts(
  englishTexts: Record<string, string>,
  language: Language,
): SourceText[] {
  return Object.entries(englishTexts).flatMap(([propertyPath, englishText]) => {
    const [basePath = '', form] = propertyPath.split(PLURAL_SUFFIX_PATTERN);
    if (form === undefined) {
      return { propertyPath, englishText };
    }
    return form === 'other'
      ? listPluralTexts(basePath, englishText, language)
      : [];
  });
}

/** Expo writes the text to InfoPlist.strings unescaped. */
function validatePermissionText(text: string): void {
  if (/["\\]/.test(text)) {
    throw new CellError('A permission text cannot hold " or \\. Use “ and ”.');
  }
}

function readLocaleFile(
  localesDirectory: string,
  fileName: string,
  language: Language,
): TextFile {
  const filePath = path.join(localesDirectory, language, fileName);
  const translations = readTexts(filePath);
  const englishTexts = readTexts(path.join(localesDirectory, 'en', fileName));
  // A message keeps its key when it moves to another file in messages/.
  const [keyPrefix] = fileName.split(/[./]/);
  const entries = listSourceTexts(englishTexts, language).map((sourceText) => ({
    ...sourceText,
    key: `${keyPrefix}/${sourceText.propertyPath}`,
    translation: translations[sourceText.propertyPath] ?? '',
    validateText:
      keyPrefix === 'permissions' ? validatePermissionText : undefined,
  }));

  return {
    filePath,
    entries,
    formatContent(getText) {
      const content = {};
      for (const entry of entries.filter(getText)) {
        // Without `Object`, a numeric property such as a month's would create an array.
        setWith(content, entry.propertyPath, getText(entry), Object);
      }
      return `${JSON.stringify(content, null, 2)}\n`;
    },
  };
}

/** Reads the JSON files of `language` that hold texts. English decides which files and keys there are. */
export function readLocaleFiles(
  localesDirectory: string,
  language: Language,
): TextFile[] {
  const messageFileNames = readdirSync(
    path.join(localesDirectory, 'en/messages'),
  )
    .filter((name) => name.endsWith('.json'))
    .map((name) => `messages/${name}`);
  return [...messageFileNames, ...TEXT_FILE_NAMES].map((fileName) =>
    readLocaleFile(localesDirectory, fileName, language),
  );
}
