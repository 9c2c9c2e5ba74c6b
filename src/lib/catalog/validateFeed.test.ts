import { createFeed, createResource } from '@test/factories/resource';

import { DEFAULT_CATEGORIES } from './categories';
import { MAX_RESOURCE_COUNT } from './feedLimits';
import { validateFeed } from './validateFeed';

function runValidation(overrides) {
  return validateFeed(createFeed(overrides));
}

function getHealthCategory(category) {
  const { feed } = runValidation({
    categories: [null, { id: 'health', ...category }],
  });
  return feed.categories.find(({ id }) => id === 'health');
}

it('returns a valid feed unchanged', () => {
  expect(runValidation({})).toStrictEqual({
    feed: createFeed(),
    droppedCount: 0,
  });
});

it('drops and counts invalid records, up to half of the feed', () => {
  const result = runValidation({ resources: [null, createResource()] });

  expect(result).toEqual({ feed: createFeed(), droppedCount: 1 });
});

it('keeps the first of duplicate ids', () => {
  const resources = [createResource(), createResource({ city: 'Evanston' })];

  expect(runValidation({ resources }).feed.resources).toEqual([resources[0]]);
});

it.each([
  ['a version as text', { version: '6' }, /malformed[^]*version/],
  ['a fractional version', { version: 6.5 }, /malformed[^]*version/],
  ['an invalid date', { publishedAt: 'today' }, /malformed[^]*publishedAt/],
  ['no resource list', { resources: {} }, /malformed[^]*resources/],
  ['no records', { resources: [] }, /no resources/],
  [
    'mostly invalid records',
    { resources: [createResource(), {}, {}] },
    /2 of 3/,
  ],
  [
    'mostly repeated ids',
    { resources: Array(3).fill(createResource()) },
    /2 of 3/,
  ],
  [
    'too many records',
    { resources: Array(MAX_RESOURCE_COUNT + 1).fill(null) },
    /150001 exceeds MAX_RESOURCE_COUNT/,
  ],
])('rejects a feed with %s', (_description, overrides, expectedMessage) => {
  expect(() => runValidation(overrides)).toThrow(expectedMessage);
});

it("applies a category's valid values and fills in its missing translations", () => {
  const category = getHealthCategory({
    label: { en: 'Clinics', es: '' },
    icon: 'hospital-box',
    color: '#003366',
  });

  expect(category).toEqual({
    id: 'health',
    label: { ...DEFAULT_CATEGORIES.health.label, en: 'Clinics' },
    icon: 'hospital-box',
    color: '#003366',
  });
});

it.each([
  { color: '#777777' },
  { color: 'navy' },
  { color: 'not a color' },
  { color: '#036' },
  { icon: '' },
  { label: 'Clinics' },
])('ignores the category value %j', (category) => {
  expect(getHealthCategory(category)).toEqual(DEFAULT_CATEGORIES.health);
});

it.each([[undefined], [null], [[{ id: 'sports' }]]])(
  'uses the ten default categories in place of %j',
  (categories) => {
    expect(runValidation({ categories }).feed.categories).toEqual(
      Object.values(DEFAULT_CATEGORIES),
    );
  },
);
