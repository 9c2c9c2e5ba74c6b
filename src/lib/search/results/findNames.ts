import { groupBy } from 'es-toolkit/array';

import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import type { PageQuery, QueryContext } from '@/lib/catalog/queryTypes';
import type { Resource } from '@/lib/catalog/types';

import { isSearchable } from '../normalizeQuery';
import type { SearchPlan } from '../searchPlan';
import { listCapitalizedWords } from '../text/acronyms';
import { TOPICS } from '../vocabulary/topics';

const MAX_NAME_COUNT = 10;
const MAX_OFFICE_COUNT = 100;

/** A phrase in this many names is an organization with several offices. */
const MIN_OFFICE_COUNT = 3;

interface NameMatches {
  resources: Resource[];
  /** True if the query means these names alone, and no danger, need or town. */
  isOnlyMeaning: boolean;
}

/** Returns the offices of the largest organization that `acronym` stands for. */
function selectOffices(resources: Resource[], acronym: string): Resource[] {
  const getOrganizationKey = ({ name }: Resource): string => {
    const words = listCapitalizedWords(name.en);
    const hasAcronym = words.includes(acronym.toUpperCase());
    return hasAcronym ? acronym : words.slice(0, acronym.length).join(' ');
  };
  const organizations = Object.values(groupBy(resources, getOrganizationKey));
  const maxCount = Math.max(...organizations.map(({ length }) => length));
  return organizations.filter(({ length }) => length === maxCount).flat();
}

/** Resolves with the resources whose name is the query, has it as an acronym, or has its words in order. */
export async function findNames(
  repository: CatalogRepository,
  plan: SearchPlan,
  context: QueryContext,
): Promise<NameMatches> {
  const { isDanger, isNeedCertain, isLocationCertain, locations } = plan;
  const { allWords, nameWords, acronym, isOneTerm } = plan.text;
  const wholeName = allWords.map(({ text }) => text).join(' ');
  const isExplained = isNeedCertain && nameWords.length === 0;

  async function listNames(
    criteria: PageQuery['criteria'],
  ): Promise<Resource[]> {
    const limit = criteria?.acronym ? MAX_OFFICE_COUNT : MAX_NAME_COUNT;
    const query = { scope: 'anywhere', context, criteria, limit } as const;
    // Some clinic in another state is named "Dental Clinic".
    const maxMiles = isOneTerm && !acronym ? context.radiusMiles : Infinity;
    return (await repository.listResources(query))
      .filter(({ distanceMiles }) => (distanceMiles ?? 0) <= maxMiles)
      .map(({ resource }) => resource);
  }

  let resources = await listNames({ wholeName });
  if (resources.length > 0 || isDanger) {
    const hasOtherMeaning = isDanger
      ? resources.some(({ categoryIds }) => categoryIds.includes('emergency'))
      : isExplained && locations.length === 0;
    return { resources, isOnlyMeaning: !isOneTerm && !hasOtherMeaning };
  }

  resources = acronym
    ? selectOffices(await listNames({ acronym }), acronym)
    : [];
  if (resources.length > 0) {
    return { resources, isOnlyMeaning: !isLocationCertain };
  }

  const [smallTown] = isLocationCertain ? [] : locations;
  const isPhrase = allWords.filter(isSearchable).length > 1 && !isOneTerm;
  const isProperNoun = plan.topicIds.some((id) => TOPICS[id].isProperNoun);
  if ((isPhrase && !isExplained) || smallTown || isProperNoun) {
    resources = await listNames({ nameWords: allWords, namePart: wholeName });
  }
  // A small town yields to a name, unless the name is in that town.
  if (smallTown !== undefined) {
    const isInTown = resources.some(({ city }) => city === smallTown.city);
    return { resources: isInTown ? [] : resources, isOnlyMeaning: true };
  }
  const outranksNeed = !isNeedCertain || resources.length >= MIN_OFFICE_COUNT;
  const isOnlyMeaning = isPhrase && outranksNeed && !isLocationCertain;
  return { resources, isOnlyMeaning };
}

/** Returns the plan that reads every word of the query as a part of a name. */
export function createNamePlan(plan: SearchPlan): SearchPlan {
  const noNeed = { isDanger: false, topicIds: [], guideId: null };
  const text = { ...plan.text, contentWords: plan.text.allWords };
  return { ...plan, ...noNeed, locations: [], correctedQuery: null, text };
}
