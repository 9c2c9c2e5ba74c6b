import { times } from 'es-toolkit/compat';

import {
  createNationwideResource,
  createResource,
} from '@test/factories/resource';

import { assertFewRemovals } from './removalGuard';

const OTHER_RESOURCES = times(100, (index) =>
  createResource({ id: `other-${index}`, categoryIds: ['education'] }),
);

function createResources(count, fields) {
  return times(count, (index) =>
    createResource({ id: `r-${index}`, ...fields }),
  );
}

/** Returns a call of the guard on a change from `previous` to `current`, both among OTHER_RESOURCES. */
function prepareGuard(previous, current, closedIds = []) {
  const feed = { resources: [...OTHER_RESOURCES, ...current] };
  return () =>
    assertFewRemovals('feed.json', { feed, closedIds: new Set(closedIds) }, [
      ...OTHER_RESOURCES,
      ...previous,
    ]);
}

describe('assertFewRemovals', () => {
  const lawyers = createResources(12, { categoryIds: ['legal'] });
  const lawyerIds = lawyers.map(({ id }) => id);

  it('refuses the removal of the only hotline', () => {
    expect(prepareGuard([createNationwideResource()], [])).toThrow(
      '1 of the 1 nationwide resources',
    );
  });

  it('refuses the removal of over a fifth of a category', () => {
    expect(prepareGuard(lawyers, lawyers.slice(3))).toThrow(
      '3 of the 12 resources in "Lawyers and rights"',
    );
  });

  it("refuses the removal of the hotlines' phone numbers", () => {
    const hotlines = ['first', 'second'].map((id) =>
      createNationwideResource({ id, phone: '+18005550111' }),
    );
    const current = hotlines.map((line) => ({ ...line, phone: undefined }));

    expect(prepareGuard(hotlines, current)).toThrow(
      '2 of the 2 phone numbers of nationwide resources',
    );
  });

  it('refuses the removal of a source', () => {
    const previous = createResources(3, { sourceName: 'Sample Aid' });

    expect(prepareGuard(previous, [])).toThrow('resources from "Sample Aid"');
  });

  it('counts a resource that left its category', () => {
    const current = createResources(12, { categoryIds: ['education'] });

    expect(prepareGuard(lawyers, current)).toThrow('12 of the 12');
  });

  it('counts more than ten closed rows', () => {
    expect(prepareGuard(lawyers, [], lawyerIds)).toThrow('12 of the 12');
  });

  it('allows a few closed rows', () => {
    expect(
      prepareGuard(lawyers, lawyers.slice(3), lawyerIds.slice(0, 3)),
    ).not.toThrow();
  });

  it('allows the removal of a fifth', () => {
    expect(prepareGuard(lawyers.slice(2), lawyers.slice(4))).not.toThrow();
  });

  it('does not count merged resources', () => {
    const merged = { ...lawyers[0], id: 'merged', aliasIds: lawyerIds };

    expect(prepareGuard(lawyers, [merged])).not.toThrow();
  });
});
