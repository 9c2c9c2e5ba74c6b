import { compact, groupBy } from 'es-toolkit/array';

import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import type { QueryContext, SearchCriteria } from '@/lib/catalog/queryTypes';
import type { Resource } from '@/lib/catalog/types';

import { isSearchable } from '../normalizeQuery';
import type { SearchPlan } from '../searchPlan';
import { listCapitalizedWords } from '../text/acronyms';
import { TOPICS } from '../vocabulary/topics';

const MAX_NAME_COUNT = 10;
const MAX_OFFICE_COUNT = 100;

/** A phrase in this many names is an organization with several offices. */
const MIN_OFFICE_COUNT = 3;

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

/** Returns the ways to read the query as a name: whole, as an acronym, or as a part. */
function listCriteria(plan: SearchPlan): SearchCriteria[] {
  const { allWords, nameWords, acronym, isOneTerm } = plan.text;
  const wholeName = allWords.map(({ text }) => text).join(' ');
  const isPhrase = allWords.filter(isSearchable).length > 1 && !isOneTerm;
  const mayBePart =
    (isPhrase && (nameWords.length > 0 || !plan.isNeedCertain)) ||
    (plan.locations.length > 0 && !plan.isLocationCertain) ||
    plan.topicIds.some((id) => TOPICS[id].isProperNoun);
  const asPart = mayBePart && { nameWords: allWords, namePart: wholeName };
  const others = compact([acronym !== null && { acronym }, asPart]);
  return [{ wholeName }, ...(plan.isDanger ? [] : others)];
}

/** Returns true if the query means only the `resources` that met `criteria`, and no danger, need or town. */
function isOnlyMeaning(
  resources: Resource[],
  criteria: SearchCriteria,
  { isDanger, isNeedCertain, isLocationCertain, locations, text }: SearchPlan,
): boolean {
  if (criteria.wholeName !== undefined) {
    const hasOtherMeaning = isDanger
      ? resources.some(({ categoryIds }) => categoryIds.includes('emergency'))
      : isNeedCertain && text.nameWords.length + locations.length === 0;
    return !text.isOneTerm && !hasOtherMeaning;
  }
  if (criteria.acronym !== undefined || locations.length > 0) {
    return !isLocationCertain;
  }
  // "Somali" also asks for the community centers whose names do not say so.
  return isNeedCertain ? resources.length >= MIN_OFFICE_COUNT : !text.isOneTerm;
}

/** Returns the plan that reads every word of the query as a part of a name. */
function createNamePlan(plan: SearchPlan): SearchPlan {
  const noNeed = { isDanger: false, topicIds: [], guideId: null };
  const text = { ...plan.text, contentWords: plan.text.allWords };
  return { ...plan, ...noNeed, locations: [], correctedQuery: null, text };
}

/** Resolves with the resources that the query names, and the plan for the other results. */
export async function findNames(
  repository: CatalogRepository,
  plan: SearchPlan,
  context: QueryContext,
): Promise<{ resources: Resource[]; plan: SearchPlan }> {
  const { text, locations, isLocationCertain } = plan;
  // Some clinic in another state is named "Dental Clinic", or "Richmond Area Clinic".
  const isLocal =
    text.isOneTerm || (isLocationCertain && !text.contentWords[0]);
  const maxMiles = isLocal && !text.acronym ? context.radiusMiles : Infinity;

  for (const criteria of listCriteria(plan)) {
    const { acronym, namePart } = criteria;
    const limit = acronym ? MAX_OFFICE_COUNT : MAX_NAME_COUNT;
    const query = { scope: 'anywhere', context, criteria, limit } as const;
    const matches = (await repository.listResources(query))
      .filter(({ distanceMiles }) => (distanceMiles ?? 0) <= maxMiles)
      .map(({ resource }) => resource);
    const resources = acronym ? selectOffices(matches, acronym) : matches;
    // A small town yields to a part of a name, unless the name is in that town.
    const [town] = namePart && !isLocationCertain ? locations : [];
    const isInTown = town && resources.some(({ city }) => city === town.city);
    if (resources.length > 0 && !isInTown) {
      const isName = isOnlyMeaning(resources, criteria, plan);
      return { resources, plan: isName ? createNamePlan(plan) : plan };
    }
  }
  return { resources: [], plan };
}
