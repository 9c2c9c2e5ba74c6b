import { screen } from '@testing-library/react-native';

import { createFeed } from '@test/factories/resource';
import { CLINIC, LAW_OFFICE, PANTRY } from '@test/factories/sampleCatalog';
import { CLINIC_NOTE } from '@test/factories/savedItems';
import { renderApp, restartApp } from '@test/renderApp';
import {
  getButton,
  getHeading,
  getNothingSavedHeading,
  listCardTitles,
  queryMap,
} from '@test/screenQueries';
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
} from '@test/userActions';

describe('6. Save with label', () => {
  async function saveWithLabel() {
    const adapters = await renderApp({ path: '/resource/clinic' });
    await pressCheckbox('Save');
    await pressButton('Add label');
    await enterText('Label', 'Family clinic');
    await pressButton('Save');
    return adapters;
  }

  it('shows the label in Saved', async () => {
    await saveWithLabel();

    await pressButton('Back');
    await pressTab('Saved');

    expect(listCardTitles()).toEqual(['Family clinic']);
  });

  it('keeps it after a restart', async () => {
    await restartApp(await saveWithLabel());

    await pressTab('Saved');

    expect(listCardTitles()).toEqual(['Family clinic']);
  });
});

describe('7. Note lifecycle', () => {
  async function openStoredNote() {
    const adapters = await renderApp({
      path: '/resource/clinic',
      notes: [{ resource: CLINIC, text: 'Tuesday at 10' }],
    });
    await pressButton('My note');
    return adapters;
  }

  it('shows an added note on Resource detail', async () => {
    await renderApp({ path: '/resource/clinic' });

    await pressButton('Add note');
    await enterText('Note', 'Tuesday at 10');
    await pressButton('Save');

    expect(screen).toHavePathname('/resource/clinic');
    expect(screen.getByText('Tuesday at 10')).toBeOnTheScreen();
  });

  it('shows only the new text after an edit', async () => {
    await openStoredNote();

    await enterText('Note', 'Friday at 9');
    await pressButton('Save');

    expect(screen.getByText('Friday at 9')).toBeOnTheScreen();
    expect(screen.queryByText('Tuesday at 10')).toBeNull();
  });

  it('removes a deleted note from Resource detail', async () => {
    await openStoredNote();

    await pressButton('Delete note');

    expect(screen).toHavePathname('/resource/clinic');
    expect(screen.queryByText('Tuesday at 10')).toBeNull();
  });

  it('has no note after a deletion and a restart', async () => {
    const adapters = await openStoredNote();
    await pressButton('Delete note');

    await restartApp(adapters, '/resource/clinic');

    expect(getButton('Add note')).toBeOnTheScreen();
  });
});

describe('8. Widen radius', () => {
  function renderEmptyRadius() {
    return renderApp({
      path: '/nearby',
      resources: [LAW_OFFICE],
      settings: { radiusMiles: 10 },
    });
  }

  it('says that 10 miles has no resources', async () => {
    await renderEmptyRadius();

    expect(getHeading('No resources within 10 miles')).toBeOnTheScreen();
  });

  it('widens to 25 miles and refreshes the results', async () => {
    await renderEmptyRadius();

    await pressButton(/^Widen/);

    expect(getButton('Search distance, 25 miles')).toBeOnTheScreen();
    expect(getHeading('1 place')).toBeOnTheScreen();
    expect(listCardTitles()).toEqual(['Bridge Law Office']);
  });
});

describe('9. Catalogue update', () => {
  async function updateToVersion6() {
    const { feedClient } = await renderApp({
      path: '/settings',
      savedItems: [{ resource: CLINIC }],
    });
    feedClient.response = createFeed({ version: 6, resources: [PANTRY] });
    await pressButton('Update resource list now');
  }

  it('shows version 6 in Settings', async () => {
    await updateToVersion6();

    expect(screen.getByText(/^Version 6/)).toBeOnTheScreen();
  });

  it('marks a removed saved resource', async () => {
    await updateToVersion6();

    await pressTab('Saved');

    expect(screen.getByText('Lakeside Clinic')).toBeOnTheScreen();
    expect(screen.getByText('No longer listed')).toBeOnTheScreen();
  });
});

describe('10. Offline map', () => {
  it('shows the list with the offline message', async () => {
    await renderApp({ path: '/nearby', isOffline: true });

    await pressRadio('Map');

    expect(
      screen.getByText('Map unavailable offline — showing list'),
    ).toBeOnTheScreen();
    expect(listCardTitles()).toContain('Lakeside Clinic');
    expect(queryMap()).toBeNull();
  });
});

describe('11. Emergency offline', () => {
  it('opens the dialer with 911', async () => {
    const { externalApps } = await renderApp({ isOffline: true });

    await pressButton('Call 911');

    expect(externalApps.openedUrls).toEqual(['tel:911']);
  });
});

describe('12. Clear my data', () => {
  async function clearMyData() {
    await renderApp({
      path: '/settings',
      savedItems: [{ resource: CLINIC }, { resource: PANTRY }],
      notes: [CLINIC_NOTE],
    });
    await pressButton('Clear my data');
    await pressButton('Yes, clear everything');
  }

  it('removes the saved location', async () => {
    await clearMyData();

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('removes the saved items and the note', async () => {
    await clearMyData();

    await pressTab('Saved');

    expect(getNothingSavedHeading()).toBeOnTheScreen();
  });

  it('keeps the catalog', async () => {
    await clearMyData();

    await pressTab('Nearby');

    expect(listCardTitles()).toContain('Lakeside Clinic');
  });
});
