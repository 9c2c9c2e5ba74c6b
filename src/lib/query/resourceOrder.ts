import { resolveText } from '@/lib/i18n/localizedText';
import type { Resource } from '@/lib/catalog/types';
import { foldText } from '@/lib/search/text/foldText';

import { createListedResource } from './listedResource';
import type { ListedResource, QueryContext } from './types';

/** Lists `resources` by distance, then by displayed name. */
export function listResourcesInOrder(
  resources: readonly Resource[],
  { origin, language }: QueryContext,
): ListedResource[] {
  return resources
    .map((resource) => ({
      listedResource: createListedResource(resource, origin),
      nameKey: foldText(resolveText(resource.name, language).text),
    }))
    .sort(
      (first, second) =>
        (first.listedResource.distanceMiles ?? 0) -
          (second.listedResource.distanceMiles ?? 0) ||
        (first.nameKey < second.nameKey
          ? -1
          : Number(first.nameKey > second.nameKey)),
    )
    .map(({ listedResource }) => listedResource);
}
