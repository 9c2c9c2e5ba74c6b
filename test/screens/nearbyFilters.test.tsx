import { screen } from '@testing-library/react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import { getLanguageName } from '@/lib/i18n/languageNames';
import { LANGUAGES } from '@/lib/i18n/languages';
import { renderApp } from '@test/renderApp';
import {
  getButton,
  getHeading,
  listCardTitles,
  listOutline,
} from '@test/screenQueries';
import {
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
} from '@test/userActions';

describe('category chips', () => {
  it('combine with OR', async () => {
    await renderApp({ path: '/nearby' });

    await pressCheckbox('Healthcare');
    await pressCheckbox('Lawyers and rights');

    expect(listCardTitles()).toEqual(['Lakeside Clinic', 'Bridge Law Office']);
  });

  it('select everything when none is checked', async () => {
    await renderApp({ path: '/nearby?categories=health' });

    await pressCheckbox('Healthcare');

    expect(getHeading('4 places')).toBeOnTheScreen();
  });

  it('start with the selected one each time the screen opens', async () => {
    await renderApp({ path: '/nearby?categories=health' });
    await pressTab('Home');

    await pressButton('Children and youth');

    const [firstChip] = screen.getAllByRole('checkbox');
    expect(firstChip).toHaveAccessibleName('Children and youth');
    expect(firstChip).toBeChecked();
  });

  it('keep their selection across a change of tab', async () => {
    await renderApp({ path: '/nearby' });
    await pressCheckbox('Healthcare');

    await pressTab('Saved');
    await pressTab('Nearby');

    expect(listCardTitles()).toEqual(['Lakeside Clinic']);
  });

  it('ignore unknown values in a link', async () => {
    await renderApp({
      path: '/nearby?categories=pets&services=grooming&speaks=12',
    });

    expect(getHeading('4 places')).toBeOnTheScreen();
  });

  it('can be cleared from a list with no match at any distance', async () => {
    await renderApp({ path: '/nearby?categories=jobs' });

    await pressButton('Show all kinds of help');

    expect(getHeading('4 places')).toBeOnTheScreen();
  });
});

describe('service type chips', () => {
  it('appear only for the selected categories', async () => {
    await renderApp({ path: '/nearby?categories=health' });

    expect(screen.getByRole('checkbox', { name: 'Dentist' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: 'Food pantry' })).toBeNull();
  });

  it('narrow only their own category', async () => {
    await renderApp({ path: '/nearby?categories=health,housing_food' });

    await pressCheckbox('Food pantry');

    expect(listCardTitles()).toEqual(['Lakeside Clinic', 'Corner Pantry']);
  });

  it('are cleared with their category', async () => {
    await renderApp({
      path: '/nearby?categories=housing_food&services=food_pantry',
    });

    await pressCheckbox('Housing and food');
    await pressCheckbox('Housing and food');

    expect(listCardTitles()).toEqual(['Corner Pantry', 'Tenant Office']);
  });
});

describe('"Speaks my language"', () => {
  it.each(LANGUAGES)(
    'in "%s" lists the rows that name the language before those that name none',
    async (language) => {
      const t = getTranslator(language);
      await renderApp({ path: '/nearby', language, isOffline: true });

      await pressButton(t('nearby.filters'));
      await pressButton(new RegExp(`^${t('nearby.languageFilter')}`));
      await pressRadio(getLanguageName('so', language));
      await pressButton(
        t('nearby.showResults', {
          resourceCount: t('nearby.resourceCount', { count: 3 }),
        }),
      );

      expect(listOutline().slice(1, 4)).toEqual([
        'Corner Pantry',
        `# ${t('sections.languageUnknown')}`,
        'Tenant Office',
      ]);
      expect(screen.getByText(t('nearby.interpreterNotice'))).toBeOnTheScreen();
    },
  );

  it('offers the nearby resources that it hides when it leaves none', async () => {
    await renderApp({ path: '/nearby?categories=health&speaks=so' });

    await pressButton('Show places in any language');

    expect(listCardTitles()).toEqual(['Lakeside Clinic']);
  });

  it("is cleared by a change of the app's language", async () => {
    await renderApp({ path: '/nearby?speaks=so' });

    await pressTab('Home');
    await pressButton('Language');
    await pressRadio('Español');
    await pressTab('Cerca');

    expect(getButton(/^Filtros$/)).toBeOnTheScreen();
  });

  it('is cleared by "Any language"', async () => {
    await renderApp({ path: '/nearby?speaks=so' });

    await pressButton('Filters (1)');
    await pressButton('Speaks my language, Somali');
    await pressRadio('Any language');

    expect(getButton('Show 4 places')).toBeOnTheScreen();
  });

  it.each([
    ['es', null, /^Clínica del Lago/],
    ['ar', null, /^عيادة الأسرة/],
    ['en', 'so', /^Corner Pantry/],
  ])(
    'in "%s" with spoken language %s is a badge on the matching row only',
    async (language, spokenLanguageCode, expectedName) => {
      await renderApp({
        path: '/nearby',
        language,
        settings: { spokenLanguageCode },
      });

      const badgeLabel = getLanguageName(
        spokenLanguageCode ?? language,
        language,
      );
      expect(getButton(badgeLabel)).toHaveAccessibleName(expectedName);
    },
  );
});
