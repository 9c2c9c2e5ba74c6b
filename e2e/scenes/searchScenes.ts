import { CHICAGO_ZIP, type Scene } from './scene';

function createSearchScene(
  name: string,
  query: string,
  getExpectedText: Scene['getExpectedText'],
): Scene {
  return {
    name: `search-${name}`,
    options: { zip: CHICAGO_ZIP, path: '/search' },
    interact: (page) => page.getByRole('searchbox').fill(query),
    getExpectedText,
  };
}

export const SEARCH_SCENES: Scene[] = [
  createSearchScene('empty', '', (t) => t('search.commonNeeds')),
  createSearchScene('typo', 'avogado', (t) => t('sections.local')),
  createSearchScene('danger', 'زوجي يضربني', (t) => t('emergency.question')),
  {
    ...createSearchScene('none-nearby', 'lawyer', (t) =>
      t('sections.nationwide'),
    ),
    options: { zip: '69201', path: '/search' },
  },
  createSearchScene('zip', '77002', () => 'Houston, TX'),
  createSearchScene('no-results', 'qqqzzz', (t) => t('search.noResults')),
];
