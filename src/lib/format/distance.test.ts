import { createResource } from '@test/factories/resource';

import { formatDistance } from './distance';

it.each([
  ['3.0 mi', 'short', false, false],
  ['3.0 miles away', 'long', false, false],
  ['about 3.0 mi', 'short', true, false],
  ['about 3.0 miles away', 'long', false, true],
])(
  'returns "%s" for style %s, isOriginApproximate %s and isLocationApproximate %s',
  (expected, style, isOriginApproximate, isLocationApproximate) => {
    const resource = createResource({ isLocationApproximate });

    const text = formatDistance(
      { resource, distanceMiles: 3 },
      { style, isOriginApproximate, language: 'en' },
    );

    expect(text).toBe(expected);
  },
);

it.each([
  [0, 'en', '0.0 mi'],
  [12.5, 'ar', '12.5 ميل'],
  [0.6, 'fr', '0,6 mi'],
  [null, 'en', null],
])('formats %s miles in "%s" as %j', (distanceMiles, language, expected) => {
  const text = formatDistance(
    { resource: createResource(), distanceMiles },
    { style: 'short', isOriginApproximate: false, language },
  );

  expect(text).toBe(expected);
});

it('gives no figure for 0 miles to a ZIP centroid', () => {
  const resource = createResource({ isLocationApproximate: true });

  const text = formatDistance(
    { resource, distanceMiles: 0 },
    { style: 'short', isOriginApproximate: false, language: 'en' },
  );

  expect(text).toBe('in this area');
});
