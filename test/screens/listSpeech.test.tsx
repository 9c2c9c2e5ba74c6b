import { screen, within } from '@testing-library/react-native';

import { CLINIC, PANTRY } from '@test/factories/sampleCatalog';
import { renderApp } from '@test/renderApp';
import { queryButton } from '@test/screenQueries';
import {
  applyDeviceEvent,
  dispatchEvent,
  pressButton,
} from '@test/userActions';

const LISTEN = 'Listen to the list';

function listSpokenTexts({ spokenUtterances }) {
  return spokenUtterances.map(({ text }) => text);
}

function getHighlightedButton() {
  let element = screen.getByTestId('speech-highlight');
  while (within(element).queryAllByRole('button').length === 0) {
    element = element.parent;
  }
  return within(element).getAllByRole('button')[0];
}

async function finishUtterances(speechSynthesizer, count) {
  for (let index = 0; index < count; index += 1) {
    await applyDeviceEvent(speechSynthesizer.finishUtterance);
  }
}

function renderNearby(options) {
  return renderApp({
    path: '/nearby',
    resources: [{ ...CLINIC, schedule: '24/7' }, PANTRY],
    ...options,
  });
}

describe('Listen on a list', () => {
  it('reads each row without its distance', async () => {
    const { speechSynthesizer } = await renderNearby();

    await pressButton(LISTEN);

    expect(listSpokenTexts(speechSynthesizer)).toEqual([
      'Lakeside Clinic',
      'Doctor and clinic visits',
      'Open 24 hours',
      'Free',
      'Corner Pantry',
      'Food pantry',
    ]);
  });

  it('highlights the row that is being read', async () => {
    const { speechSynthesizer } = await renderNearby();
    await pressButton(LISTEN);

    await finishUtterances(speechSynthesizer, 4);

    expect(getHighlightedButton()).toHaveAccessibleName(/^Corner Pantry/);
  });

  it('ends with Stop', async () => {
    const { speechSynthesizer } = await renderNearby();
    await pressButton(LISTEN);

    await pressButton('Stop');

    expect(speechSynthesizer.isSpeaking).toBe(false);
  });

  it('ends when a new query replaces the rows', async () => {
    const { speechSynthesizer } = await renderApp({ path: '/search' });
    await dispatchEvent(screen.getByRole('searchbox'), 'changeText', 'food');
    await pressButton(LISTEN);

    await dispatchEvent(screen.getByRole('searchbox'), 'changeText', 'lawyer');

    expect(speechSynthesizer.isSpeaking).toBe(false);
  });

  it('is hidden on a phone with no voice', async () => {
    await renderNearby({ voiceLanguages: [] });

    expect(queryButton(LISTEN)).toBeNull();
  });

  it('never reads a label or a note', async () => {
    const { speechSynthesizer } = await renderApp({
      path: '/saved',
      resources: [PANTRY],
      savedItems: [{ resource: PANTRY, label: 'Private label' }],
      notes: [
        { resource: PANTRY, text: 'Private note' },
        { resource: CLINIC, text: 'Private note' },
      ],
    });

    await pressButton(LISTEN);

    expect(listSpokenTexts(speechSynthesizer)).toEqual([
      'Corner Pantry',
      'Food pantry',
      'Lakeside Clinic',
      'No longer listed',
    ]);
  });
});

describe('Listen on Home', () => {
  it('reads each tile with its count', async () => {
    const { speechSynthesizer } = await renderApp();

    await pressButton('Listen');

    expect(listSpokenTexts(speechSynthesizer).join('. ')).toContain(
      'Healthcare. 1 nearby',
    );
  });

  it('highlights the first tile after the banners', async () => {
    const { speechSynthesizer } = await renderApp();
    await pressButton('Listen');

    await finishUtterances(speechSynthesizer, 3);

    expect(getHighlightedButton()).toHaveAccessibleName(/^Community/);
  });
});
