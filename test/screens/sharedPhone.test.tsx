import { QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CLINIC_NOTE, SAVED_CLINIC } from '@test/factories/savedItems';
import {
  enterPin,
  PIN,
  queryRenderedTexts,
  returnFromBackground,
} from '@test/privacyActions';
import { renderApp } from '@test/renderApp';
import { queryButton } from '@test/screenQueries';
import {
  applyDeviceEvent,
  dispatchEvent,
  enterText,
  pressButton,
  pressCardButton,
  pressCheckbox,
  pressTab,
} from '@test/userActions';

async function searchFor(query) {
  await applyDeviceEvent(() => router.navigate('/search'));
  await dispatchEvent(screen.getByRole('searchbox'), 'changeText', query);
}

describe('the app switcher', () => {
  async function openAppSwitcher({ appLifecycle, setScreenProtection }) {
    await applyDeviceEvent(() => appLifecycle.setStatus('inactive'));
    return {
      isProtected: setScreenProtection.mock.lastCall[0],
      isCovered: screen.queryByTestId('privacy-cover') !== null,
    };
  }

  const HIDDEN = { isProtected: true, isCovered: true };
  const SHOWN = { isProtected: false, isCovered: false };

  it.each([
    ['/search', {}],
    ['/saved', {}],
    ['/note/clinic', {}],
    ['/resource/clinic', { notes: [CLINIC_NOTE] }],
    ['/resource/shelter', {}],
    ['/show-card?id=shelter', {}],
    ['/guide/abuse', {}],
    ['/nearby?categories=emergency&services=domestic_violence', {}],
  ])('hides %s', async (path, options) => {
    const adapters = await renderApp({ path, ...options });

    expect(await openAppSwitcher(adapters)).toEqual(HIDDEN);
  });

  it.each(['/guide/renting', '/rights-card', '/show-card?id=clinic'])(
    'shows %s, which allows a screenshot',
    async (path) => {
      const adapters = await renderApp({ path });

      expect(await openAppSwitcher(adapters)).toEqual(SHOWN);
    },
  );

  it('shows an ordinary resource that was opened from a search', async () => {
    const adapters = await renderApp();
    await searchFor('Lakeside');

    await pressButton('Lakeside Clinic');

    expect(await openAppSwitcher(adapters)).toEqual(SHOWN);
  });

  it('hides the snackbar that names a deleted label', async () => {
    const adapters = await renderApp({
      path: '/resource/clinic',
      savedItems: [SAVED_CLINIC],
    });

    await pressCheckbox('Saved');

    expect(await openAppSwitcher(adapters)).toEqual(HIDDEN);
  });
});

describe('"Leave now"', () => {
  it.each(['/resource/shelter', '/guide/abuse'])(
    'goes from %s to Home with no way back',
    async (path) => {
      await renderApp();
      await applyDeviceEvent(() => router.navigate(path));

      await pressButton('Leave now');

      expect(screen).toHavePathname('/');
      expect(router.canGoBack()).toBe(false);
    },
  );

  it('erases the search', async () => {
    await renderApp();
    await searchFor('Safe Harbor');
    await pressButton('Safe Harbor');

    await pressButton('Leave now');

    expect(queryRenderedTexts(/Harbor/)).toHaveLength(0);
  });

  it('erases the filters', async () => {
    await renderApp({ path: '/nearby?categories=emergency' });
    await pressButton('Safe Harbor');

    await pressButton('Leave now');
    await pressTab('Nearby');

    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  it('is absent from an ordinary resource', async () => {
    await renderApp({ path: '/resource/clinic' });

    expect(queryButton('Leave now')).toBeNull();
  });
});

it.each([
  ['"Leave now"', '/resource/shelter', ['Leave now']],
  ['"Clear my data"', '/settings', ['Clear my data', 'Yes, clear everything']],
])(
  '%s removes search text from the query cache',
  async (_description, path, buttonNames) => {
    const mountClient = jest.spyOn(QueryClient.prototype, 'mount');
    await renderApp();
    const queryCache = mountClient.mock.contexts.at(-1).getQueryCache();
    const getCachedKeys = () =>
      queryCache
        .getAll()
        .map(({ queryHash }) => queryHash)
        .join();
    await searchFor('harbor');
    await applyDeviceEvent(() => router.push(path));
    expect(getCachedKeys()).toContain('harbor');

    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    expect(getCachedKeys()).not.toContain('harbor');
  },
);

describe('a return from the background', () => {
  it.each([
    ['/resource/shelter', 61_000, '/'],
    ['/guide/abuse', 61_000, '/'],
    ['/resource/shelter', 50_000, '/resource/shelter'],
    ['/resource/clinic', 61_000, '/resource/clinic'],
  ])('to %s after %d ms shows %s', async (path, durationMs, expectedPath) => {
    const adapters = await renderApp({ path });

    await returnFromBackground(adapters, durationMs);

    expect(screen).toHavePathname(expectedPath);
  });

  it("after a call from a shelter's row shows neither the sheet nor the list", async () => {
    const adapters = await renderApp({ path: '/nearby' });
    await pressCardButton('Call Safe Harbor');
    await pressButton('Call');

    await returnFromBackground(adapters, 61_000);

    expect(queryRenderedTexts(/Harbor/)).toHaveLength(0);
  });

  it("to a shelter's note leaves at once and keeps the draft", async () => {
    const adapters = await renderApp({ path: '/resource/shelter' });
    await pressButton('Add note');
    await enterText('Note', 'Friday at 9');

    await returnFromBackground(adapters, 61_000);

    expect(screen).toHavePathname('/');
    expect(adapters.keyValueStorage.getStoredText()).toContain('Friday at 9');
  });

  it('to a shelter shows Home after the PIN', async () => {
    const adapters = await renderApp({ path: '/resource/shelter', pin: PIN });
    await enterPin(PIN);

    await returnFromBackground(adapters, 61_000);
    await enterPin(PIN);

    expect(screen).toHavePathname('/');
  });
});
