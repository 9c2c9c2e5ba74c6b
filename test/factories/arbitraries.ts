import fc from 'fast-check';

import { resourceSchema } from '@/lib/catalog/resourceSchema';

import { createResource } from './resource';

const COMPLETE_RECORD = createResource({
  description: { en: 'Classes' },
  serviceTypeIds: ['english_classes'],
  isLocationApproximate: true,
  website: 'https://example.org',
  hours: { en: 'Mondays' },
  costType: 'free',
  costNote: { en: 'Books cost $5' },
  serviceStates: null,
  sourceName: 'Sample Source',
});

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.webUrl(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom(
    '\ud83c',
    '__proto__',
    'constructor',
    '$t(x)',
    'zzz',
    'IL',
    '0000-01-01',
    '312-555-0199 x2',
  ),
);

const valueArbitrary = fc.oneof(
  fc.jsonValue(),
  textArbitrary,
  fc.array(textArbitrary),
  fc.record({ en: textArbitrary, es: textArbitrary, ar: fc.jsonValue() }),
);

/** Generates `document` with up to three fields replaced, as `JSON.parse` would return it. */
function createMutationArbitrary(document) {
  const fieldArbitrary = fc.constantFrom(...Object.keys(document));
  return fc
    .dictionary(fieldArbitrary, valueArbitrary, { minKeys: 1, maxKeys: 3 })
    .map((fields) => JSON.parse(JSON.stringify({ ...document, ...fields })));
}

export const acceptedResourceArbitrary = createMutationArbitrary(
  COMPLETE_RECORD,
)
  .map((record) => resourceSchema.safeParse(record).data)
  .filter((resource) => resource !== undefined);
