import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { NO_FILTER } from '@/lib/catalog/queryTypes';
import { createResource } from '@test/factories/resource';

import { getDisplayService } from './displayService';

function createContext(filter) {
  return {
    filter: { ...NO_FILTER, ...filter },
    categories: DEFAULT_CATEGORIES,
    language: 'en',
  };
}

it.each([
  [{}, 'English classes', 'education'],
  [{ serviceTypeIds: ['wic'] }, 'English classes', 'education'],
  [{ categoryIds: ['health'] }, 'Dentist', 'health'],
  [
    {
      categoryIds: ['health'],
      serviceTypeIds: ['mental_health', 'dental_care'],
    },
    'Mental health',
    'health',
  ],
])(
  'with filter %j selects "%s"',
  (filter, expectedLabel, expectedCategoryId) => {
    const resource = createResource({
      serviceTypeIds: ['english_classes', 'dental_care', 'mental_health'],
    });

    const service = getDisplayService(resource, createContext(filter));

    expect(service).toMatchObject({
      label: { text: expectedLabel },
      categoryId: expectedCategoryId,
    });
  },
);

it('selects the filtered category of a resource with no service types', () => {
  const resource = createResource({ categoryIds: ['health', 'jobs'] });

  const service = getDisplayService(
    resource,
    createContext({ categoryIds: ['jobs'] }),
  );

  expect(service).toEqual({
    categoryId: 'jobs',
    label: { text: 'Jobs', language: 'en' },
  });
});
