import { isBefore } from 'date-fns';

import { formatSchedules, parseDay, removeTime } from './schedules';
import {
  type Phone,
  type Service,
  type ServiceAtLocation,
  serviceAtLocationSchema,
} from './schema';
import { parseServiceArea } from '../../cells/geography';
import type { RowCells } from '../../rows/rowReader';
import { isClosedStatus } from '../partner/closedStatus';
import { combineNames } from '../partner/formatRow';
import { parseIfValid } from '../partner/parseIfValid';
import { isNonVoiceLabel } from '../partner/phones';
import type { PartnerRow } from '../partner/types';

export interface ClassifiedService extends Pick<PartnerRow, 'position'> {
  service: Service;
  terms: string[];
  serviceTypeIds: string[];
}

const NO_LOCATION = serviceAtLocationSchema.parse({});

const HTML_TAG_PATTERN = /(?: ?<\/?[a-z][^<>]*> ?)+/gi;

const NON_PHYSICAL_TYPE_PATTERN = /postal|mail|virtual/i;

function isTextLine({ type }: Phone): boolean {
  return /^(?:text|sms)$/i.test(type);
}

function createPhoneCells(phones: Phone[]): RowCells {
  const voicePhones = phones.filter(
    (phone) =>
      phone.number &&
      !isTextLine(phone) &&
      !isNonVoiceLabel(`${phone.type} ${phone.description}`),
  );
  return {
    phone: voicePhones
      .map(({ number, extension }) =>
        extension ? `${number} ext. ${extension}` : number,
      )
      .join('; '),
    text_number: phones.find(isTextLine)?.number,
  };
}

/** A mailing address may be someone's home, so only its town is used. */
function createLocationCells({ location }: ServiceAtLocation): RowCells {
  const physicalAddress = location.addresses.find(
    ({ address_type }) => !NON_PHYSICAL_TYPE_PATTERN.test(address_type),
  );
  const address = physicalAddress ?? location.addresses[0];
  if (/virtual/i.test(location.location_type)) {
    return { state: address?.state_province };
  }
  const town = {
    city: address?.city,
    state: address?.state_province,
    zip: address?.postal_code,
  };
  if (
    address !== physicalAddress ||
    NON_PHYSICAL_TYPE_PATTERN.test(location.location_type)
  ) {
    return town;
  }
  return {
    ...town,
    street: [address?.address_1, address?.address_2].filter(Boolean).join(', '),
    lat: location.latitude,
    lon: location.longitude,
  };
}

function formatCost(service: Service, today: Date): string {
  const options = service.cost_options
    .filter(
      ({ valid_from, valid_to }) =>
        !isBefore(today, parseDay(valid_from)) &&
        !isBefore(parseDay(valid_to), today),
    )
    .map(({ option, amount, amount_description: description }) => {
      const price = amount && (Number(amount) === 0 ? 'Free' : `$${amount}`);
      return [option && `${option}:`, price, description]
        .filter(Boolean)
        .join(' ');
    });
  return service.fees_description || service.fees || options.join('; ');
}

/** Returns the areas of `service` if each is a state or the whole country. */
function formatServiceArea(service: Service): string {
  const text = service.service_areas.map(({ name }) => name).join(';');
  return parseIfValid(text, parseServiceArea) ? text : '';
}

function createCells(
  service: Service,
  link: ServiceAtLocation,
  today: Date,
): RowCells {
  const { organization } = service;
  const { location } = link;
  const owners = [link, service, location];
  const schedules = owners
    .flatMap((owner) => [owner.operating_hours, owner.schedules])
    .find((list) => list.length > 0);
  const locationCells = createLocationCells(link);
  return {
    ...locationCells,
    ...createPhoneCells(
      [...owners, organization].flatMap(({ phones }) => phones),
    ),
    id: service.id && `${service.id}|${location.id}`,
    description: [service.description, service.eligibility_description]
      .map((text) => text.replace(HTML_TAG_PATTERN, ' ').trim())
      .filter(Boolean)
      .map((text) => text.replace(/[\p{L}\d]$/u, '$&.'))
      .join(' '),
    service_area:
      locationCells.street || locationCells.lat
        ? ''
        : formatServiceArea(service),
    website:
      service.url || location.url || organization.website || organization.url,
    languages: owners
      .flatMap(({ languages }) => languages)
      .map(({ code, name }) => code.replace(/[-_].*/, '') || name)
      .join(';'),
    cost: formatCost(service, today),
    hours: formatSchedules(schedules ?? [], today),
    source_date: removeTime(service.assured_date || service.last_modified),
  };
}

/** Returns one row for each location of a service. */
export function convertService(
  { position, service, terms, serviceTypeIds }: ClassifiedService,
  today: Date,
): PartnerRow[] {
  const organization = service.organization.name || service.group_name;
  const locatedLinks = service.service_at_locations.filter(
    ({ location }) => location.id || location.addresses.length > 0,
  );
  const links =
    locatedLinks.length > 0
      ? locatedLinks
      : [service.service_at_locations[0] ?? NO_LOCATION];
  const mappingReason =
    serviceTypeIds.length === 0 ? 'no service type in the mapping' : undefined;
  return links.map((link) => ({
    // The position object identifies a row in the import's result.
    position: { ...position },
    cells: {
      ...createCells(service, link, today),
      name: combineNames(organization, service.name),
      service_types: serviceTypeIds.join(';'),
    },
    skipReason: isClosedStatus(service.status) ? 'closed' : mappingReason,
    organization,
    categories: [...terms, link.location.name],
    remarks: [
      service.application_process,
      link.description,
      link.location.name,
      link.location.description,
    ],
    problems: [],
  }));
}
