import { screen } from '@testing-library/react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import { CLINIC } from '@test/factories/sampleCatalog';
import { renderApp } from '@test/renderApp';
import { getHeading, getSelectedTab } from '@test/screenQueries';
import { pressButton, pressRadio } from '@test/userActions';

describe('crash screen', () => {
  function CrashingMapView() {
    throw new Error('Invalid region 41.88,-87.63');
  }

  async function renderCrashScreen(language = 'en') {
    const adapters = await renderApp({
      path: '/nearby',
      language,
      MapView: CrashingMapView,
    });
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    await pressRadio(language === 'en' ? 'Map' : 'Mapa');
    return adapters;
  }

  it('shows its title in the app language and in English', async () => {
    await renderCrashScreen('es');

    for (const language of ['es', 'en']) {
      expect(screen.getByRole('heading')).toHaveTextContent(
        getTranslator(language)('crash.title'),
        { exact: false },
      );
    }
  });

  it('dials 911', async () => {
    const { externalApps } = await renderCrashScreen();

    await pressButton(/^Call 911/);

    expect(externalApps.openedUrls).toEqual(['tel:911']);
  });

  it('records the error without its message', async () => {
    const { crashLogDirectory } = await renderCrashScreen();

    const entries = [...crashLogDirectory.files.values()];
    expect(entries).toEqual([expect.stringContaining('render_error')]);
    expect(entries[0]).not.toContain('41.88');
  });

  it('returns to the app on "Try again"', async () => {
    await renderCrashScreen();

    await pressButton(/^Try again/);

    expect(getSelectedTab()).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('lead from an unknown path to Home', async () => {
    await renderApp({ path: '/unknown/path' });
    expect(getHeading('We could not find that page')).toBeOnTheScreen();

    await pressButton('Go to Home');

    expect(getSelectedTab()).toHaveAccessibleName('Home');
  });

  it('have Home behind the screen that they open', async () => {
    await renderApp({ path: '/resource/clinic' });

    await pressButton('Back');

    expect(getSelectedTab()).toHaveAccessibleName('Home');
  });

  it.each(['a/b?c=d#e', '50% off', 'a%20b', 'عيادة'])(
    'reach a resource whose id is "%s"',
    async (id) => {
      await renderApp({ path: '/nearby', resources: [{ ...CLINIC, id }] });

      await pressButton('Lakeside Clinic');

      expect(getHeading('Lakeside Clinic')).toBeOnTheScreen();
    },
  );
});
