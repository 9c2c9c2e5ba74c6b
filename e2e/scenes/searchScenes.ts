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
  createSearchScene('typo', 'avogado', () => 'abogado'),
  createSearchScene('danger', 'زوجي يضربني', (t) => t('emergency.question')),
  {
    ...createSearchScene('none-nearby', 'lawyer', (t) =>
      t('nearby.callHelpLine'),
    ),
    options: { zip: '69201', path: '/search' },
  },
  createSearchScene('zip', '77002', () => 'Houston, TX'),
  createSearchScene('town-guide', 'eviction in dallas', (t) =>
    t('guides.whatToDo'),
  ),
  {
    ...createSearchScene('town-sheet', '', (t) => t('search.chooseLocation')),
    interact: async (page) => {
      await page.getByRole('searchbox').fill('food in springfield');
      await page
        .getByRole('button', { name: 'Springfield, IL' })
        .first()
        .click();
    },
  },
  createSearchScene('state', 'dentist in texas', () => 'Texas'),
  createSearchScene('name', 'IRC', (t) => t('sections.top')),
  createSearchScene('interpreter', 'مترجم', (t) => t('search.showCard')),
  createSearchScene('no-results', 'qqqzzz', (t) => t('search.noResults')),
];
