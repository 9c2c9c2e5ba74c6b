import { screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';

import { getTranslator } from '@/lib/i18n/i18n';
import { LOCALES } from '@/lib/i18n/languages';
import {
  getHeading,
  getSelectedTab,
  getWriteFailureMessage,
} from '@test/screenQueries';
import { enterText, pressButton, pressRadio } from '@test/userActions';

import { launchAfterOnboarding, relaunchOnDevice } from './launchOnDevice';
import { keyValueStore } from './nativeModules/asyncStorage';
import { operatingSystem } from './nativeModules/operatingSystem';

describe('the catalog', () => {
  function listCatalogFiles() {
    return new Directory(Paths.document, 'catalog').list();
  }

  beforeEach(() => launchAfterOnboarding('/'));

  it('is stored as one SQLite file in the document directory', () => {
    const fileHeaders = listCatalogFiles().map((file) =>
      file.textSync().slice(0, 15),
    );

    expect(fileHeaders).toEqual(['SQLite format 3']);
  });

  it('is rebuilt at the next launch when its file is damaged', async () => {
    listCatalogFiles().forEach((file) => file.write('Not a database'));

    await relaunchOnDevice('/resource/clinic');

    expect(getHeading('Lakeside Clinic')).toBeOnTheScreen();
  });
});

describe('a note', () => {
  beforeEach(async () => {
    await launchAfterOnboarding('/resource/clinic');
    await pressButton('Add note');
    await enterText('Note', 'Ask for Amal');
  });

  it('is shown after a relaunch', async () => {
    await pressButton('Save note');

    await relaunchOnDevice('/resource/clinic');

    expect(screen.getByText(/Ask for Amal/)).toBeOnTheScreen();
  });

  it('stays in the editor, with a message, when the disk is full', async () => {
    keyValueStore.isDiskFull = true;

    await pressButton('Save note');

    expect(getWriteFailureMessage()).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(/Ask for Amal/);
  });

  it('leaves its failed write in the crash log file', async () => {
    keyValueStore.isDiskFull = true;
    await pressButton('Save note');
    keyValueStore.isDiskFull = false;

    await relaunchOnDevice('/crash-log');

    expect(screen.queryAllByText(/write_failed/)).not.toEqual([]);
  });
});

describe.each([
  ['en', 'ar', true],
  ['ar', 'en', false],
])('a switch from "%s" to "%s"', (language, nextLanguage, isRightToLeft) => {
  /** Returns the native state at the reload, which discards any later write. */
  async function switchLanguage() {
    let stateAtReload;
    jest
      .spyOn(globalThis.expo, 'reloadAppAsync')
      .mockImplementation(async () => {
        stateAtReload = {
          storedValues: new Map(keyValueStore.values),
          layoutFlags: { ...operatingSystem.layoutFlags },
        };
      });
    await launchAfterOnboarding('/settings', language);
    await pressButton(
      new RegExp(`^${getTranslator(language)('settings.language')},`),
    );
    await pressRadio(LOCALES[nextLanguage].endonym);
    return stateAtReload;
  }

  it('sets both layout flags before the reload', async () => {
    const { layoutFlags } = await switchLanguage();

    expect(layoutFlags).toEqual({
      allowRTL: isRightToLeft,
      forceRTL: isRightToLeft,
    });
  });

  it('returns to Settings in the new language after the reload', async () => {
    const { storedValues } = await switchLanguage();
    keyValueStore.values = storedValues;

    await relaunchOnDevice();

    expect(getSelectedTab()).toHaveAccessibleName(
      getTranslator(nextLanguage)('tabs.settings'),
    );
  });
});
