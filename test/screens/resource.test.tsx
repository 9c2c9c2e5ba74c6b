import { screen } from '@testing-library/react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import { createExampleRecord } from '@test/factories/exampleRecord';
import { createResource } from '@test/factories/resource';
import { CLINIC, PANTRY, SHELTER } from '@test/factories/sampleCatalog';
import { renderApp, renderResourceDetail } from '@test/renderApp';
import { getButton, getHeading, getSelectedTab } from '@test/screenQueries';
import { pressButton } from '@test/userActions';

describe('facts', () => {
  it('are all shown for a complete record', async () => {
    await renderResourceDetail(CLINIC);

    expect(getHeading('Lakeside Clinic')).toBeOnTheScreen();
    for (const expectedText of [
      'Healthcare · 1.0 miles away',
      'Checkups for all ages.',
      'Call before you go.',
      '100 Sample St Chicago, IL 60601',
      '(312) 555-0199',
      'clinic.example',
      'Mondays',
      'English, Spanish, Arabic',
      'Free',
      'Doctor and clinic visits',
      'Source: Sample Source, October 2026',
    ]) {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  });

  it('and their actions are hidden when unknown', async () => {
    await renderResourceDetail(createResource({ phone: undefined }));

    expect(getButton('Directions')).toBeOnTheScreen();
    expect(
      screen.queryByText(
        /^(Call|Phone|Website|Hours|Languages spoken|Cost|Free)/,
      ),
    ).toBeNull();
  });

  it('include every category', async () => {
    await renderResourceDetail({ ...CLINIC, categoryIds: ['health', 'youth'] });

    expect(screen.getByText('Children and youth')).toBeOnTheScreen();
  });

  it("are shown for the feed format's example record", async () => {
    await renderResourceDetail(createExampleRecord(), { language: 'es' });

    expect(getHeading('Centro de Aprendizaje Eastside')).toBeOnTheScreen();
    expect(screen.getByText('Chicago, IL 60601')).toBeOnTheScreen();
  });

  it('include no distance with no location', async () => {
    await renderResourceDetail(CLINIC, { zip: null });

    expect(getHeading('Lakeside Clinic')).toBeOnTheScreen();
    expect(screen.queryByText(/miles/)).toBeNull();
  });
});

describe('English fallback', () => {
  it.each([
    ['es', 'Groceries every week. (English)'],
    ['ar', '\u2066Groceries every week. (English)\u2069'],
  ])(
    'in "%s" is marked on the name and the description',
    async (language, expectedDescription) => {
      await renderResourceDetail(PANTRY, { language });

      expect(getHeading(/Corner Pantry.* \(English\)/)).toBeOnTheScreen();
      expect(screen.getByText(expectedDescription)).toBeOnTheScreen();
    },
  );

  it('is not marked on translated text', async () => {
    await renderResourceDetail(CLINIC, { language: 'es' });

    expect(screen.getByText(CLINIC.description.es)).toBeOnTheScreen();
    expect(screen.queryByText(/\(English\)/)).toBeNull();
  });
});

describe('actions', () => {
  it('start with Call', async () => {
    await renderResourceDetail(CLINIC);

    const [firstAction] = screen.getAllByRole('button', {
      name: /^(Call|Directions|Website|Share|Show card)$/,
    });
    expect(firstAction).toHaveAccessibleName('Call');
  });

  it.each([
    ['Call', 'tel:+13125550199'],
    ['Website', 'https://clinic.example'],
  ])('%s opens %s', async (buttonName, expectedUrl) => {
    const { externalApps } = await renderResourceDetail(CLINIC);

    await pressButton(buttonName);

    expect(externalApps.openedUrls).toEqual([expectedUrl]);
  });

  it.each([
    ['Call', 'The call did not start', '(312) 555-0199'],
    ['Website', 'We could not open the website', 'https://clinic.example'],
    [
      'Directions',
      'We could not open a map',
      '100 Sample St Chicago, IL 60601',
    ],
  ])(
    '%s that no app accepts says "%s" and shows %s',
    async (buttonName, expectedTitle, expectedText) => {
      const { crashLogDirectory, externalApps } = await renderResourceDetail(
        CLINIC,
        { settings: { travelMode: 'walking' } },
      );
      externalApps.isFailing = true;

      await pressButton(buttonName);

      expect(getHeading(expectedTitle)).toBeOnTheScreen();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(crashLogDirectory.listFileNames()).toEqual([]);
    },
  );

  it('Call leaves out the extension, which is shown as text', async () => {
    const { externalApps } = await renderResourceDetail(
      createResource({ phone: '312-555-0199 ext. 212' }),
    );

    await pressButton('Call');

    expect(externalApps.openedUrls).toEqual(['tel:+13125550199']);
    expect(screen.getByText('(312) 555-0199 ext. 212')).toBeOnTheScreen();
  });

  it('Call in Arabic leaves out the direction marks of the displayed number', async () => {
    const { externalApps } = await renderResourceDetail(CLINIC, {
      language: 'ar',
    });

    await pressButton(getTranslator('ar')('resource.call'));

    expect(externalApps.openedUrls).toEqual(['tel:+13125550199']);
    expect(screen.getByText('\u2066(312) 555-0199\u2069')).toBeOnTheScreen();
  });
});

it('says "about" for the distance to a ZIP centroid', async () => {
  await renderResourceDetail({ ...CLINIC, isLocationApproximate: true });

  expect(screen.getByText(/about 1\.0 miles away/)).toBeOnTheScreen();
});

it('offers Call, and no address or Directions, for a confidential shelter', async () => {
  await renderResourceDetail(SHELTER);

  expect(getButton('Call')).toBeOnTheScreen();
  expect(screen.getByText('Illinois')).toBeOnTheScreen();
  expect(screen.queryByText(/Directions|Address|miles/)).toBeNull();
});

it('leads to Nearby from a link to an unknown resource', async () => {
  await renderApp({ path: '/resource/unknown' });
  expect(getHeading('This place is not on our list')).toBeOnTheScreen();

  await pressButton('Find help nearby');

  expect(getSelectedTab()).toHaveAccessibleName('Nearby');
});
