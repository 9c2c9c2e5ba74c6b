import { screen } from '@testing-library/react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import { LANGUAGES } from '@/lib/i18n/languages';
import { createNationwideResource } from '@test/factories/resource';
import {
  CLINIC,
  createResourceAtDistance,
  HOTLINE,
  SHELTER,
} from '@test/factories/sampleCatalog';
import { renderApp } from '@test/renderApp';
import {
  getButton,
  getHeading,
  listCardTitles,
  listOutline,
} from '@test/screenQueries';
import { pressButton } from '@test/userActions';

it('opens from the banner with 911, what to say, the urgent guides, then hotlines first', async () => {
  const localShelter = createResourceAtDistance(2, {
    categoryIds: ['emergency'],
  });
  await renderApp({ resources: [CLINIC, localShelter, SHELTER, HOTLINE] });

  await pressButton('Emergency');

  expect(getButton('Call 911')).toBeOnTheScreen();
  expect(listOutline()).toEqual([
    '# Emergency',
    '# Is someone in danger now?',
    '# What to say',
    '# What to do',
    '# Nationwide',
    'Sample Hotline',
    '# Serves your state',
    'Safe Harbor',
    '# Near you',
    'Office 2',
  ]);
});

it('lists crisis hotlines before other nationwide help', async () => {
  const reliefFund = createNationwideResource({
    id: 'relief-fund',
    name: { en: 'Relief Fund' },
  });

  await renderApp({ path: '/emergency', resources: [reliefFund, HOTLINE] });

  expect(listCardTitles()).toEqual(['Sample Hotline', 'Relief Fund']);
});

it('lists the closest emergency help when none is within the radius', async () => {
  const distantShelter = createResourceAtDistance(150, {
    categoryIds: ['emergency'],
  });

  await renderApp({ path: '/emergency', resources: [CLINIC, distantShelter] });

  expect(listOutline().slice(-2)).toEqual(['# Closest to you', 'Office 150']);
});

it('does not invite a tap on the phrases when the phone has no English voice', async () => {
  await renderApp({ path: '/emergency', voiceLanguages: [] });

  expect(screen.getByText('There is a fire')).toBeOnTheScreen();
  expect(screen.queryByText(/^Tap to practice/)).not.toBeOnTheScreen();
});

it('gives advice on calling and on text messages', async () => {
  await renderApp({ path: '/emergency' });

  expect(
    screen.getByText(/Say where you are, and stay on the line/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/911 takes text messages in some areas only/),
  ).toBeOnTheScreen();
});

describe('911', () => {
  it.each(['/', '/emergency'])(
    'dials from %s when the catalog cannot load',
    async (path) => {
      const { externalApps } = await renderApp({
        path,
        loadBundledFeed: () => {
          throw new Error('Bundled feed is unreadable');
        },
      });

      await pressButton('Call 911');

      expect(externalApps.openedUrls).toEqual(['tel:911']);
    },
  );

  it('is shown as text when the dialer does not open', async () => {
    const { externalApps } = await renderApp({ path: '/emergency' });
    externalApps.isFailing = true;

    await pressButton('Call 911');

    expect(getHeading('The call did not start')).toBeOnTheScreen();
    expect(screen.getByText('911')).toBeOnTheScreen();
  });
});

describe('What to say', () => {
  it.each(LANGUAGES)(
    'shows each phrase in "%s" and speaks it in English',
    async (language) => {
      const t = getTranslator(language);
      const { speechSynthesizer } = await renderApp({
        path: '/emergency',
        language,
        isOffline: true,
      });

      for (const phraseId of ['ambulance', 'fire', 'police']) {
        await pressButton(t(`emergency.phrases.${phraseId}`));
      }

      expect(screen.getByText(/I need an ambulance/)).toBeOnTheScreen();
      expect(speechSynthesizer.spokenUtterances).toEqual([
        { text: 'I need an ambulance', language: 'en' },
        { text: 'There is a fire', language: 'en' },
        { text: 'I need the police', language: 'en' },
      ]);
    },
  );

  it.each([
    ['en', null, /I need an interpreter/],
    ['es', null, /I speak Spanish/],
    ['ar', 'so', /I speak Somali/],
  ])(
    'in "%s" with spoken language %s includes %s',
    async (language, spokenLanguageCode, expectedPhrase) => {
      await renderApp({
        path: '/emergency',
        language,
        settings: { spokenLanguageCode },
      });

      expect(getButton(expectedPhrase)).toBeOnTheScreen();
    },
  );

  it('stops a phrase on a second tap', async () => {
    const { speechSynthesizer } = await renderApp({ path: '/emergency' });
    await pressButton('There is a fire');
    expect(speechSynthesizer.isSpeaking).toBe(true);

    await pressButton('There is a fire');

    expect(speechSynthesizer.isSpeaking).toBe(false);
  });

  it('shows the phrases as plain text on a phone with no English voice', async () => {
    await renderApp({ path: '/emergency', voiceLanguages: [] });

    expect(screen.getByText('There is a fire')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'There is a fire' }),
    ).toBeNull();
  });
});
