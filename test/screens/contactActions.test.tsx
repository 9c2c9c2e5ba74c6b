import { screen } from '@testing-library/react-native';

import { createNationwideResource } from '@test/factories/resource';
import { CLINIC } from '@test/factories/sampleCatalog';
import { renderApp, renderResourceDetail, restartApp } from '@test/renderApp';
import { getButton, queryButton } from '@test/screenQueries';
import { pressButton } from '@test/userActions';

const WALKING_URL = expect.stringMatching(/&(dirflg=w|travelmode=walking)$/);

describe('the travel mode', () => {
  it('is remembered after a restart', async () => {
    const adapters = await renderResourceDetail(CLINIC);
    await pressButton('Directions');
    await pressButton('On foot');
    await restartApp(adapters, '/resource/clinic');

    await pressButton('Directions');

    expect(adapters.externalApps.openedUrls).toEqual([
      WALKING_URL,
      WALKING_URL,
    ]);
  });

  it('can be changed', async () => {
    const { externalApps } = await renderResourceDetail(CLINIC, {
      settings: { travelMode: 'driving' },
    });

    await pressButton('How you travel, By car');
    await pressButton('On foot');

    expect(externalApps.openedUrls).toEqual([WALKING_URL]);
    expect(getButton('How you travel, On foot')).toBeOnTheScreen();
  });
});

describe('the request for an interpreter', () => {
  it.each([
    ['es', 'I speak Spanish. Please get me an interpreter.'],
    ['en', 'I need an interpreter'],
  ])('in "%s" is shown and spoken in English', async (language, text) => {
    const { speechSynthesizer } = await renderResourceDetail(CLINIC, {
      language,
    });

    await pressButton(new RegExp(text));

    expect(speechSynthesizer.spokenUtterances).toEqual([
      { text, language: 'en' },
    ]);
  });

  it('is shown on a phone with no voice', async () => {
    await renderResourceDetail(CLINIC, { voiceLanguages: [] });

    expect(screen.getByText('I need an interpreter')).toBeOnTheScreen();
  });
});

it('offers no show card or interpreter for a website', async () => {
  await renderResourceDetail(
    createNationwideResource({
      phone: undefined,
      website: 'https://forms.example',
    }),
  );

  expect(getButton('Website')).toBeOnTheScreen();
  expect(queryButton(/Show card|interpreter/)).toBeNull();
});

it('starts a text to 988 from the Emergency screen', async () => {
  const { externalApps } = await renderApp({ path: '/emergency' });

  await pressButton(/Send a text to 988/);

  expect(externalApps.composedMessages).toEqual([
    { number: '988', message: '' },
  ]);
});
