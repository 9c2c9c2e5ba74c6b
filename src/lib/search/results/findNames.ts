import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import type { SearchArea } from '@/lib/catalog/database/searchQueries';
import { isSearchable } from '@/lib/catalog/database/textIndex';
import type { ListedResource } from '@/lib/catalog/queryTypes';
import { servesOrigin } from '@/lib/catalog/resourceScope';

import type { SearchPlan } from '../searchPlan';
import { getTopic } from '../vocabulary/topics';

const MAX_NAME_COUNT = 10;

/** The resources that a query names. */
export interface NameMatches {
  items: ListedResource[];
  /** What the query is of each name. */
  kind: 'whole' | 'phrase' | 'acronym';
}

function isNearby(
  { resource, distanceMiles }: ListedResource,
  area: SearchArea,
): boolean {
  return distanceMiles === null
    ? servesOrigin(resource, area.origin)
    : distanceMiles <= area.radiusMiles;
}

/** Returns where to look for names that have the query as a part, or null if it is no part of a name. */
function getPhraseRange({
  text,
  topicIds,
  isNeedCertain,
  isLocationCertain,
}: SearchPlan): 'local' | 'anywhere' | null {
  const wordCount = text.allWords.filter(isSearchable).length;
  if (text.isKeyword) {
    return null;
  }
  if (
    !isLocationCertain ||
    (wordCount > 1 && (text.nameWords.length > 0 || !isNeedCertain))
  ) {
    return 'anywhere';
  }
  return wordCount > 2 || topicIds.some((id) => getTopic(id).isProperNoun)
    ? 'local'
    : null;
}

/** Resolves with the resources whose name is the query or, failing that, has its words in order. */
export async function findNames(
  repository: CatalogRepository,
  plan: SearchPlan,
  area: SearchArea,
): Promise<NameMatches> {
  const { allWords, isKeyword } = plan.text;
  const name = allWords.map((word) => word.text).join(' ');
  const page = { area, limit: MAX_NAME_COUNT };

  const namedItems = await repository.listMatches({
    ...page,
    criteria: { wholeName: name },
    range: 'anywhere',
  });
  // Some clinic in another state is named "Dental Clinic".
  const items = namedItems.filter((item) => !isKeyword || isNearby(item, area));
  const range = getPhraseRange(plan);
  if (items.length > 0 || range === null || plan.isUnfinished) {
    return { kind: 'whole', items };
  }

  const criteria = {
    text: { field: 'name', words: allWords },
    namePart: name,
  } as const;
  return {
    kind: 'phrase',
    items: await repository.listMatches({ ...page, criteria, range }),
  };
}
