import type { Steps } from '@/lib/async/steps';
import type { Resource } from '@/lib/catalog/types';
import type { Language } from '@/lib/i18n/languages';
import type { LocalizedText } from '@/lib/i18n/localizedText';
import { mapInSteps } from '@/lib/query/sortInSteps';

import { buildGazetteer, type Gazetteer } from './locationMatch';
import { getResourceMask, type ServiceMask } from './serviceMask';
import { foldText } from './text/foldText';

/** Stands between fields, so that no phrase matches across two of them. Sorts before any word. */
export const FIELD_SEPARATOR = '#';

/** What search reads of a resource. Each field of the text is folded and has a space on both sides. */
export interface SearchRecord extends ServiceMask {
  resource: Resource;
  /** The displayed name, the English name if it differs, the city and the descriptions. */
  fullText: string;
  /** The length of the part of `fullText` that holds the names. */
  nameLength: number;
}

export function getNameText({ fullText, nameLength }: SearchRecord): string {
  return fullText.slice(0, nameLength);
}

interface City {
  name: string;
  /** What follows the names in `fullText`. */
  field: string;
  resourceCount: number;
}

function foldTranslations(text: LocalizedText, language: Language): string {
  const translation = language === 'en' ? undefined : text[language];
  return translation === undefined || translation === text.en
    ? foldText(text.en)
    : `${foldText(translation)} ${FIELD_SEPARATOR} ${foldText(text.en)}`;
}

/** Folds the text of `resources` in `language` and English, and collects their cities. */
export function* buildSearchRecords(
  resources: readonly Resource[],
  language: Language,
): Steps<{ records: SearchRecord[]; gazetteer: Gazetteer }> {
  const cities = new Map<string, City>();

  function addCity(spelling: string): string {
    let city = cities.get(spelling);
    if (city === undefined) {
      const name = foldText(spelling);
      city = {
        name,
        field: ' ' + FIELD_SEPARATOR + ' ' + name + ' ',
        resourceCount: 0,
      };
      cities.set(spelling, city);
    }
    city.resourceCount += 1;
    return city.field;
  }

  const records = yield* mapInSteps(resources, (resource) => {
    const { name, city, description } = resource;
    const { lowBits, highBits } = getResourceMask(resource);
    const names = foldTranslations(name, language);
    let fullText = ' ' + names + (city === undefined ? ' ' : addCity(city));
    if (description !== undefined) {
      fullText += `${FIELD_SEPARATOR} ${foldTranslations(description, language)} `;
    }
    return {
      resource,
      fullText,
      nameLength: names.length + 2,
      lowBits,
      highBits,
    };
  });

  const resourceCountByCity = new Map<string, number>();
  cities.forEach(({ name, resourceCount }) => {
    resourceCountByCity.set(
      name,
      (resourceCountByCity.get(name) ?? 0) + resourceCount,
    );
  });
  yield;
  return { records, gazetteer: buildGazetteer(resourceCountByCity) };
}
