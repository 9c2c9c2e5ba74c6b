import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CLINIC } from '@test/factories/sampleCatalog';
import { getButton, queryButton } from '@test/screenQueries';
import { applyDeviceEvent, pressButton } from '@test/userActions';

import { launchAfterOnboarding } from './launchOnDevice';
import { operatingSystem } from './nativeModules/operatingSystem';
import { speechEngine } from './nativeModules/speech';

async function startListeningInSpanish() {
  await launchAfterOnboarding('/resource/clinic', 'es');
  await pressButton('Escuchar');
}

async function finishAllUtterances() {
  while (speechEngine.isSpeaking()) {
    await act(async () => speechEngine.finishUtterance());
  }
}

function findUtterance(prefix) {
  return speechEngine.utterances.find(({ text }) => text.startsWith(prefix));
}

it('prefers a Mexican voice to one from Spain', async () => {
  await startListeningInSpanish();

  const { language, voice } = findUtterance(CLINIC.name.es);
  expect({ language, voice }).toEqual(
    Platform.select({
      ios: { language: 'es-MX' },
      android: { language: 'es', voice: 'es-MX-voice' },
    }),
  );
});

it('speaks outside the audio session that silent mode mutes', async () => {
  await startListeningInSpanish();

  expect(speechEngine.utterances[0].useApplicationAudioSession).toBe(false);
});

it('reads the address with an English voice', async () => {
  await startListeningInSpanish();

  await finishAllUtterances();

  expect(findUtterance('100 Sample St').language).toMatch(/^en/);
  expect(getButton('Escuchar')).toBeOnTheScreen();
});

it('reads the Spanish parts when the English voice is missing', async () => {
  speechEngine.voiceTags = ['es-MX'];
  await startListeningInSpanish();

  await finishAllUtterances();

  expect(findUtterance(CLINIC.description.es)).toBeDefined();
  expect(findUtterance('100 Sample St')).toBeUndefined();
  expect(screen.getByText(/no tiene voz en inglés/)).toBeOnTheScreen();
});

it('offers no Listen button on a phone with no speech engine', async () => {
  speechEngine.voiceTags = [];

  await launchAfterOnboarding('/resource/clinic');

  expect(getButton('Call')).toBeOnTheScreen();
  expect(queryButton('Listen')).toBeNull();
});

it.each([
  ['continues', 'inactive', true],
  ['stops', 'background', false],
])('%s in the %s state', async (_title, appState, expected) => {
  await startListeningInSpanish();

  await applyDeviceEvent(() => operatingSystem.setAppState(appState));

  expect(speechEngine.isSpeaking()).toBe(expected);
});

describe('after the engine was shut down', () => {
  beforeEach(async () => {
    await launchAfterOnboarding('/resource/clinic');
    speechEngine.isShutDown = true;
    await applyDeviceEvent(() => operatingSystem.setAppState('active'));
    await pressButton('Listen');
  });

  it('says that the voice stopped working', () => {
    expect(screen.getByText(/voice stopped working/)).toBeOnTheScreen();
  });

  it('reloads the app on Restart', async () => {
    const reloadApp = jest.spyOn(globalThis.expo, 'reloadAppAsync');

    await pressButton('Restart');

    expect(reloadApp).toHaveBeenCalledTimes(1);
  });
});
