import fc from 'fast-check';

import { formatCalendarDate } from '@/lib/format/date';
import { acceptedResourceArbitrary } from '@test/factories/arbitraries';
import { createFeed } from '@test/factories/resource';

import { resourceSchema } from './resourceSchema';
import { validateFeed } from './validateFeed';

const RUN_OPTIONS = { seed: 1, numRuns: 500 };

const mutatedFeedArbitrary = fc
  .dictionary(
    fc.constantFrom(...Object.keys(createFeed())),
    fc.oneof(fc.jsonValue(), fc.array(fc.jsonValue()), fc.date()),
    { minKeys: 1, maxKeys: 3 },
  )
  .map((fields) => JSON.parse(JSON.stringify(createFeed(fields))));

function getValidationOutcome(document) {
  try {
    const { feed } = validateFeed(document);
    return `Accepted ${formatCalendarDate(feed.publishedAt, 'en')}`;
  } catch (error) {
    return error.message;
  }
}

it('accepts any JSON value or rejects it with a feed error', () => {
  const documentArbitrary = fc.oneof(fc.jsonValue(), mutatedFeedArbitrary);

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
