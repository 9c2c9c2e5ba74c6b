import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  CLINIC,
  createResourceAtDistance,
  DISTANT_LAW_OFFICE,
  HOTLINE,
  LAW_OFFICE,
  PANTRY,
  SHELTER,
} from '@test/factories/sampleCatalog';
import { renderNearby } from '@test/renderApp';
import {
  getButton,
  getHeading,
  listCardDistances,
  listCards,
  listCardTitles,
  listOutline,
  queryButton,
  sortByListOffset,
} from '@test/screenQueries';
import { advanceTime, pressButton, pressTab } from '@test/userActions';

describe('order', () => {
  it('is local by distance, then statewide, then nationwide', async () => {
    await renderNearby();

    expect(listOutline()).toEqual([
      '# 4 places',
      'Lakeside Clinic',
      'Corner Pantry',
      'Tenant Office',
      'Bridge Law Office',
      '# Serves your state',
      'Safe Harbor',
      '# Nationwide',
      'Sample Hotline',
    ]);
    expect(listCardDistances()).toEqual([1, 3, 8, 18]);
  });

  it('is alphabetical with no location, with cities and no radius', async () => {
    await renderNearby({
      zip: null,
      resources: [LAW_OFFICE, DISTANT_LAW_OFFICE],
    });

    expect(listCardTitles()).toEqual([
      'Anchor Law Office',
      'Bridge Law Office',
    ]);
    expect(screen.getByText('Milwaukee, WI')).toBeOnTheScreen();
    expect(screen.queryByText(/\d mi/)).toBeNull();
  });

  it('leaves out the statewide help of other states', async () => {
    await renderNearby({ zip: '48126', resources: [SHELTER, HOTLINE] });

    expect(listCardTitles()).toEqual(['Sample Hotline']);
  });
});

describe('a long list', () => {
  const resources = [
    ...Array.from({ length: 200 }, (_, index) =>
      createResourceAtDistance(index / 10),
    ),
    HOTLINE,
  ];

  it('mounts only the rows near the viewport', async () => {
    await renderNearby({ resources });

    expect(getHeading('200 places')).toBeOnTheScreen();
    expect(listCards().length).toBeLessThan(40);
  });

  it('offers the related guide after the fifth row', async () => {
    await renderNearby({
      path: '/nearby?categories=health',
      resources: Array.from({ length: 7 }, (_, index) => ({
        ...CLINIC,
        id: `clinic-${index}`,
      })),
    });

    const cards = screen.getAllByRole('button', {
      name: /^(Lakeside Clinic|What to do)/,
    });
    expect(cards).toHaveLength(8);
    expect(sortByListOffset(cards)[5]).toHaveAccessibleName(/^What to do/);
  });

  it('has a link that scrolls to help by phone or online', async () => {
    await renderNearby({ resources });

    await pressButton('Phone or online');

    expect(getHeading('Nationwide')).toBeOnTheScreen();
  });
});

describe('an empty radius', () => {
  it('is followed by state lines, the three nearest matches and nationwide help', async () => {
    await renderNearby({
      resources: [
        HOTLINE,
        SHELTER,
        ...[190, 180, 170, 150].map((miles) => createResourceAtDistance(miles)),
      ],
    });

    expect(listOutline()).toEqual([
      '# No resources within 25 miles',
      '# Serves your state',
      'Safe Harbor',
      '# Closest to you',
      'Office 150',
      'Office 170',
      'Office 180',
      '# Nationwide',
      'Sample Hotline',
    ]);
  });

  it('offers 211', async () => {
    const { externalApps } = await renderNearby({ zip: '68850' });

    await pressButton('Call 211');

    expect(externalApps.openedUrls).toEqual(['tel:211']);
  });

  it('has no Widen button at 100 miles', async () => {
    await renderNearby({ zip: '68850', settings: { radiusMiles: 100 } });

    expect(getHeading('No resources within 100 miles')).toBeOnTheScreen();
    expect(queryButton(/^Widen/)).toBeNull();
  });

  it('widens without changing the default radius', async () => {
    await renderNearby({ zip: '68850' });

    await pressButton('Widen to 50 miles');
    expect(getHeading('No resources within 50 miles')).toBeOnTheScreen();

    await pressTab('Settings');

    expect(getButton('Starting distance, 25 miles')).toBeOnTheScreen();
  });
});

it('announces the result count to a screen reader', async () => {
  await renderNearby({ resources: [CLINIC, PANTRY] });

  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '2 places within 25 miles',
  );
});

it('lists nationwide phone lines before websites', async () => {
  const website = {
    ...HOTLINE,
    id: 'guide',
    name: { en: 'A Guide' },
    phone: undefined,
    website: 'https://guide.example',
  };

  await renderNearby({ resources: [website, HOTLINE] });

  expect(listCardTitles()).toEqual([HOTLINE.name.en, 'A Guide']);
});
