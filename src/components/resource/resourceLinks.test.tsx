import { createResource } from '@test/factories/resource';

import { getCallLink, getDirectionsLink } from './resourceLinks';

it('has no directions to a resource that is listed only for its town', () => {
  const resource = createResource({
    street: undefined,
    isLocationApproximate: true,
  });

  expect(getDirectionsLink(resource, 'transit')).toBeNull();
});

it('has no call link to a premium-rate number', () => {
  expect(getCallLink(createResource({ phone: '+19005550199' }))).toBeNull();
});
