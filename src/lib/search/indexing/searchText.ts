import type { Steps } from '@/lib/async/steps';
import type { Resource } from '@/lib/catalog/types';
import type { Language } from '@/lib/i18n/languages';
import type { LocalizedText } from '@/lib/i18n/localizedText';
import { mapInSteps } from '@/lib/query/mapInSteps';

import { buildGazetteer, type City, type Gazetteer } from './gazetteer';
import { foldText } from '../text/foldText';

// No phrase matches across a separator, and each sorts before any word.
const FIELD_SEPARATOR = '#';
const NAMES_TERMINATOR = '!';

interface CatalogText {
  /**
   * For each resource: the displayed name, the English name if it differs, the
   * city and the descriptions. Each is folded and has a space on both sides.
   */
  foldedTexts: readonly string[];
  gazetteer: Gazetteer;
}

/** Returns the part of `foldedText` that holds the names. */
export function getNameText(foldedText: string): string {
  return foldedText.slice(0, foldedText.indexOf(NAMES_TERMINATOR));
}

/** Returns the one or two names of `foldedText`, each with a space on both sides. */
export function listNames(foldedText: string): string[] {
  return getNameText(foldedText).split(FIELD_SEPARATOR);
}

function foldTranslations(text: LocalizedText, language: Language): string {
  const translation = text[language];
  return translation === undefined || translation === text.en
    ? foldText(text.en)
    : `${foldText(translation)} ${FIELD_SEPARATOR} ${foldText(text.en)}`;
}

/** Folds the text of `resources` in `language` and English, and collects their cities. */
export function* buildCatalogText(
  resources: readonly Resource[],
  language: Language,
): Steps<CatalogText> {
  const cityBySpelling = new Map<string, City & { field: string }>();

  const foldedTexts = yield* mapInSteps(resources, (resource) => {
    const { name, city: spelling = '', description } = resource;
    let city = cityBySpelling.get(spelling);
    if (city === undefined) {
      const cityName = foldText(spelling);
      const field = ` ${NAMES_TERMINATOR} ${cityName} `;
      city = { name: cityName, resourceCount: 0, field };
      cityBySpelling.set(spelling, city);
    }
    city.resourceCount += 1;

    const text = ' ' + foldTranslations(name, language) + city.field;
    return description === undefined
      ? text
      : `${text}${FIELD_SEPARATOR} ${foldTranslations(description, language)} `;
  });

  yield;
  return {
    foldedTexts,
    gazetteer: buildGazetteer(Array.from(cityBySpelling.values())),
  };
}
