import fc from 'fast-check';

import { runSteps } from '@/lib/async/steps';

import { sortByDistance } from './sortByDistance';

const NO_DISTANCE_MILES = 99_999;

describe('sortByDistance', () => {
  it('agrees with the built-in sort by distance and then by name', () => {
    const item = fc.record({
      distanceMiles: fc.constantFrom(null, 0, 0.1, 2.3, 2.4, 3000, 7450.5),
      foldedText: fc.constantFrom('', '211', 'a', 'ab', 'b', 'عياده'),
    });

    fc.assert(
      fc.property(fc.array(item, { size: 'medium' }), (items) => {
        const sortedItems = runSteps(sortByDistance(items));

        expect(sortedItems).toEqual(
          [...items].sort(
            (first, second) =>
              (first.distanceMiles ?? NO_DISTANCE_MILES) -
                (second.distanceMiles ?? NO_DISTANCE_MILES) ||
              Number(first.foldedText > second.foldedText) -
                Number(first.foldedText < second.foldedText),
          ),
        );
      }),
    );
  });
});
