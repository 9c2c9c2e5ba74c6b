import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { createResource } from '@test/factories/resource';

import { formatServiceSummary } from './serviceSummary';

const EMPTY_FILTER = { categoryIds: [], serviceTypeIds: [] };

it.each([
  [{}, 'English classes · Dentist'],
  [{ categoryIds: ['health'] }, 'Dentist · Mental health'],
  [
    { categoryIds: ['health'], serviceTypeIds: ['mental_health'] },
    'Mental health · Dentist',
  ],
])(
  'with filter %j names "%s" and counts the rest',
  (filter, expectedLabels) => {
    const resource = createResource({
      serviceTypeIds: ['english_classes', 'dental_care', 'mental_health'],
    });

    const summary = formatServiceSummary(
      resource,
      { ...EMPTY_FILTER, ...filter },
      DEFAULT_CATEGORIES,
      'en',
    );

    expect(summary).toBe(`${expectedLabels}\u00a0·\u00a0+1`);
  },
);

it('names the categories of a resource with no service types', () => {
  const resource = createResource({ categoryIds: ['health', 'jobs'] });

  expect(
    formatServiceSummary(resource, EMPTY_FILTER, DEFAULT_CATEGORIES, 'es'),
  ).toBe('Salud · Empleo');
});
