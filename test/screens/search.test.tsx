import { screen } from '@testing-library/react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import { PRIMARY_LANGUAGES } from '@/lib/i18n/languages';
import { CLINIC } from '@test/factories/sampleCatalog';
import { renderSearch } from '@test/renderApp';
import {
  getHeading,
  getSelectedTab,
  listCardTitles,
} from '@test/screenQueries';
import { pressButton } from '@test/userActions';

it.each(['i need', 'necesito un', 'بدي'])(
  'keeps the suggestions for the unfinished query "%s"',
  async (query) => {
    await renderSearch(query);

    expect(getHeading('People often look for')).toBeOnTheScreen();
  },
);

it('calls 911 before anything is typed', async () => {
  const { externalApps } = await renderSearch('');

  await pressButton('Call 911');

  expect(externalApps.openedUrls).toEqual(['tel:911']);
});

describe('no results', () => {
  it.each([
    ['regular expression characters', '(.*[\\'],
    ['a 10,000-character paste', 'qzx '.repeat(2500)],
  ])('is the answer to %s', async (_description, query) => {
    await renderSearch(query);

    expect(getHeading('We found nothing for that')).toBeOnTheScreen();
  });

  it('offers 911 beside the one in the header', async () => {
    await renderSearch('qzxqzx');

    expect(screen.getAllByRole('button', { name: 'Call 911' })).toHaveLength(2);
  });

  it('offers 211', async () => {
    const { externalApps } = await renderSearch('qzxqzx');

    await pressButton('Call 211');

    expect(externalApps.openedUrls).toEqual(['tel:211']);
  });

  it('offers the categories', async () => {
    await renderSearch('qzxqzx');

    await pressButton('Healthcare');

    expect(getSelectedTab()).toHaveAccessibleName('Nearby');
    expect(listCardTitles()).toEqual(['Lakeside Clinic']);
  });
});

describe('suggestions', () => {
  it.each(PRIMARY_LANGUAGES)(
    'in "%s" run their search on a tap',
    async (language) => {
      const suggestion = getTranslator(language)('search.suggestions.doctor');
      await renderSearch('', { language });

      await pressButton(suggestion);

      expect(screen.getByRole('searchbox')).toHaveDisplayValue(suggestion);
      expect(listCardTitles()).toEqual([CLINIC.name[language]]);
    },
  );

  it('return when the query is cleared', async () => {
    await renderSearch('lawyer');

    await pressButton('Clear search');

    expect(getHeading('People often look for')).toBeOnTheScreen();
  });
});

it('keeps no query once the user leaves', async () => {
  const { keyValueStorage } = await renderSearch('lawyer');

  await pressButton('Back');
  await pressButton(/^Search/);

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(keyValueStorage.getStoredText()).not.toContain('lawyer');
});
