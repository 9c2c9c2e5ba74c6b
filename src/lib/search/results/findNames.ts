import { groupBy } from 'es-toolkit/array';

import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import type { ListedResource, PageQuery } from '@/lib/catalog/queryTypes';

import { isSearchable } from '../normalizeQuery';
import type { SearchPlan } from '../searchPlan';
import { listCapitalizedWords } from '../text/acronyms';
import { TOPICS } from '../vocabulary/topics';

const NAME_QUERY = { scope: 'anywhere', limit: 10 } as const;
const MAX_OFFICE_COUNT = 100;

/** A phrase in this many names is an organization with several offices. */
const MIN_OFFICE_COUNT = 3;

interface NameMatches {
  items: ListedResource[];
  /** True if the query means these names alone, and no danger, need or town. */
  isOnlyMeaning: boolean;
}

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

/** Returns true if the query, which is the whole name of `items`, means nothing else. */
function isOnlyName(items: ListedResource[], plan: SearchPlan): boolean {
  const { allWords, nameWords, isKeyword } = plan.text;
  if (isKeyword || (allWords.length === 1 && plan.isLocationCertain)) {
    return false;
  }
  return plan.isDanger
    ? !items.some(({ resource }) => resource.categoryIds.includes('emergency'))
    : !plan.isNeedCertain || nameWords.length + plan.locations.length > 0;
}

/** `items` have the query as a part of their name. A name in the query's town yields to the town. */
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
    ? items.length >= MIN_OFFICE_COUNT
    : text.allWords.length > 1 || topicIds.length === 0;
  return { items, isOnlyMeaning };
}

/** Resolves with the resources whose name is the query, has it as an acronym, or has its words in order. */
export async function findNames(
  repository: CatalogRepository,
  plan: SearchPlan,
  context: PageQuery['context'],
): Promise<NameMatches> {
  const { allWords, nameWords, acronym, isKeyword } = plan.text;
  const wholeName = allWords.map(({ text }) => text).join(' ');
  const listMatches = (query: Partial<PageQuery>): Promise<ListedResource[]> =>
    repository.listResources({ ...NAME_QUERY, context, ...query });

  // Some clinic in another state is named "Dental Clinic".
  const wholeNames = (await listMatches({ criteria: { wholeName } })).filter(
    ({ distanceMiles }) =>
      !isKeyword || (distanceMiles ?? 0) <= context.radiusMiles,
  );
  if (wholeNames.length > 0) {
    return { items: wholeNames, isOnlyMeaning: isOnlyName(wholeNames, plan) };
  }

  if (acronym !== null && !plan.isDanger) {
    const query = { criteria: { acronym }, limit: MAX_OFFICE_COUNT };
    const items = selectOffices(await listMatches(query), acronym);
    if (items.length > 0) {
      return { items, isOnlyMeaning: !plan.isLocationCertain };
    }
  }

  const isPhrase =
    allWords.filter(isSearchable).length > 1 &&
    (nameWords.length > 0 || !plan.isNeedCertain);
  const isDistinctive = isPhrase || plan.locations.length > 0;
  const isProperNoun = plan.topicIds.some((id) => TOPICS[id].isProperNoun);
  const isUnderstood = plan.isDanger || isKeyword || plan.isLocationCertain;
  if (isUnderstood || !(isDistinctive || isProperNoun)) {
    return { items: [], isOnlyMeaning: false };
  }
  const scope = isDistinctive ? 'anywhere' : 'local';
  const criteria = { nameWords: allWords, namePart: wholeName };
  return checkPartialNames(await listMatches({ scope, criteria }), plan);
}

/** Returns the plan that reads every word of the query as a part of a name. */
export function createNamePlan(plan: SearchPlan): SearchPlan {
  const noNeed = { isDanger: false, topicIds: [], guideId: null };
  const text = { ...plan.text, contentWords: plan.text.allWords };
  return { ...plan, ...noNeed, locations: [], correctedQuery: null, text };
}
