import { groupBy } from 'es-toolkit/array';

import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import type { SearchArea } from '@/lib/catalog/database/searchQueries';
import { isSearchable } from '@/lib/catalog/database/textIndex';
import type { ListedResource } from '@/lib/catalog/queryTypes';

import type { SearchPlan } from '../searchPlan';
import { listCapitalizedWords } from '../text/acronyms';
import { TOPICS } from '../vocabulary/topics';

const MAX_NAME_COUNT = 10;
const MAX_ACRONYM_MATCH_COUNT = 100;

/** A phrase in this many names is an organization with several offices. */
const MIN_OFFICE_COUNT = 3;

interface NameMatches {
  items: ListedResource[];
  /** True if the query means these names alone, and no danger, need or town. */
  isOnlyMeaning: boolean;
}

const NO_NAMES: NameMatches = { items: [], isOnlyMeaning: false };

/** Returns the offices of the largest organization that `acronym` stands for. */
function selectOffices(
  items: ListedResource[],
  acronym: string,
): ListedResource[] {
  const organizations = Object.values(
    groupBy(items, ({ resource }) => {
      const words = listCapitalizedWords(resource.name.en);
      return words.includes(acronym.toUpperCase())
        ? acronym
        : words.slice(0, acronym.length).join(' ');
    }),
  );
  const maxCount = Math.max(...organizations.map(({ length }) => length));
  return organizations.filter(({ length }) => length === maxCount).flat();
}

function checkWholeNames(
  items: ListedResource[],
  plan: SearchPlan,
): NameMatches {
  const { allWords, nameWords, isKeyword } = plan.text;
  const outranksPlan = plan.isDanger
    ? !items.some(({ resource }) => resource.categoryIds.includes('emergency'))
    : !plan.isNeedCertain || nameWords.length + plan.locations.length > 0;
  const isTown =
    allWords.length === 1 &&
    plan.locations.length > 0 &&
    plan.isLocationCertain;
  return { items, isOnlyMeaning: outranksPlan && !isKeyword && !isTown };
}

function checkPartialNames(
  items: ListedResource[],
  { locations, text, topicIds, isNeedCertain }: SearchPlan,
): NameMatches {
  if (locations.length > 0) {
    const city = locations[0]?.city;
    const isInTown = items.some(({ resource }) => resource.city === city);
    return { items: isInTown ? [] : items, isOnlyMeaning: true };
  }
  // "Somali" also asks for the community centers whose names do not say so.
  const isOnlyMeaning = isNeedCertain
    ? text.nameWords.length > 0 && items.length >= MIN_OFFICE_COUNT
    : text.allWords.length > 1 || topicIds.length === 0;
  return { items, isOnlyMeaning };
}

/** Resolves with the resources whose name is the query, has it as an acronym, or has its words in order. */
export async function findNames(
  repository: CatalogRepository,
  plan: SearchPlan,
  area: SearchArea,
): Promise<NameMatches> {
  const { allWords, nameWords, acronym, isKeyword } = plan.text;
  const name = allWords.map(({ text }) => text).join(' ');
  const { listMatches } = repository;
  const query = { area, range: 'anywhere', limit: MAX_NAME_COUNT } as const;

  // Some clinic in another state is named "Dental Clinic".
  const wholeNames = (await listMatches({ ...query, wholeName: name })).filter(
    ({ distanceMiles }) =>
      !isKeyword || (distanceMiles ?? 0) <= area.radiusMiles,
  );
  if (wholeNames.length > 0) {
    return checkWholeNames(wholeNames, plan);
  }

  if (plan.isDanger) {
    return NO_NAMES;
  }

  const hasTown = plan.locations.length > 0 && plan.isLocationCertain;
  const offices = acronym
    ? await listMatches({ ...query, acronym, limit: MAX_ACRONYM_MATCH_COUNT })
    : [];
  if (acronym && offices.length > 0) {
    return { items: selectOffices(offices, acronym), isOnlyMeaning: !hasTown };
  }

  const isPhrase =
    allWords.filter(isSearchable).length > 1 &&
    (nameWords.length > 0 || !plan.isNeedCertain);
  const isDistinctive = isPhrase || !plan.isLocationCertain;
  const isProperNoun = plan.topicIds.some((id) => TOPICS[id].isProperNoun);
  if (isKeyword || hasTown || !(isDistinctive || isProperNoun)) {
    return NO_NAMES;
  }
  const range = isDistinctive ? 'anywhere' : 'local';
  const phraseQuery = { ...query, nameWords: allWords, namePart: name };
  return checkPartialNames(await listMatches({ ...phraseQuery, range }), plan);
}
