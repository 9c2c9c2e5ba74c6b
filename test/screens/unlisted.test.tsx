import { screen } from '@testing-library/react-native';

import { createFeed } from '@test/factories/resource';
import { CLINIC, PANTRY } from '@test/factories/sampleCatalog';
import { CLINIC_NOTE, SAVED_CLINIC } from '@test/factories/savedItems';
import { createSeededAdapters, mountApp, renderApp } from '@test/renderApp';
import {
  getButton,
  getNothingSavedHeading,
  listCardTitles,
} from '@test/screenQueries';
import { flushPromises, pressButton, pressTab } from '@test/userActions';

function renderUnlistedItem(options) {
  return renderApp({
    path: '/saved',
    resources: [PANTRY],
    savedItems: [SAVED_CLINIC],
    notes: [CLINIC_NOTE],
    ...options,
  });
}

describe('an item that is no longer listed', () => {
  it('keeps its name, label and note readable', async () => {
    await renderUnlistedItem();

    for (const expectedText of [
      'No longer listed',
      'Lakeside Clinic',
      'Family clinic',
      'Tuesday at 10',
    ]) {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  });

  it.each(['/saved', '/resource/clinic'])(
    'keeps the note of an unsaved resource readable on %s',
    async (path) => {
      await renderUnlistedItem({ path, savedItems: [] });

      expect(screen.getByText('Lakeside Clinic')).toBeOnTheScreen();
      expect(screen.getByText('Tuesday at 10')).toBeOnTheScreen();
    },
  );

  it('has Delete as its only action', async () => {
    await renderUnlistedItem();

    expect(listCardTitles()).toEqual([]);
    expect(screen.getAllByRole('button', { name: /clinic/i })).toHaveLength(1);
    expect(getButton('Delete Family clinic')).toBeOnTheScreen();
  });

  it('is deleted together with its note', async () => {
    await renderUnlistedItem();

    await pressButton('Delete Family clinic');

    expect(getNothingSavedHeading()).toBeOnTheScreen();
  });

  it('gets its label and note back on Undo', async () => {
    await renderUnlistedItem();
    await pressButton('Delete Family clinic');

    await pressButton('Undo');

    expect(screen.getByText('Family clinic')).toBeOnTheScreen();
    expect(screen.getByText('Tuesday at 10')).toBeOnTheScreen();
  });

  it('returns when a new catalog lists its id', async () => {
    const { feedClient } = await renderUnlistedItem({ path: '/settings' });
    feedClient.response = createFeed({ version: 6, resources: [CLINIC] });

    await pressButton('Update resource list now');
    await pressTab('Saved');

    expect(listCardTitles()).toEqual(['Family clinic']);
    expect(screen.queryByText('No longer listed')).toBeNull();
  });
});

it('marks no item as unlisted while the catalog loads', async () => {
  mountApp(
    await createSeededAdapters({ savedItems: [SAVED_CLINIC] }),
    '/saved',
  );

  await flushPromises();

  expect(screen.getByRole('heading', { name: 'Saved' })).toBeOnTheScreen();
  expect(screen.queryByText('No longer listed')).toBeNull();
});
