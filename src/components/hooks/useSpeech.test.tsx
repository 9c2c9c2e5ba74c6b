import { act, renderHook } from '@testing-library/react-native';

import { LanguageScope } from '@/components/ui/LanguageScope';
import { AppProvider } from '@/stores/AppProvider';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { flushPromises } from '@test/userActions';

import { useSpeech } from './useSpeech';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/components/ui/SnackbarProvider', () => ({
  useSnackbar: () => jest.fn(),
}));

const ITEMS = [
  {
    id: 'clinic',
    utterances: [
      { text: 'Lakeside', language: 'en' },
      { text: 'Clínica', language: 'es' },
    ],
  },
  { id: 'pantry', utterances: [{ text: 'Comida', language: 'es' }] },
];

/** Renders two instances of the hook, and starts to read ITEMS with the first. */
async function startReading() {
  const adapters = createFakeAdapters();
  const { result } = renderHook(
    () => ({ first: useSpeech(), second: useSpeech() }),
    {
      wrapper: ({ children }) => (
        <AppProvider adapters={adapters}>
          <LanguageScope language="es">{children}</LanguageScope>
        </AppProvider>
      ),
    },
  );
  await flushPromises();
  await act(async () => result.current.first.startSpeaking(ITEMS));
  return { result, ...adapters };
}

it.each([
  [0, 'clinic'],
  [1, 'clinic'],
  [2, 'pantry'],
  [3, null],
])(
  'after %i utterances reports the active item %s',
  async (utteranceCount, expectedId) => {
    const { result, speechSynthesizer } = await startReading();

    for (let index = 0; index < utteranceCount; index += 1) {
      await act(async () => speechSynthesizer.finishUtterance());
    }

    expect(result.current.first.activeItemId).toBe(expectedId);
  },
);

it('lets a second component take over the speech', async () => {
  const { result, speechSynthesizer } = await startReading();

  await act(async () => result.current.second.startSpeaking(ITEMS.slice(1)));

  expect(result.current.first.activeItemId).toBeNull();
  expect(result.current.second.activeItemId).toBe('pantry');
  expect(speechSynthesizer.isSpeaking).toBe(true);
});
