import { screen } from '@testing-library/react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import { CLINIC } from '@test/factories/sampleCatalog';
import { renderApp, renderResourceDetail, restartApp } from '@test/renderApp';
import { getLayoutDirection, queryButton } from '@test/screenQueries';
import { pressButton, pressRadio } from '@test/userActions';

describe.each([
  ['en', 'Hello. Can you please help me?'],
  ['es', 'I speak Spanish. Please get me an interpreter.'],
  ['ar', 'I speak Arabic. Please get me an interpreter.'],
])('with the app in "%s"', (language, expectedRequest) => {
  const t = getTranslator(language);

  it('shows the request and the contact details in English, left to right', async () => {
    await renderResourceDetail(CLINIC, { language, isOffline: true });

    await pressButton(t('showCard.action'));

    expect(getLayoutDirection(screen.getByText(expectedRequest))).toBe('ltr');
    expect(screen.getByText('Lakeside Clinic')).toBeOnTheScreen();
    expect(
      screen.getByText('100 Sample St Chicago, IL 60601 (312) 555-0199'),
    ).toBeOnTheScreen();
  });

  it('speaks the card on a phone that has only an English voice', async () => {
    const { speechSynthesizer } = await renderApp({
      path: '/show-card?id=clinic',
      language,
      voiceLanguages: ['en'],
    });

    await pressButton(t('showCard.speak'));

    expect(speechSynthesizer.spokenUtterances).toEqual([
      {
        language: 'en',
        text: expect.stringContaining(
          `${expectedRequest} I am trying to get to Lakeside Clinic`,
        ),
      },
    ]);
  });

  it('does not offer to speak on a phone with no English voice', async () => {
    await renderApp({
      path: '/show-card',
      language,
      voiceLanguages: ['es', 'ar'],
    });

    expect(screen.getByText(expectedRequest)).toBeOnTheScreen();
    expect(queryButton(t('showCard.speak'))).toBeNull();
  });
});

it.each(['es', 'ar'])('explains the card in "%s"', async (language) => {
  await renderApp({ path: '/show-card?id=clinic', language });

  const meaning = getTranslator(language)('showCard.visit.meaning');
  expect(screen.getByText(meaning, { exact: false })).toBeOnTheScreen();
});

it('opens from Emergency with the request alone', async () => {
  await renderApp({ path: '/emergency' });

  await pressButton('Interpreter');

  expect(screen.getByText('Hello. Can you please help me?')).toBeOnTheScreen();
  expect(screen.queryByText(/I am trying to/)).toBeNull();
});

it('remembers another spoken language across a restart', async () => {
  const adapters = await renderApp({ path: '/show-card' });

  await pressButton('The language I speak');
  await pressRadio('Somali');
  await restartApp(adapters, '/show-card');

  expect(
    screen.getByText('I speak Somali. Please get me an interpreter.'),
  ).toBeOnTheScreen();
});

it('asks to contact, not to visit, a confidential shelter', async () => {
  await renderApp({ path: '/show-card?id=shelter' });

  expect(screen.getByText('I am trying to contact')).toBeOnTheScreen();
  expect(screen.getByText('(312) 555-0102')).toBeOnTheScreen();
});
