import { screen } from '@testing-library/react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import { LANGUAGES, LOCALES } from '@/lib/i18n/languages';
import {
  renderApp,
  renderFreshInstall,
  renderLocationSetup,
  restartApp,
} from '@test/renderApp';
import { getButton, getHeading } from '@test/screenQueries';
import { enterText, navigateBack, pressButton } from '@test/userActions';

const SWAHILI_CARD_TEXT = 'I speak Swahili. Please get me an interpreter.';

async function openSwahiliCard() {
  await pressButton('More languages');
  await enterText('Find a language', 'kisw');
  await pressButton('Kiswahili, Swahili');
}

async function selectSwahiliInSheet() {
  await pressButton('Language');
  await enterText('Find a language', 'kisw');
  await pressButton('Kiswahili, Swahili');
}

it("offers the phone's language beside the three buttons", async () => {
  const { deviceLanguageCodes, endonym } = LOCALES[LANGUAGES.at(-1)];

  await renderFreshInstall({ deviceLanguage: deviceLanguageCodes[0] });

  for (const name of ['English', 'العربية', 'Español', endonym]) {
    expect(getButton(name)).toBeOnTheScreen();
  }
});

describe('a language that the app lacks', () => {
  it('gets the interpreter card from the first screen', async () => {
    await renderFreshInstall();

    await openSwahiliCard();

    expect(screen.getByText(SWAHILI_CARD_TEXT)).toBeOnTheScreen();
  });

  it('can be left for the first screen', async () => {
    await renderFreshInstall();
    await openSwahiliCard();

    await navigateBack();

    expect(getButton('More languages')).toBeOnTheScreen();
  });

  it('stays on the card after onboarding in another language', async () => {
    const adapters = await renderFreshInstall();
    await openSwahiliCard();

    await pressButton('Español');
    await pressButton(getTranslator('es')('onboarding.skip'));
    await restartApp(adapters, '/show-card');

    expect(screen.getByText(SWAHILI_CARD_TEXT)).toBeOnTheScreen();
  });

  it('returns to Location setup if it was chosen there', async () => {
    await renderLocationSetup();
    await selectSwahiliInSheet();

    await pressButton('English');

    expect(getHeading(getTranslator('en')('location.title'))).toBeOnTheScreen();
  });

  it('gets the interpreter card from Home', async () => {
    await renderApp();

    await selectSwahiliInSheet();

    expect(screen.getByText(SWAHILI_CARD_TEXT)).toBeOnTheScreen();
  });
});

it('says what to try when no language matches', async () => {
  await renderFreshInstall();
  await pressButton('More languages');

  await enterText('Find a language', 'xyz');

  expect(screen.getByText(/Try its English name/)).toBeOnTheScreen();
});
