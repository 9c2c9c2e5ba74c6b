import { screen } from '@testing-library/react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import { PRIMARY_LANGUAGES } from '@/lib/i18n/languages';
import { CLINIC } from '@test/factories/sampleCatalog';
import { renderApp, renderResourceDetail } from '@test/renderApp';
import { getButton, queryButton } from '@test/screenQueries';
import { applyDeviceEvent, pressButton } from '@test/userActions';

function getSpokenText({ spokenUtterances }) {
  return spokenUtterances.map(({ text }) => text).join('\n');
}

it.each(PRIMARY_LANGUAGES)(
  'in "%s" uses that voice for the text and English for the address',
  async (language) => {
    const { speechSynthesizer } = await renderResourceDetail(CLINIC, {
      language,
      isOffline: true,
    });

    await pressButton(getTranslator(language)('speech.listen'));

    expect(speechSynthesizer.spokenUtterances).toEqual(
      expect.arrayContaining([
        { text: CLINIC.description[language], language },
        { text: '100 Sample St, Chicago, Illinois, 6 0 6 0 1', language: 'en' },
        { text: '3 1 2, 5 5 5, 0 1 9 9', language },
      ]),
    );
  },
);

it('never reads a note or a label', async () => {
  const { speechSynthesizer } = await renderResourceDetail(CLINIC, {
    savedItems: [{ resource: CLINIC, label: 'Private label' }],
    notes: [{ resource: CLINIC, text: 'Private note' }],
  });

  await pressButton('Listen');

  expect(getSpokenText(speechSynthesizer)).toContain('Lakeside Clinic');
  expect(getSpokenText(speechSynthesizer)).not.toContain('Private');
});

it.each([
  ['on Stop', () => pressButton('Stop')],
  ['on going back', () => pressButton('Back')],
  ['under another screen', () => pressButton('Add note')],
  [
    'in the background',
    ({ appLifecycle }) =>
      applyDeviceEvent(() => appLifecycle.setForeground(false)),
  ],
])('stops %s', async (_description, interruptSpeech) => {
  const adapters = await renderResourceDetail(CLINIC);
  await pressButton('Listen');
  expect(adapters.speechSynthesizer.isSpeaking).toBe(true);

  await interruptSpeech(adapters);

  expect(adapters.speechSynthesizer.isSpeaking).toBe(false);
});

it('offers Listen again when the speech ends', async () => {
  const { speechSynthesizer } = await renderResourceDetail(CLINIC);
  await pressButton('Listen');

  await applyDeviceEvent(speechSynthesizer.finishSpeaking);

  expect(getButton('Listen')).toBeOnTheScreen();
});

describe('with no voice for the app language', () => {
  it('offers no Listen button', async () => {
    await renderResourceDetail(CLINIC, {
      language: 'es',
      voiceLanguages: ['en'],
    });

    expect(queryButton('Escuchar')).toBeNull();
  });

  it('says why in Settings', async () => {
    await renderApp({ path: '/settings', voiceLanguages: [] });

    expect(
      screen.getByText(/^This phone has no English voice/),
    ).toBeOnTheScreen();
  });

  it('offers Listen after the user installs the voice and returns', async () => {
    const { appLifecycle, speechSynthesizer } = await renderResourceDetail(
      CLINIC,
      { voiceLanguages: [] },
    );
    speechSynthesizer.voiceLanguages = ['en'];

    await applyDeviceEvent(() => appLifecycle.setStatus('active'));

    expect(getButton('Listen')).toBeOnTheScreen();
  });
});

it('reports a failure of the speech engine', async () => {
  const { speechSynthesizer } = await renderResourceDetail(CLINIC);
  speechSynthesizer.isFailing = true;

  await pressButton('Listen');

  expect(
    screen.getByText(/^The phone could not read this aloud/),
  ).toBeOnTheScreen();
  expect(getButton('Listen')).toBeOnTheScreen();
});
