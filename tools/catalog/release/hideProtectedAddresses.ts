import type { Feed, Resource } from '@/lib/catalog/types';

import { indexByAnyId } from '../build/changes';
import {
  createOrganizationIndex,
  type OrganizationRow,
} from '../confidential/organizationIndex';

function createOrganizationRow(resource: Resource): OrganizationRow {
  const { street, city, state } = resource;
  return { resource, address: { street, city, state } };
}

/**
 * Returns the archived `feed` with each protected resource replaced by its latest record,
 * and without the since deleted resources that may share a protected one's organization.
 */
export function hideProtectedAddresses(
  feed: Feed,
  latestResources: Resource[],
  protectedIds: ReadonlySet<string>,
): Feed {
  const latestByAnyId = indexByAnyId(latestResources);
  const findProtectedRow = createOrganizationIndex(
    latestResources
      .filter(({ id }) => protectedIds.has(id))
      .map(createOrganizationRow),
  );
  const resources = feed.resources.flatMap((resource) => {
    const { id, aliasIds = [] } = resource;
    const latest = latestByAnyId.get(id);
    if ([id, ...aliasIds].some((anyId) => protectedIds.has(anyId))) {
      return latest?.id === id ? latest : [];
    }
    return !latest && findProtectedRow(createOrganizationRow(resource))
      ? []
      : resource;
  });
  return { ...feed, resources };
}
