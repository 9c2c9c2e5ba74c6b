import * as Speech from 'expo-speech';

import { createSpeechSynthesizer } from './speechSynthesizer';

jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 10,
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const UTTERANCES = [
  { text: 'Clinic', language: 'en' },
  { text: 'عيادة', language: 'ar' },
];

function installVoices(...tags) {
  Speech.getAvailableVoicesAsync.mockResolvedValue(
    tags.map((tag) => ({ identifier: tag, language: tag })),
  );
}

function listSpokenTexts() {
  return Speech.speak.mock.calls.map(([text]) => text);
}

/** Starts a request whose first utterance does not end. */
async function startSpeaking() {
  const synthesizer = createSpeechSynthesizer();
  Speech.speak.mockImplementationOnce(() => undefined);
  const request = synthesizer.speakUtterances(UTTERANCES, jest.fn());
  await jest.runAllTimersAsync();
  return { synthesizer, request, callbacks: Speech.speak.mock.lastCall[1] };
}

beforeEach(() => {
  jest.useFakeTimers();
  installVoices('en-US', 'es-US', 'ar');
  Speech.stop.mockResolvedValue();
  Speech.speak.mockReset().mockImplementation((_text, { onDone }) => onDone());
});

describe('listVoiceLanguages', () => {
  it.each([
    ['ar', ['ar']],
    ['ar-001', ['ar']],
    ['ar_SA', ['ar']],
    ['arn-CL', []],
    ['en-GB', ['en']],
  ])('maps a voice tagged %s to %j', async (tag, expected) => {
    installVoices(tag);

    await expect(
      createSpeechSynthesizer().listVoiceLanguages(),
    ).resolves.toEqual(expected);
  });

  it('rejects when the voice query never settles', async () => {
    Speech.getAvailableVoicesAsync.mockReturnValue(
      new Promise(() => undefined),
    );

    const result = createSpeechSynthesizer().listVoiceLanguages();
    jest.runAllTimers();

    await expect(result).rejects.toThrow('timed out');
  });
});

describe('speakUtterances', () => {
  it('speaks each utterance in order, and reports its index', async () => {
    const onUtteranceStart = jest.fn();

    await createSpeechSynthesizer().speakUtterances(
      UTTERANCES,
      onUtteranceStart,
    );

    expect(listSpokenTexts()).toEqual(['Clinic', 'عيادة']);
    expect(onUtteranceStart.mock.calls).toEqual([[0], [1]]);
  });

  it('skips an utterance whose language has no voice', async () => {
    const onUtteranceStart = jest.fn();
    installVoices('ar');

    await createSpeechSynthesizer().speakUtterances(
      UTTERANCES,
      onUtteranceStart,
    );

    expect(listSpokenTexts()).toEqual(['عيادة']);
    expect(onUtteranceStart.mock.calls).toEqual([[1]]);
  });

  it.each([
    ['Free legal help today', ['Free ', 'legal ', 'help today']],
    ['abcdefghijkl', ['abcdefghij', 'kl']],
    [' ', []],
  ])("splits %j at the engine's limit into %j", async (text, expectedTexts) => {
    await createSpeechSynthesizer().speakUtterances(
      [{ text, language: 'en' }],
      jest.fn(),
    );

    expect(listSpokenTexts()).toEqual(expectedTexts);
  });

  it('resolves on stopSpeaking even if the engine emits no event', async () => {
    const { synthesizer, request } = await startSpeaking();

    synthesizer.stopSpeaking();

    await expect(request).resolves.toBeUndefined();
  });

  it('drops the remaining utterances when the system stops one', async () => {
    const { request, callbacks } = await startSpeaking();

    callbacks.onStopped();
    await request;

    expect(listSpokenTexts()).toEqual(['Clinic']);
  });

  it('speaks nothing if it is stopped before the engine starts', async () => {
    const synthesizer = createSpeechSynthesizer();

    synthesizer.speakUtterances(UTTERANCES, jest.fn());
    synthesizer.stopSpeaking();
    await jest.runAllTimersAsync();

    expect(Speech.speak).not.toHaveBeenCalled();
  });

  it('drops the rest of an earlier request', async () => {
    const { synthesizer, callbacks } = await startSpeaking();

    await synthesizer.speakUtterances(
      [{ text: 'Hola', language: 'es' }],
      jest.fn(),
    );
    callbacks.onDone();
    await jest.runAllTimersAsync();

    expect(listSpokenTexts()).toEqual(['Clinic', 'Hola']);
  });

  it('rejects when the engine fails', async () => {
    const { request, callbacks } = await startSpeaking();

    callbacks.onError(new Error('Engine failure'));

    await expect(request).rejects.toThrow('Engine failure');
  });
});
