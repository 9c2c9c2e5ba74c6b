import { createResource } from '@test/factories/resource';

import { formatAddress } from './address';

it.each([
  ['100 Sample St, Chicago, IL 60601', createResource()],
  ['Chicago, IL', { city: 'Chicago', state: 'IL' }],
  ['100 Sample St, 60601', { street: '100 Sample St', zip: '60601' }],
  ['', {}],
])('joins the known parts into "%s"', (expected, address) => {
  expect(formatAddress(address)).toBe(expected);
});

it('puts lineSeparator only after the street', () => {
  expect(formatAddress(createResource(), '\n')).toBe(
    '100 Sample St\nChicago, IL 60601',
  );
});
