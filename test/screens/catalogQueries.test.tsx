import { screen } from '@testing-library/react-native';

import { createFeed } from '@test/factories/resource';
import {
  CLINIC,
  createResourceAtDistance,
  HOTLINE,
  PANTRY,
  SHELTER,
} from '@test/factories/sampleCatalog';
import { createSeededAdapters, launchApp, renderApp } from '@test/renderApp';
import {
  getButton,
  listCardTitles,
  listOutline,
  queryButton,
} from '@test/screenQueries';
import { pressButton, pressRadio } from '@test/userActions';

it('does not call a saved resource unlisted while the stored JSON catalog is imported', async () => {
  const adapters = await createSeededAdapters({
    resources: [PANTRY],
    savedItems: [{ resource: CLINIC }, { resource: PANTRY }],
  });
  adapters.catalogDirectory.writeText(
    'catalog-6.json',
    JSON.stringify(createFeed()),
  );
  adapters.catalogDirectory.readText = () => new Promise(() => {});

  await launchApp(adapters, '/saved');

  expect(listCardTitles()).toEqual(['Corner Pantry']);
  expect(screen.queryByText('No longer listed')).toBeNull();
});

it('adds the last page of a section, and then offers no more', async () => {
  const offices = Array.from({ length: 32 }, (_, index) =>
    createResourceAtDistance(index / 2),
  );
  await renderApp({ path: '/nearby', resources: [...offices, HOTLINE] });
  await pressButton('Phone or online');

  await pressButton('Show more: Near you');

  expect(listCardTitles()).toContain('Office 15.5');
  expect(queryButton(/^Show more/)).toBeNull();
});

describe('the emergency category', () => {
  const office = createResourceAtDistance(1, { categoryIds: ['emergency'] });
  const options = {
    path: '/nearby?categories=emergency',
    resources: [office, SHELTER, HOTLINE],
  };

  it('lists 911 and the hotlines above the offices', async () => {
    await renderApp(options);

    expect(listOutline()).toEqual([
      '# Is someone in danger now?',
      '# Nationwide',
      'Sample Hotline',
      '# Serves your state',
      'Safe Harbor',
      '# 1 place within 25 miles',
      'Office 1',
    ]);
  });

  it('offers 911 on the map', async () => {
    await renderApp(options);

    await pressRadio('Map');

    expect(getButton('Call 911')).toBeOnTheScreen();
  });
});

describe('a resource that was merged into another', () => {
  const resources = [{ ...CLINIC, aliasIds: ['old-clinic'] }];
  const oldClinic = { ...CLINIC, id: 'old-clinic' };

  it('shows as saved on the merged resource', async () => {
    await renderApp({
      path: '/resource/clinic',
      resources,
      savedItems: [{ resource: oldClinic }],
    });

    expect(screen.getByRole('checkbox', { name: 'Saved' })).toBeChecked();
  });

  it('opens from Saved with its own note, although the merged resource has another', async () => {
    await renderApp({
      path: '/saved',
      resources,
      savedItems: [{ resource: oldClinic, label: 'Family clinic' }],
      notes: [
        { resource: oldClinic, text: 'Ask for Ana' },
        { resource: CLINIC, text: 'Second floor' },
      ],
    });

    await pressButton('Family clinic');

    expect(getButton('My note')).toBeOnTheScreen();
    expect(screen.getByText('Ask for Ana')).toBeOnTheScreen();
  });
});
