import { screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';

import { CLINIC } from '@test/factories/sampleCatalog';
import {
  renderApp,
  renderFreshInstall,
  renderResourceDetail,
} from '@test/renderApp';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  loadAsync: jest.fn(),
}));

beforeEach(() => {
  loadAsync.mockReset().mockResolvedValue(undefined);
});

/** Returns the languages whose messages or lexicon this file's tests have evaluated. */
function listLoadedLanguages() {
  return new Set(
    Object.keys(require.cache).flatMap(
      (modulePath) =>
        /locales.(\w+).(?:messages|lexicon)/.exec(modulePath)?.[1] ?? [],
    ),
  );
}

describe.each([
  ['the language picker', () => renderFreshInstall({ deviceLanguage: 'es' })],
  ['Home', () => renderApp({ language: 'es' })],
])('a launch to %s', (_screenName, launch) => {
  it('loads no language but the active one and English', async () => {
    await launch();

    expect(listLoadedLanguages().add('en')).toEqual(new Set(['en', 'es']));
  });

  it('does not load Vazirmatn', async () => {
    await launch();

    expect(JSON.stringify(loadAsync.mock.calls)).not.toContain('Vazirmatn');
  });
});

describe('a note in Persian letters', () => {
  const notes = [{ resource: CLINIC, text: 'کلینیک' }];

  it('is drawn in Vazirmatn', async () => {
    await renderResourceDetail(CLINIC, { notes });

    expect(screen.getByText(/کلینیک/)).toHaveStyle({
      fontFamily: 'Vazirmatn_400Regular',
    });
  });

  it("is drawn in the system's font if Vazirmatn fails to load", async () => {
    loadAsync.mockImplementation(async (sources) => {
      if ('Vazirmatn_400Regular' in sources) {
        throw new Error('Font file is unreadable');
      }
    });

    await renderResourceDetail(CLINIC, { notes });

    expect(screen.getByText(/کلینیک/)).toHaveStyle({ fontFamily: undefined });
  });
});
