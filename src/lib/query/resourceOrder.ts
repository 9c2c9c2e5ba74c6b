import type { Steps } from '@/lib/async/steps';
import type { Resource } from '@/lib/catalog/types';
import type { Origin } from '@/lib/geo/types';
import type { Language } from '@/lib/i18n/languages';
import { resolveText } from '@/lib/i18n/localizedText';
import { foldText } from '@/lib/search/text/foldText';

import { getListedDistance } from './listedResource';
import { mapInSteps } from './mapInSteps';
import { sortByDistance } from './sortByDistance';
import type { ListedResource } from './types';

/** Lists `resources` by distance from `origin`, then by displayed name. */
export function* listResourcesInOrder(
  resources: readonly Resource[],
  language: Language,
  origin: Origin | null = null,
): Steps<ListedResource[]> {
  const items = yield* mapInSteps(resources, (resource) => ({
    resource,
    distanceMiles: getListedDistance(resource, origin),
    foldedText: foldText(resolveText(resource.name, language).text),
  }));
  const sortedItems = yield* sortByDistance(items);
  // The alphabetical list is cached, and must not keep every folded name in memory.
  return yield* mapInSteps(sortedItems, ({ resource, distanceMiles }) => ({
    resource,
    distanceMiles,
  }));
}
