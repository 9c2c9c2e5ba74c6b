import { partition, uniq } from 'es-toolkit/array';

import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import type {
  ListedResource,
  Need,
  QueryContext,
} from '@/lib/catalog/queryTypes';
import type { ResourceScope } from '@/lib/catalog/resourceScope';
import type { ServiceTypeId } from '@/lib/catalog/serviceTypes';

import type { Guide } from './types';

const MAX_STATE_LINE_COUNT = 2;
const MAX_OFFICE_COUNT = 3;
const MAX_NATIONAL_LINE_COUNT = 4;
const MAX_OFFICE_DISTANCE_MILES = 200;
const MAX_CANDIDATE_LINE_COUNT = 100;

/** ICE and consulates give information, but do not act for the user. */
const GOVERNMENT_SERVICE_TYPE_IDS: ServiceTypeId[] = [
  'detention_information',
  'consular_services',
];

type GuideHelp = Record<ResourceScope, ListedResource[]>;

function isGovernmentLine({ resource }: ListedResource): boolean {
  return GOVERNMENT_SERVICE_TYPE_IDS.some((id) =>
    resource.serviceTypeIds?.includes(id),
  );
}

/** Returns the first line whose main topic is `topicId`, or else the first that lists it. */
function findLineForTopic(
  lines: ListedResource[],
  topicId: string,
): ListedResource | undefined {
  return (
    lines.find(({ resource }) => resource.topicIds?.[0] === topicId) ??
    lines.find(({ resource }) => resource.topicIds?.includes(topicId))
  );
}

/** Returns one line for each of `topicIds`, then the lines that list no topic. Government lines go last. */
function selectLines(
  lines: ListedResource[],
  topicIds: readonly string[],
): ListedResource[] {
  const selectedLines = uniq([
    ...topicIds.flatMap((topicId) => findLineForTopic(lines, topicId) ?? []),
    ...lines.filter(({ resource }) => resource.topicIds === undefined),
  ]);
  const [governmentLines, otherLines] = partition(
    selectedLines,
    isGovernmentLine,
  );
  return [...otherLines, ...governmentLines];
}

async function findLines(
  repository: CatalogRepository,
  scope: ResourceScope,
  need: Need,
  context: QueryContext,
): Promise<ListedResource[]> {
  const lines = await repository.listResources({
    scope,
    // English names break ties, so that every language gets the same lines.
    context: { ...context, language: 'en' },
    criteria: { need },
    limit: MAX_CANDIDATE_LINE_COUNT,
  });
  return selectLines(lines, need.topicIds);
}

/** Prefers the first of `serviceTypeIds` within the radius. Looks farther only if the radius has no office. */
async function findOffices(
  repository: CatalogRepository,
  serviceTypeIds: ServiceTypeId[],
  context: QueryContext,
): Promise<ListedResource[]> {
  const query = {
    scope: 'local',
    criteria: { need: { serviceTypeIds, topicIds: [] } },
    limit: MAX_OFFICE_COUNT,
  } as const;
  const offices = await repository.listResources({
    ...query,
    context,
    preferences: { serviceTypeId: serviceTypeIds[0] },
  });
  return offices.length > 0
    ? offices
    : repository.listResources({
        ...query,
        context: { ...context, radiusMiles: MAX_OFFICE_DISTANCE_MILES },
      });
}

/** Returns the resources under "Who can help". With no origin, they are all nationwide. */
export async function findGuideHelp(
  repository: CatalogRepository,
  { serviceTypeIds, topicIds }: Guide,
  context: QueryContext,
): Promise<GuideHelp> {
  const nationalLines = await findLines(
    repository,
    'nationwide',
    { serviceTypeIds: [], topicIds },
    context,
  );
  const nationwide = nationalLines.slice(0, MAX_NATIONAL_LINE_COUNT);
  if (context.origin === null) {
    return { statewide: [], local: [], nationwide };
  }

  const stateLines = await findLines(
    repository,
    'statewide',
    { serviceTypeIds, topicIds },
    context,
  );
  return {
    statewide: stateLines.slice(0, MAX_STATE_LINE_COUNT),
    local: await findOffices(repository, serviceTypeIds, context),
    nationwide,
  };
}
