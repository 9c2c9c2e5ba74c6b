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

function getSpokenUtterances() {
  return Speech.speak.mock.calls.map(([text, { language }]) => ({
    text,
    language,
  }));
}

/** Starts a request whose first utterance does not end. */
async function startSpeaking() {
  const synthesizer = createSpeechSynthesizer();
  Speech.speak.mockImplementationOnce(() => undefined);
  const request = synthesizer.speakUtterances(UTTERANCES);
  await jest.runAllTimersAsync();
  return { synthesizer, request, callbacks: Speech.speak.mock.lastCall[1] };
}

beforeEach(() => {
  jest.useFakeTimers();
  Speech.stop.mockResolvedValue();
  Speech.speak.mockReset().mockImplementation((_text, { onDone }) => onDone());
});

describe('hasVoice', () => {
  it.each([
    ['ar', true],
    ['ar-001', true],
    ['ar_SA', true],
    ['arn-CL', false],
    ['en-US', false],
  ])('matches a voice tagged %s to Arabic: %s', async (language, expected) => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([{ language }]);

    await expect(createSpeechSynthesizer().hasVoice('ar')).resolves.toBe(
      expected,
    );
  });

  it.each([
    ['fails', () => Promise.reject(new Error('No engine'))],
    ['never settles', () => new Promise(() => undefined)],
  ])('returns false when the voice query %s', async (_title, getVoices) => {
    Speech.getAvailableVoicesAsync.mockImplementation(getVoices);

    const result = createSpeechSynthesizer().hasVoice('en');
    await jest.runAllTimersAsync();

    await expect(result).resolves.toBe(false);
  });
});

describe('speakUtterances', () => {
  it('speaks each utterance in order, in its language', async () => {
    await createSpeechSynthesizer().speakUtterances(UTTERANCES);

    expect(getSpokenUtterances()).toEqual(UTTERANCES);
  });

  it.each([
    ['Free legal help today', ['Free ', 'legal ', 'help today']],
    ['abcdefghijkl', ['abcdefghij', 'kl']],
    [' ', []],
  ])("splits %j at the engine's limit into %j", async (text, expectedTexts) => {
    await createSpeechSynthesizer().speakUtterances([{ text, language: 'en' }]);

    expect(getSpokenUtterances().map((utterance) => utterance.text)).toEqual(
      expectedTexts,
    );
  });

  it('resolves on stopSpeaking even if the engine emits no event', async () => {
    const { synthesizer, request } = await startSpeaking();

    synthesizer.stopSpeaking();

    await expect(request).resolves.toBeUndefined();
  });

  it('speaks nothing if it is stopped before the engine starts', async () => {
    const synthesizer = createSpeechSynthesizer();

    synthesizer.speakUtterances(UTTERANCES);
    synthesizer.stopSpeaking();
    await jest.runAllTimersAsync();

    expect(Speech.speak).not.toHaveBeenCalled();
  });

  it('drops the rest of an earlier request', async () => {
    const { synthesizer, callbacks } = await startSpeaking();
    const nextUtterance = { text: 'Hola', language: 'es' };

    await synthesizer.speakUtterances([nextUtterance]);
    callbacks.onDone();

    expect(getSpokenUtterances()).toEqual([UTTERANCES[0], nextUtterance]);
  });

  it('rejects when the engine fails', async () => {
    const { request, callbacks } = await startSpeaking();

    callbacks.onError(new Error('Engine failure'));

    await expect(request).rejects.toThrow('Engine failure');
  });
});
