import { createTestStores } from '@test/createTestStores';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';

async function loadSettings(adapters) {
  const { settingsStore } = await createTestStores(adapters);
  return settingsStore.getState().settings;
}

it('defaults to the first device language that the app supports', async () => {
  const adapters = createFakeAdapters();
  adapters.localization.languageCodes = ['so', 'es'];

  expect(await loadSettings(adapters)).toMatchObject({
    language: 'es',
    hasChosenLanguage: false,
  });
});

it('applies a change for the session and reports that its write failed', async () => {
  const { settingsStore, keyValueStorage } = await createTestStores();
  keyValueStorage.isDiskFull = true;

  const isStored = await settingsStore
    .getState()
    .updateSettings({ onboardingDone: true });

  expect(isStored).toBe(false);
  expect(settingsStore.getState().settings.onboardingDone).toBe(true);
});

it('stores a change whose write failed with the next write', async () => {
  const { adapters, settingsStore, keyValueStorage } = await createTestStores();
  keyValueStorage.isDiskFull = true;
  await settingsStore.getState().updateSettings({ onboardingDone: true });
  keyValueStorage.isDiskFull = false;

  await settingsStore.getState().updateSettings({ appearance: 'dark' });

  expect(await loadSettings(adapters)).toMatchObject({
    onboardingDone: true,
    appearance: 'dark',
  });
});

it('has stored the language, the resume path and the flags when it restarts', async () => {
  const { adapters, settingsStore, appLifecycle, localization } =
    await createTestStores();
  const statesAtRestart = [];
  appLifecycle.restartApp = async () => {
    const direction = localization.layoutDirection;
    const restartedStores = await createTestStores(adapters);
    statesAtRestart.push({
      direction,
      ...restartedStores.settingsStore.getState().settings,
      resumePath: restartedStores.sessionStore.getState().resumePath,
    });
  };

  await settingsStore.getState().changeLanguage('ar', '/settings');

  expect(statesAtRestart).toMatchObject([
    {
      direction: 'rtl',
      language: 'ar',
      hasChosenLanguage: true,
      resumePath: '/settings',
    },
  ]);
});

it('does not restart when the direction stays the same', async () => {
  const { settingsStore, appLifecycle, keyValueStorage } =
    await createTestStores();

  await settingsStore.getState().changeLanguage('es', '/settings');

  expect(appLifecycle.restartCount).toBe(0);
  expect(settingsStore.getState().settings.language).toBe('es');
  expect(keyValueStorage.items.has('resumeState')).toBe(false);
});

it('does not restart when the language could not be stored', async () => {
  const { settingsStore, appLifecycle, keyValueStorage } =
    await createTestStores();
  keyValueStorage.isDiskFull = true;

  await settingsStore.getState().changeLanguage('ar');

  expect(appLifecycle.restartCount).toBe(0);
  expect(settingsStore.getState().settings.language).toBe('ar');
});

it('corrects mismatched layout flags at launch without a second restart', async () => {
  const { adapters, settingsStore, appLifecycle, localization } =
    await createTestStores();
  await settingsStore.getState().changeLanguage('ar');
  localization.layoutDirection = 'ltr';

  await createTestStores(adapters);

  expect(localization.layoutDirection).toBe('rtl');
  expect(appLifecycle.restartCount).toBe(1);
});

it.each([
  ['ar', 'ar', 1],
  ['ar', 'en', 1],
  ['en', 'ar', 1],
  ['en', 'en', 0],
])(
  'on a device in %s, two choices of %s restart %d times',
  async (deviceLanguageCode, language, expectedCount) => {
    const adapters = createFakeAdapters();
    adapters.localization.languageCodes = [deviceLanguageCode];
    const { settingsStore, appLifecycle } = await createTestStores(adapters);

    await settingsStore.getState().changeLanguage(language);
    await settingsStore.getState().changeLanguage(language);

    expect(appLifecycle.restartCount).toBe(expectedCount);
  },
);

it.each([
  ['es', null],
  ['en', 'mam'],
])(
  'a change from en to %s stores the spoken language %s',
  async (language, expectedCode) => {
    const { adapters, settingsStore } = await createTestStores();
    await settingsStore
      .getState()
      .updateSettings({ spokenLanguageCode: 'mam' });

    await settingsStore.getState().changeLanguage(language);

    expect(await loadSettings(adapters)).toMatchObject({
      spokenLanguageCode: expectedCode,
    });
  },
);

it('restores the spoken language when the app returns to its language', async () => {
  const { adapters, settingsStore } = await createTestStores();
  await settingsStore.getState().updateSettings({ spokenLanguageCode: 'mam' });
  await settingsStore.getState().changeLanguage('ar');
  const restartedStores = await createTestStores(adapters);

  await restartedStores.settingsStore.getState().changeLanguage('en');

  expect((await loadSettings(adapters)).spokenLanguageCode).toBe('mam');
});
