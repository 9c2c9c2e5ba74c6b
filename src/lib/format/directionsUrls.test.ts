import { createResource } from '@test/factories/resource';

import { createDirectionsUrls } from './directionsUrls';

it.each([
  ['transit', 'r'],
  ['walking', 'w'],
  ['driving', 'd'],
])(
  'gives Apple Maps the coordinates, the flag for %s and no origin',
  (travelMode, expectedFlag) => {
    expect(createDirectionsUrls(createResource(), travelMode, 'ios')).toEqual([
      `https://maps.apple.com/?daddr=41.88,-87.63&dirflg=${expectedFlag}`,
    ]);
  },
);

it('gives Android a Google Maps URL with the mode, then a geo URL with an encoded label', () => {
  const resource = createResource({ name: { en: 'A&B (West)' } });

  expect(createDirectionsUrls(resource, 'transit', 'android')).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=41.88,-87.63&travelmode=transit',
    'geo:0,0?q=41.88,-87.63(A%26B%20%28West%29)',
  ]);
});

it.each(['ios', 'android'])(
  'on %s replaces approximate coordinates with the street address',
  (platform) => {
    const resource = createResource({ isLocationApproximate: true });

    const [url] = createDirectionsUrls(resource, 'walking', platform);

    expect(decodeURIComponent(url)).toMatch(
      /=100 Sample St, Chicago, IL 60601&/,
    );
  },
);

it('keeps approximate coordinates if there is no street', () => {
  const resource = createResource({
    isLocationApproximate: true,
    street: undefined,
  });

  expect(createDirectionsUrls(resource, 'walking', 'ios')[0]).toContain(
    '41.88,-87.63',
  );
});
