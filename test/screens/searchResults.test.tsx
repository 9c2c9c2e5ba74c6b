import { screen } from '@testing-library/react-native';

import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { getTranslator } from '@/lib/i18n/i18n';
import { resolveText } from '@/lib/i18n/localizedText';
import {
  createNationwideResource,
  createResource,
  createStatewideResource,
} from '@test/factories/resource';
import {
  CLINIC,
  DISTANT_LAW_OFFICE,
  LAW_OFFICE,
  SAMPLE_RESOURCES,
} from '@test/factories/sampleCatalog';
import { renderSearch } from '@test/renderApp';
import {
  getButton,
  getHeading,
  listCardTitles,
  listOutline,
} from '@test/screenQueries';
import { dispatchEvent, pressButton } from '@test/userActions';

describe('results', () => {
  it('are local, statewide, farther away, then nationwide', async () => {
    const { categoryIds, serviceTypeIds } = LAW_OFFICE;
    const resources = [
      DISTANT_LAW_OFFICE,
      createNationwideResource({ categoryIds, serviceTypeIds }),
      createStatewideResource({ categoryIds, serviceTypeIds }),
      LAW_OFFICE,
      CLINIC,
    ];

    await renderSearch('lawyer', { resources });

    expect(listOutline()).toEqual([
      '# 1 place within 25 miles',
      'Bridge Law Office',
      '# Serves your state',
      'Sample State Line',
      '# Farther away',
      'Anchor Law Office',
      '# Nationwide',
      'Sample Hotline',
    ]);
  });

  it('give the closest distance when none is within the radius', async () => {
    await renderSearch('lawyer', { resources: [DISTANT_LAW_OFFICE] });

    expect(
      screen.getByText(/The closest one is 80.0 miles away/),
    ).toBeOnTheScreen();
  });

  it('show the city of a row beyond the radius', async () => {
    await renderSearch('lawyer');

    expect(
      screen.getByText(
        `${DISTANT_LAW_OFFICE.city}, ${DISTANT_LAW_OFFICE.state}`,
      ),
    ).toBeOnTheScreen();
  });

  it('start with the guide that fits', async () => {
    await renderSearch('eviction');

    expect(getButton(/^What to do/)).toBeOnTheScreen();
  });

  it('offer the show card for an interpreter', async () => {
    await renderSearch('interpreter');

    await pressButton('Show a card that asks for an interpreter');

    expect(getHeading('Show this card')).toBeOnTheScreen();
  });

  it('are alphabetical with no location', async () => {
    await renderSearch('lawyer', { zip: null });

    expect(listCardTitles()).toEqual([
      'Anchor Law Office',
      'Bridge Law Office',
    ]);
  });

  it('start with an exact name at any distance', async () => {
    await renderSearch('Anchor Law Office');

    expect(listOutline().slice(0, 2)).toEqual([
      '# Best match',
      'Anchor Law Office',
    ]);
  });

  it('name the corrected word after a typo', async () => {
    await renderSearch('lawyre');

    expect(screen.getByText('Results for “lawyer”')).toBeOnTheScreen();
  });

  it.each(['clinic', 'عيـــادة'])(
    'for "%s" in Arabic show each record once, in Arabic',
    async (query) => {
      await renderSearch(query, { language: 'ar' });

      expect(listCardTitles()).toEqual(['عيادة الأسرة']);
    },
  );

  it('for "asylum" in Arabic show a record once when its name and its service match', async () => {
    const asylumOffice = createResource({
      name: { en: 'Asylum Help Desk', ar: 'مكتب مساعدة اللجوء' },
      categoryIds: ['resettlement'],
      serviceTypeIds: ['asylum_assistance'],
    });

    await renderSearch('asylum', { language: 'ar', resources: [asylumOffice] });

    expect(listCardTitles()).toEqual([asylumOffice.name.ar]);
  });

  it('are still there after a visit to Resource detail', async () => {
    await renderSearch('lawyer');

    await pressButton('Bridge Law Office');
    await pressButton('Back');

    expect(getHeading('1 place within 25 miles')).toBeOnTheScreen();
  });
});

it.each([
  ['my husband hits me', 'en'],
  ['mi esposo me pega', 'es'],
  ['زوجي يضربني', 'ar'],
])(
  'answers "%s" with 911, then the domestic violence hotline',
  async (query, language) => {
    const hotline = loadBundledFeed().resources.find(
      ({ id }) => id === 'us-domestic-violence',
    );

    await renderSearch(query, {
      language,
      resources: [...SAMPLE_RESOURCES, hotline],
    });

    expect(
      getHeading(getTranslator(language)('emergency.question')),
    ).toBeOnTheScreen();
    expect(listCardTitles()[0]).toBe(resolveText(hotline.name, language).text);
  },
);

describe('a location in the query', () => {
  const resources = [
    LAW_OFFICE,
    { ...DISTANT_LAW_OFFICE, lat: 39.92, lon: -83.81, state: 'OH' },
  ];

  it('can be changed to another town of its name', async () => {
    await renderSearch('lawyer in springfield', { resources });

    await pressButton('Near Springfield, IL');
    await dispatchEvent(
      screen.getByRole('radio', { name: 'Springfield, OH' }),
      'press',
    );

    expect(listCardTitles()).toEqual(['Anchor Law Office']);
  });

  it('can be removed', async () => {
    await renderSearch('lawyer in springfield', { resources });

    await pressButton('Do not search near Springfield, IL');

    expect(listCardTitles()).toEqual(['Bridge Law Office']);
  });

  it("leaves the user's own location as it is", async () => {
    await renderSearch('48126');

    await pressButton('Back');

    expect(screen.queryByText(/Dearborn/)).not.toBeOnTheScreen();
  });

  it('that is no ZIP says so', async () => {
    await renderSearch('00000');

    expect(getHeading('ZIP code not found')).toBeOnTheScreen();
  });
});
