import { createResource } from '@test/factories/resource';

import { createDirectionsUrls } from './directionsUrls';

it('gives Apple Maps the coordinates and no origin', () => {
  expect(createDirectionsUrls(createResource(), 'ios')).toEqual([
    'https://maps.apple.com/?daddr=41.88,-87.63',
  ]);
});

it('gives Android a geo URL with an encoded label, then a web fallback', () => {
  const resource = createResource({ name: { en: 'A&B (West)' } });

  expect(createDirectionsUrls(resource, 'android')).toEqual([
    'geo:0,0?q=41.88,-87.63(A%26B%20%28West%29)',
    'https://www.google.com/maps/dir/?api=1&destination=41.88,-87.63',
  ]);
});

it.each(['ios', 'android'])(
  'on %s replaces approximate coordinates with the street address',
  (platform) => {
    const resource = createResource({ isLocationApproximate: true });

    const [url] = createDirectionsUrls(resource, platform);

    expect(decodeURIComponent(url)).toMatch(
      /=100 Sample St, Chicago, IL 60601$/,
    );
  },
);

it('keeps approximate coordinates if there is no street', () => {
  const resource = createResource({
    isLocationApproximate: true,
    street: undefined,
  });

  expect(createDirectionsUrls(resource, 'ios')[0]).toContain('41.88,-87.63');
});
