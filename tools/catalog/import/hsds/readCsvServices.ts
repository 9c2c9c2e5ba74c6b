import { type Fields, indexTable, readTable } from './packageTables';
import type { PackageFile, ServiceRecord } from './types';

/** A phone or a schedule may name several owners, and belongs to the most specific. */
function createOwnerKey(owner: Fields): string {
  if (owner.service_at_location_id) {
    return `link:${owner.service_at_location_id}`;
  }
  return owner.service_id || owner.location_id
    ? `service:${owner.service_id ?? ''}|location:${owner.location_id ?? ''}`
    : `organization:${owner.organization_id}`;
}

/** Rows of different tables can have the same id. */
function getAttributeServiceId({
  link_id,
  link_entity,
}: Fields): string | undefined {
  return !link_entity || /^services?$/i.test(link_entity) ? link_id : undefined;
}

/** Joins the tables of a CSV package into nested services. */
export async function readCsvServices(
  files: PackageFile[],
): Promise<ServiceRecord[]> {
  const findOrganizations = await indexTable(
    files,
    'organizations',
    (row) => row.id,
  );
  const findLocations = await indexTable(files, 'locations', (row) => row.id);
  const findTerms = await indexTable(files, 'terms', (row) => row.id);
  const findTaxonomies = await indexTable(files, 'taxonomies', (row) => row.id);
  const findLinks = await indexTable(
    files,
    'serviceAtLocations',
    (row) => row.service_id,
  );
  const findAreas = await indexTable(
    files,
    'serviceAreas',
    (row) => row.service_id,
  );
  const findCosts = await indexTable(
    files,
    'costOptions',
    (row) => row.service_id,
  );
  const findAddresses = await indexTable(
    files,
    'addresses',
    (row) => row.location_id,
  );
  const findAttributes = await indexTable(
    files,
    'attributes',
    getAttributeServiceId,
  );
  const findPhones = await indexTable(files, 'phones', createOwnerKey);
  const findSchedules = await indexTable(files, 'schedules', createOwnerKey);
  const findLanguages = await indexTable(files, 'languages', createOwnerKey);

  function findContactFields(...owners: Fields[]): Record<string, Fields[]> {
    const keys = owners
      .filter((owner) => Object.values(owner).every(Boolean))
      .map(createOwnerKey);
    return {
      phones: keys.flatMap(findPhones),
      schedules: keys.flatMap(findSchedules),
      languages: keys.flatMap(findLanguages),
    };
  }

  function nestLink(link: Fields): object {
    const { id, service_id, location_id } = link;
    return {
      ...link,
      ...findContactFields(
        { service_at_location_id: id },
        { service_id, location_id },
      ),
      location: {
        ...findLocations(location_id)[0],
        ...findContactFields({ location_id }),
        addresses: findAddresses(location_id),
      },
    };
  }

  function nestService(service: Fields): ServiceRecord['record'] {
    const { id, organization_id, location_id, taxonomy_ids } = service;
    // Version 1.0 has the location and the terms in the service's own row.
    const links =
      findLinks(id).length > 0
        ? findLinks(id)
        : [{ service_id: id, location_id }];
    const termIds = [
      ...findAttributes(id).map((attribute) => attribute.taxonomy_term_id),
      ...(taxonomy_ids?.split(/ ?, ?/) ?? []),
    ];
    return {
      ...service,
      ...findContactFields({ service_id: id }),
      organization: findOrganizations(
        organization_id || findLocations(location_id)[0]?.organization_id,
      ).map((organization) => ({
        ...organization,
        ...findContactFields({ organization_id: organization.id }),
      }))[0],
      service_at_locations: links.map(nestLink),
      service_areas: findAreas(id),
      cost_options: findCosts(id),
      attributes: termIds.map((code) => ({
        taxonomy_term: findTerms(code)[0] ??
          findTaxonomies(code)[0] ?? { code },
      })),
    };
  }

  return (await readTable(files, 'services')).map(({ position, fields }) => ({
    position,
    record: nestService(fields),
  }));
}
