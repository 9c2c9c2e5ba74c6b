// The part of Open Referral's Human Services Data Specification that the app uses.
// Real exports depart from it, so a field that is absent or has another type is empty.
import { z } from 'zod';

import { cleanCell } from '../../spreadsheet/cleanCell';

const textSchema = z
  .union([z.string(), z.number()])
  .transform((value) => cleanCell(String(value)))
  .default('')
  .catch('');

function createTextShape<Key extends string>(
  ...keys: Key[]
): Record<Key, typeof textSchema> {
  return Object.fromEntries(keys.map((key) => [key, textSchema])) as Record<
    Key,
    typeof textSchema
  >;
}

function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z.array(itemSchema).default([]).catch([]);
}

function createOptionalSchema<Value>(
  objectSchema: z.ZodType<Value>,
): z.ZodType<Value> {
  return objectSchema.catch(objectSchema.parse({}));
}

const phoneSchema = z.object(
  createTextShape('number', 'extension', 'type', 'description'),
);

const scheduleSchema = z.object(
  createTextShape(
    'valid_from',
    'valid_to',
    'dtstart',
    'until',
    'count',
    'freq',
    'interval',
    'byday',
    'byweekno',
    'bymonthday',
    'byyearday',
    'opens_at',
    'closes_at',
    'description',
    'notes',
  ),
);

const contactShape = {
  phones: createListSchema(phoneSchema),
  schedules: createListSchema(scheduleSchema),
  operating_hours: createListSchema(scheduleSchema),
  languages: createListSchema(z.object(createTextShape('name', 'code'))),
};

const addressSchema = z.object(
  createTextShape(
    'address_1',
    'address_2',
    'city',
    'state_province',
    'postal_code',
    'address_type',
  ),
);

const locationSchema = z.object({
  ...createTextShape(
    'id',
    'name',
    'description',
    'location_type',
    'url',
    'latitude',
    'longitude',
  ),
  ...contactShape,
  addresses: createListSchema(addressSchema),
});

export const serviceAtLocationSchema = z.object({
  ...createTextShape('description'),
  ...contactShape,
  location: createOptionalSchema(locationSchema),
});

export const serviceSchema = z.object({
  ...createTextShape(
    'id',
    'name',
    'description',
    'url',
    'status',
    'fees_description',
    'fees',
    'eligibility_description',
    'application_process',
    'assured_date',
    'last_modified',
    // Exports of the HSDirectory software have this in place of an organization.
    'group_name',
  ),
  ...contactShape,
  organization: createOptionalSchema(
    z.object({
      ...createTextShape('name', 'website', 'url'),
      phones: contactShape.phones,
    }),
  ),
  service_at_locations: createListSchema(serviceAtLocationSchema),
  service_areas: createListSchema(z.object(createTextShape('name'))),
  cost_options: createListSchema(
    z.object(
      createTextShape(
        'valid_from',
        'valid_to',
        'option',
        'amount',
        'amount_description',
      ),
    ),
  ),
  attributes: createListSchema(
    z.object({
      taxonomy_term: createOptionalSchema(
        z.object(createTextShape('name', 'code')),
      ),
    }),
  ),
});

export type Phone = z.infer<typeof phoneSchema>;
export type HsdsSchedule = z.infer<typeof scheduleSchema>;
export type ServiceAtLocation = z.infer<typeof serviceAtLocationSchema>;
export type Service = z.infer<typeof serviceSchema>;
