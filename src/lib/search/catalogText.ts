import type { Steps } from '@/lib/async/steps';
import type { Resource } from '@/lib/catalog/types';
import type { Language } from '@/lib/i18n/languages';
import type { LocalizedText } from '@/lib/i18n/localizedText';
import { mapInSteps } from '@/lib/query/sortInSteps';

import { buildGazetteer, type Gazetteer } from './locationMatch';
import { foldText } from './text/foldText';

/** Stands between fields, so that no phrase matches across two of them. */
export const FIELD_SEPARATOR = ' | ';

/** A resource's folded text. Each string begins and ends with a space. */
export interface ResourceText {
  resource: Resource;
  /** The displayed name, then the English one if they differ. */
  nameText: string;
  /** The names, the city and the descriptions. */
  fullText: string;
}

export interface CatalogText {
  resourceTexts: ResourceText[];
  gazetteer: Gazetteer;
}

function foldTranslations(text: LocalizedText, language: Language): string {
  const translation = text[language];
  return translation === undefined || translation === text.en
    ? foldText(text.en)
    : foldText(translation) + FIELD_SEPARATOR + foldText(text.en);
}

/** Folds the searchable text of `resources` in `language` and English. */
export function* foldCatalogText(
  resources: readonly Resource[],
  language: Language,
): Steps<CatalogText> {
  const foldedCityByCity = new Map<string, string>();
  const resourceCountByCity = new Map<string, number>();

  function addCity(city: string): string {
    const foldedCity = foldedCityByCity.get(city) ?? foldText(city);
    foldedCityByCity.set(city, foldedCity);
    resourceCountByCity.set(
      foldedCity,
      (resourceCountByCity.get(foldedCity) ?? 0) + 1,
    );
    return foldedCity;
  }

  const resourceTexts = yield* mapInSteps(resources, (resource) => {
    const { name, city, description } = resource;
    const names = foldTranslations(name, language);
    let fields = names;
    if (city !== undefined) {
      fields += FIELD_SEPARATOR + addCity(city);
    }
    if (description !== undefined) {
      fields += FIELD_SEPARATOR + foldTranslations(description, language);
    }
    return { resource, nameText: ` ${names} `, fullText: ` ${fields} ` };
  });

  const gazetteer = yield* buildGazetteer(resourceCountByCity);
  return { resourceTexts, gazetteer };
}
