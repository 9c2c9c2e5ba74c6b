import { screen } from '@testing-library/react-native';

import { openResource } from '@/components/navigation';
import { ANSWER_DELAY_MS } from '@/features/search/hooks/useDebouncedAnswer';
import {
  CLINIC,
  createResourceAtDistance,
  PANTRY,
} from '@test/factories/sampleCatalog';
import { createSeededAdapters, launchApp, renderApp } from '@test/renderApp';
import { getHeading, listCardTitles, listOutline } from '@test/screenQueries';
import {
  advanceTime,
  applyDeviceEvent,
  dispatchEvent,
  flushUpdates,
  pressButton,
  pressCheckbox,
  pressTab,
} from '@test/userActions';

/** Two more than a page. */
const OFFICES = Array.from({ length: 32 }, (_, index) =>
  createResourceAtDistance(index / 2, {
    categoryIds: ['community'],
    schedule: '24/7',
  }),
);

/** Launches the app, and returns a function after which no statement that matches `sqlPattern` is answered. */
async function renderWithStallableDatabase({ path, ...options }) {
  const adapters = await createSeededAdapters(options);
  const openDatabase = jest.spyOn(adapters.catalogDirectory, 'openDatabase');
  await launchApp(adapters, path);
  const database = await openDatabase.mock.results.at(-1).value;
  const selectRows = database.selectRows.bind(database);
  return (sqlPattern = /./) =>
    jest
      .spyOn(database, 'selectRows')
      .mockImplementation((statement) =>
        sqlPattern.test(statement.sql)
          ? new Promise(() => {})
          : selectRows(statement),
      );
}

function enterQuery(query) {
  return dispatchEvent(screen.getByRole('searchbox'), 'changeText', query);
}

function scrollToEnd() {
  return dispatchEvent(screen.getByText('Office 1'), 'scroll', {
    nativeEvent: { contentOffset: { y: 1500 } },
  });
}

describe('while a query is pending', () => {
  it('keeps the previous rows after a chip is pressed', async () => {
    const stallQueries = await renderWithStallableDatabase({ path: '/nearby' });
    const expectedOutline = listOutline();
    stallQueries();

    await pressCheckbox('Healthcare');

    expect(listOutline()).toEqual(expectedOutline);
  });

  it('shows no skeleton or title at first', async () => {
    const stallQueries = await renderWithStallableDatabase({ path: '/nearby' });
    stallQueries();

    await pressButton('Lakeside Clinic');

    expect(screen.queryByRole('heading')).toBeNull();
  });

  it('shows the skeleton later, and does not call a saved resource unlisted', async () => {
    const stallQueries = await renderWithStallableDatabase({
      path: '/saved',
      savedItems: [{ resource: CLINIC }, { resource: PANTRY }],
    });
    stallQueries();

    await pressButton('Lakeside Clinic');
    await advanceTime(1000);

    expect(screen.getByText(/^Loading/)).toBeOnTheScreen();
    expect(screen.queryByText('No longer listed')).toBeNull();
  });

  it('shows the skeleton on Saved, and no unlisted item', async () => {
    const stallQueries = await renderWithStallableDatabase({
      path: '/',
      savedItems: [{ resource: CLINIC }],
    });
    stallQueries();

    await pressTab('Saved');
    await advanceTime(1000);

    expect(listOutline()).toEqual(['# Saved', '# Loading the list…']);
    expect(screen.queryByText('No longer listed')).toBeNull();
  });

  it('does not show the card without its resource', async () => {
    const stallQueries = await renderWithStallableDatabase({ path: '/' });
    stallQueries();

    await applyDeviceEvent(() => openResource(CLINIC.id, '/show-card'));

    expect(screen.queryByText(/Can you please help me/)).toBeNull();
  });
});

describe('while the guides are pending', () => {
  it('Nearby shows no row that a guide could move', async () => {
    const stallQueries = await renderWithStallableDatabase({ path: '/' });
    stallQueries(/guides/);

    await pressTab('Nearby');

    expect(listCardTitles()).toEqual([]);
  });

  it('Search shows no row that a guide could move', async () => {
    const stallQueries = await renderWithStallableDatabase({ path: '/' });
    stallQueries(/guides/);
    await pressButton(/^Search/);

    await enterQuery('doctor');

    expect(listCardTitles()).toEqual([]);
  });
});

describe('a scrolled list', () => {
  it('shows its first rows after a chip is pressed, before any scroll event', async () => {
    await renderApp({ path: '/nearby', resources: OFFICES });
    await scrollToEnd();
    expect(listCardTitles()).not.toContain('Office 0');

    await pressCheckbox('Community');

    expect(listCardTitles()[0]).toBe('Office 0');
  });

  it('keeps its added page when a resource closes', async () => {
    // The clock starts at 6 AM in Chicago.
    const closingPantry = {
      ...PANTRY,
      schedule: 'Mo-Su 05:00-06:01',
      timeZone: 'America/Chicago',
    };
    await renderApp({
      path: '/nearby?flags=isOpenToday',
      resources: [...OFFICES, closingPantry],
    });
    await scrollToEnd();
    await pressButton(/^Show more/);

    await advanceTime(60_000);
    await flushUpdates();

    expect(listCardTitles().at(-1)).toBe('Office 15.5');
  });
});

describe('a keystroke that matches nothing', () => {
  it('keeps the previous rows', async () => {
    await renderApp({ path: '/search' });
    await enterQuery('lakeside');

    await enterQuery('lakesidezzz');

    expect(listCardTitles()).toEqual(['Lakeside Clinic']);
  });

  it('keeps the suggestions during a ZIP code', async () => {
    await renderApp({ path: '/search' });

    await enterQuery('481');

    expect(getHeading('People often look for')).toBeOnTheScreen();
  });

  it('says so once the typing pauses', async () => {
    await renderApp({ path: '/search' });
    await enterQuery('lakeside');

    await enterQuery('lakesidezzz');
    await advanceTime(ANSWER_DELAY_MS);

    expect(getHeading('We found nothing for that')).toBeOnTheScreen();
  });

  it('does not replace the rows of a later keystroke', async () => {
    await renderApp({ path: '/search' });
    await enterQuery('lakesidezzz');

    await enterQuery('lakeside');
    await advanceTime(ANSWER_DELAY_MS);

    expect(listCardTitles()).toEqual(['Lakeside Clinic']);
  });
});

describe('a keystroke that ends a word of danger', () => {
  async function typePastDanger() {
    await renderApp({ path: '/search' });
    await enterQuery('fire');
    await enterQuery('fired');
  }

  it('keeps the 911 card at first', async () => {
    await typePastDanger();

    expect(screen.getByText(/in danger/i)).toBeOnTheScreen();
  });

  it('removes the 911 card after a pause', async () => {
    await typePastDanger();

    await advanceTime(ANSWER_DELAY_MS);

    expect(screen.queryByText(/in danger/i)).toBeNull();
  });
});
