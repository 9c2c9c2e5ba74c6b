import { createResource } from '@test/factories/resource';

import { findResourceById } from './findResourceById';

describe('findResourceById', () => {
  const resource = createResource();

  it('returns the resource with the id', () => {
    expect(findResourceById([resource], resource.id)).toBe(resource);
  });

  it('returns undefined after a new catalog drops the id', () => {
    findResourceById([resource], resource.id);

    expect(findResourceById([], resource.id)).toBeUndefined();
  });
});
