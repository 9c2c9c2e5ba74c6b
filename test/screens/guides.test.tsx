import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { getTranslator } from '@/lib/i18n/i18n';
import { renderApp } from '@test/renderApp';
import { getHeading, getLayoutDirection } from '@test/screenQueries';
import { pressButton, pressTab } from '@test/userActions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const RIGHTS_TEXT =
  'I choose to remain silent. I do not consent to entry or to any search. I want to talk to a lawyer before I sign anything.';

const translateToArabic = getTranslator('ar');

describe('entry points', () => {
  it('opens a guide from the Guides tab while offline', async () => {
    await renderApp({ language: 'es', isOffline: true });

    await pressTab('Guías');
    await pressButton('ICE está en mi puerta');

    expect(screen.getByText('1. No abra la puerta')).toBeOnTheScreen();
  });

  it('opens an urgent guide from the Emergency screen', async () => {
    await renderApp({ path: '/emergency' });

    await pressButton('Someone was detained');

    expect(getHeading('Someone was detained')).toBeOnTheScreen();
  });

  it("opens the related guide from a category's list", async () => {
    await renderApp({ path: '/nearby?categories=health' });

    await pressButton('What to do. I need a doctor');

    expect(getHeading('I need a doctor')).toBeOnTheScreen();
  });

  it('opens the rights card in two taps from Home', async () => {
    await renderApp({ isOffline: true });

    await pressButton('ICE or police? Your rights');
    await pressButton(/^My rights card/);

    expect(screen.getByText('I choose to remain silent.')).toBeOnTheScreen();
  });
});

describe('rights card', () => {
  it('shows English left to right, with its meaning in Arabic', async () => {
    await renderApp({ path: '/rights-card', language: 'ar' });

    expect(
      getLayoutDirection(screen.getByText('I choose to remain silent.')),
    ).toBe('ltr');
    expect(screen.getByText(/^أختار التزام الصمت/)).toBeOnTheScreen();
  });

  it('speaks the rights in English, and names no language', async () => {
    const { speechSynthesizer } = await renderApp({
      path: '/rights-card',
      language: 'ar',
    });

    await pressButton(translateToArabic('showCard.speak'));

    expect(speechSynthesizer.spokenUtterances).toEqual([
      { language: 'en', text: RIGHTS_TEXT },
    ]);
  });

  it('names the language once the user adds it', async () => {
    await renderApp({ path: '/rights-card', language: 'ar' });

    await pressButton(translateToArabic('rightsCard.addLanguage'));

    expect(screen.getByText('I speak Arabic.')).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    await renderApp({ path: '/guide/ice-at-door' });
    useKeepAwake.mockClear();

    await pressButton('Show my rights card');

    expect(useKeepAwake).toHaveBeenCalled();
  });
});
