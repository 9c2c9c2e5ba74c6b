import { z } from 'zod';

import { parsePhone, parseTextNumber } from '@/lib/format/phone';
import { parseWebsite } from '@/lib/format/website';
import { STATE_NAME_BY_CODE } from '@/lib/geo/states';
import { parseSchedule } from '@/lib/schedule/notation';

import { type CategoryId, isCategoryId } from './categories';
import {
  deleteUndefinedFields,
  ignoreInvalid,
  latitudeSchema,
  localizedTextSchema,
  longitudeSchema,
  textSchema,
  timestampSchema,
} from './fieldSchemas';
import { isServiceTypeId } from './serviceTypes';
import { COST_TYPES, type Resource } from './types';

const LANGUAGE_CODE_PATTERN = /^[a-z]{2,3}$/i;
const ZIP_PATTERN = /^\d{5}$/;

function parseLanguageCode(text: string): string | undefined {
  return LANGUAGE_CODE_PATTERN.test(text) ? text.toLowerCase() : undefined;
}

function parseStateCode(text: string): string | undefined {
  const code = text.toUpperCase();
  return STATE_NAME_BY_CODE.has(code) ? code : undefined;
}

/** Returns the dial string and any extension, or undefined if `text` is not dialable. */
function normalizePhone(text: string): string | undefined {
  const phone = parsePhone(text);
  return phone?.extension
    ? `${phone.dialString} ext. ${phone.extension}`
    : phone?.dialString;
}

/** Returns the distinct strings of `list` that `parseItem` accepts, in order. */
function parseList<Item>(
  list: unknown,
  parseItem: (text: string) => Item | undefined,
): Item[] {
  if (!Array.isArray(list)) {
    return [];
  }

  const items = new Set<Item>();
  for (const value of list) {
    const item =
      typeof value === 'string' ? parseItem(value.trim()) : undefined;
    if (item !== undefined) {
      items.add(item);
    }
  }
  return Array.from(items);
}

function hasItems<Item>(items: Item[]): items is [Item, ...Item[]] {
  return items.length > 0;
}

function omitEmptyList<Item>(items: Item[]): Item[] | undefined {
  return hasItems(items) ? items : undefined;
}

const idListSchema = z.transform((list) =>
  omitEmptyList(parseList(list, (id) => id || undefined)),
);

const recordSchema = z.object({
  id: textSchema,
  aliasIds: ignoreInvalid(idListSchema),
  name: localizedTextSchema,
  description: ignoreInvalid(localizedTextSchema),
  categoryIds: z
    .transform((list) =>
      parseList(list, (id) => (isCategoryId(id) ? id : undefined)),
    )
    .refine(hasItems<CategoryId>, 'Expected at least one known category id'),
  serviceTypeIds: ignoreInvalid(
    z.transform((list) =>
      omitEmptyList(
        parseList(list, (id) => (isServiceTypeId(id) ? id : undefined)),
      ),
    ),
  ),
  topicIds: ignoreInvalid(idListSchema),
  lat: ignoreInvalid(latitudeSchema),
  lon: ignoreInvalid(longitudeSchema),
  isLocationApproximate: ignoreInvalid(z.boolean()),
  street: ignoreInvalid(textSchema),
  city: ignoreInvalid(textSchema),
  state: ignoreInvalid(z.string().trim().transform(parseStateCode)),
  zip: ignoreInvalid(z.string().trim().regex(ZIP_PATTERN)),
  phone: ignoreInvalid(z.string().transform(normalizePhone)),
  textNumber: ignoreInvalid(
    z.string().transform((text) => parseTextNumber(text)?.dialString),
  ),
  textKeyword: ignoreInvalid(textSchema),
  website: ignoreInvalid(
    z.string().transform((text) => parseWebsite(text) ?? undefined),
  ),
  hours: ignoreInvalid(localizedTextSchema),
  schedule: ignoreInvalid(
    textSchema.refine((notation) => parseSchedule(notation) !== null),
  ),
  timeZone: ignoreInvalid(textSchema),
  languagesSpoken: z
    .transform((list) => parseList(list, parseLanguageCode))
    .default([]),
  costType: ignoreInvalid(z.enum(COST_TYPES)),
  costNote: ignoreInvalid(localizedTextSchema),
  nationwide: z.boolean().default(false).catch(false),
  serviceStates: ignoreInvalid(
    z.transform((list) => omitEmptyList(parseList(list, parseStateCode))),
  ),
  sourceName: ignoreInvalid(textSchema),
  updatedAt: ignoreInvalid(timestampSchema),
});

function removeIncompleteCoordinates(resource: Resource): Resource {
  if (resource.lat === undefined || resource.lon === undefined) {
    delete resource.lat;
    delete resource.lon;
    delete resource.isLocationApproximate;
  }
  return resource;
}

function isReachable(resource: Resource): boolean {
  const isRemote = resource.nationwide || resource.serviceStates !== undefined;
  const hasContact =
    resource.phone !== undefined ||
    resource.textNumber !== undefined ||
    resource.website !== undefined;
  return resource.lat !== undefined || (isRemote && hasContact);
}

/**
 * Validates one feed record. A bad required field rejects the record. A bad,
 * blank or unknown optional field is left out of the result.
 */
export const resourceSchema: z.ZodType<Resource> = recordSchema
  .transform((record) =>
    deleteUndefinedFields(removeIncompleteCoordinates(record)),
  )
  .refine(
    isReachable,
    'Expected lat and lon, or a phone or website in a nationwide or statewide resource',
  );
