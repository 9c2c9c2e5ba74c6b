import { moveToFront } from '@/lib/collections/lists';
import { foldText } from '@/lib/search/text/foldText';

import { getEndonym, getLanguageName } from './languageNames';
import { type Language, LANGUAGES, LOCALES } from './languages';

/** Languages that many newcomers to the US speak. A list shows them before the rest. */
const COMMON_LANGUAGE_CODES = [
  ...LANGUAGES,
  ...['ps', 'sw', 'rw', 'uk', 'ru', 'zh', 'vi', 'so', 'my', 'kar', 'ti', 'am'],
];

/** Orders `languageCodes`: those among `likelyCodes`, the common ones, then the rest by their name in `language`. */
export function sortLanguageCodes<Code extends string>(
  languageCodes: readonly Code[],
  likelyCodes: string[],
  language: Language,
): Code[] {
  const collator = new Intl.Collator(LOCALES[language].intlTag);
  const firstCodes = [...likelyCodes, ...COMMON_LANGUAGE_CODES].flatMap(
    (firstCode) => languageCodes.filter((code) => code === firstCode),
  );
  const codesByName = [...languageCodes].sort((codeA, codeB) =>
    collator.compare(
      getLanguageName(codeA, language),
      getLanguageName(codeB, language),
    ),
  );
  return moveToFront(codesByName, firstCodes);
}

/** Returns the `languageCodes` whose own name, English name or name in `language` contains `query`. */
export function filterLanguageCodes<Code extends string>(
  languageCodes: readonly Code[],
  query: string,
  language: Language,
): readonly Code[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') {
    return languageCodes;
  }
  return languageCodes.filter((code) =>
    [
      getEndonym(code),
      getLanguageName(code, 'en'),
      getLanguageName(code, language),
    ].some((name) => foldText(name).includes(foldedQuery)),
  );
}
