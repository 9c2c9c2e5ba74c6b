import fc from 'fast-check';

import { runSteps } from '@/lib/async/steps';
import { formatCalendarDate } from '@/lib/format/date';
import { createDirectionsUrls } from '@/lib/format/directionsUrls';
import { listResourceFields } from '@/lib/format/resourceFields';
import { formatSource } from '@/lib/format/resourceText';
import { formatShareText } from '@/lib/format/shareText';
import { createResourceUtterances } from '@/lib/format/utterances';
import { formatVCard } from '@/lib/format/vCard';
import { LANGUAGES } from '@/lib/i18n/languages';
import { createFeed, createResource } from '@test/factories/resource';

import { resourceSchema } from './resourceSchema';
import { parseStoredCatalog, serializeStoredCatalog } from './storedCatalog';
import { validateFeed } from './validateFeed';

const RUN_OPTIONS = { seed: 1, numRuns: 500 };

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

const acceptedResourceArbitrary = createMutationArbitrary(COMPLETE_RECORD)
  .map((record) => resourceSchema.safeParse(record).data)
  .filter((resource) => resource !== undefined);

function getValidationOutcome(document) {
  try {
    const { feed } = runSteps(validateFeed(document));
    parseStoredCatalog(serializeStoredCatalog(feed, '2027-01-01T00:00:00Z'));
    return `Accepted ${formatCalendarDate(feed.publishedAt, 'en')}`;
  } catch (error) {
    return error.message;
  }
}

it('accepts any JSON value or rejects it with a feed error', () => {
  const documentArbitrary = fc.oneof(
    fc.jsonValue(),
    createMutationArbitrary(createFeed()),
  );

  fc.assert(
    fc.property(documentArbitrary, (document) => {
      expect(getValidationOutcome(document)).toMatch(/^(Accepted|Feed) /);
    }),
    RUN_OPTIONS,
  );
});

it('leaves an accepted record unchanged when it is published and validated again', () => {
  fc.assert(
    fc.property(acceptedResourceArbitrary, (resource) => {
      const publishedRecord = JSON.parse(JSON.stringify(resource));

      expect(resourceSchema.parse(publishedRecord)).toStrictEqual(resource);
    }),
    RUN_OPTIONS,
  );
});

it('formats any accepted record without a placeholder value', () => {
  fc.assert(
    fc.property(
      acceptedResourceArbitrary,
      fc.constantFrom(...LANGUAGES),
      (resource, language) => {
        const outputs = [
          listResourceFields(resource, language),
          formatSource(resource, language),
          formatShareText([resource], language),
          formatVCard(resource, language),
          createResourceUtterances(resource, language),
          'lat' in resource && createDirectionsUrls(resource, 'android'),
        ];

        expect(JSON.stringify(outputs)).not.toMatch(/undefined|NaN|\[object/);
      },
    ),
    RUN_OPTIONS,
  );
});
