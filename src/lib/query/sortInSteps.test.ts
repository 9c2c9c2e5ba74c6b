import fc from 'fast-check';

import { runSteps } from '@/lib/async/steps';

import { sortInSteps } from './sortInSteps';

describe('sortInSteps', () => {
  it('agrees with the built-in stable sort', () => {
    const keys = fc.array(fc.constantFrom('a', 'ab', 'b', 'c'), {
      size: 'medium',
    });

    fc.assert(
      fc.property(keys, (values) => {
        const items = values.map((key, index) => ({ key, index }));

        const sortedItems = runSteps(sortInSteps(items, ({ key }) => key));

        expect(sortedItems).toEqual(
          [...items].sort(
            (first, second) =>
              Number(first.key > second.key) - Number(first.key < second.key),
          ),
        );
      }),
    );
  });
});
