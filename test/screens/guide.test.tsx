import { screen, within } from '@testing-library/react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import {
  ARABIC_GUIDE_TEXT,
  createGuide,
  ENGLISH_GUIDE_TEXT,
} from '@test/factories/guide';
import {
  createFeed,
  createNationwideResource,
  createResource,
  createStatewideResource,
} from '@test/factories/resource';
import { renderApp } from '@test/renderApp';
import {
  getButton,
  getHeading,
  getLayoutDirection,
  listCardTitles,
  queryButton,
} from '@test/screenQueries';
import { applyDeviceEvent, pressButton } from '@test/userActions';

const RESOURCES = [
  createNationwideResource({ topicIds: ['court_date'] }),
  createResource({ serviceTypeIds: ['immigration_lawyer'] }),
  createStatewideResource({ serviceTypeIds: ['immigration_lawyer'] }),
];

const OLD_GUIDE_MESSAGE = /^The rules may have changed/;

function renderGuide({
  guide = createGuide(),
  resources = RESOURCES,
  ...options
} = {}) {
  return renderApp({
    path: '/guide/sample',
    loadBundledFeed: () => createFeed({ resources, guides: [guide] }),
    ...options,
  });
}

/** Returns the nearest ancestor of `element` that has any text. */
function findTextContainer(element) {
  return within(element).queryAllByText(/./).length > 0
    ? element
    : findTextContainer(element.parent);
}

it('shows its date with the disclaimer, and no warning while it is recent', async () => {
  await renderGuide();

  expect(
    screen.getByText(
      'General information, not legal advice. Updated November 2026.',
    ),
  ).toBeOnTheScreen();
  expect(screen.queryByText(OLD_GUIDE_MESSAGE)).not.toBeOnTheScreen();
});

it('warns that the rules may have changed when it is old', async () => {
  const en = { ...ENGLISH_GUIDE_TEXT, updatedAt: '2026-01-01' };

  await renderGuide({ guide: createGuide({ texts: { en } }) });

  expect(screen.getByText(OLD_GUIDE_MESSAGE)).toBeOnTheScreen();
});

it('says that the English is newer than the translation', async () => {
  const ar = { ...ARABIC_GUIDE_TEXT, updatedAt: '2026-10-01' };
  const guide = createGuide({ texts: { en: ENGLISH_GUIDE_TEXT, ar } });

  await renderGuide({ guide, language: 'ar' });

  expect(
    screen.getByText(getTranslator('ar')('guides.englishIsNewer')),
  ).toBeOnTheScreen();
});

it('lists its sources', async () => {
  await renderGuide();

  await pressButton('Sources');

  expect(screen.getByText(/^Sample Agency/)).toBeOnTheScreen();
});

it('ends with the state line, the nearest office and the national line', async () => {
  await renderGuide();

  expect(listCardTitles()).toEqual([
    'Sample State Line',
    'Eastside Learning Center',
    'Sample Hotline',
  ]);
});

it('offers 211 when no office is in reach', async () => {
  await renderGuide({ resources: [createResource()] });

  expect(getButton('Call 211')).toBeOnTheScreen();
});

it('does not offer 211 before a location is set', async () => {
  await renderGuide({ zip: null });

  expect(queryButton('Call 211')).toBeNull();
});

it('asks for a location when none is set', async () => {
  await renderGuide({ zip: null });

  await pressButton('Find help near me');

  expect(getButton(/Use my location/)).toBeOnTheScreen();
});

describe('a step', () => {
  function createGuideWithStep(text, overrides) {
    const steps = [ENGLISH_GUIDE_TEXT.steps[0], { title: 'Act now', text }];
    const texts = { en: { ...ENGLISH_GUIDE_TEXT, steps } };
    return createGuide({ texts, ...overrides });
  }

  it.each([
    ['Call 800-555-0100.', 'Call 800-555-0100', 'tel:+18005550100'],
    ['See example.gov/forms.', 'Open the website', 'https://example.gov/forms'],
  ])('that says "%s" has the button "%s"', async (text, name, expectedUrl) => {
    const guide = createGuideWithStep(text);
    const { externalApps } = await renderGuide({ guide });

    await pressButton(name);

    expect(externalApps.openedUrls).toEqual([expectedUrl]);
  });

  it('warns of the call history in a guide about abuse', async () => {
    const guide = createGuide({ topicIds: ['domestic_violence'] });
    const { externalApps } = await renderGuide({ guide });

    await pressButton('Call 800-555-0100');

    expect(screen.getByText(/stay in this phone's history/)).toBeOnTheScreen();
    expect(externalApps.openedUrls).toEqual([]);
  });

  it("does not repeat the guide's 911 button", async () => {
    const guide = createGuideWithStep('Call 911.', { action: 'call_911' });

    await renderGuide({ guide });

    expect(screen.getAllByRole('button', { name: 'Call 911' })).toHaveLength(1);
  });
});

it('highlights the step that is being read', async () => {
  const { speechSynthesizer } = await renderGuide();
  await pressButton('Listen');

  await applyDeviceEvent(() => speechSynthesizer.finishUtterance());

  expect(
    findTextContainer(screen.getByTestId('speech-highlight')),
  ).toHaveTextContent(/1\. Read the letter.*safe place\.$/);
});

it('reads a phone number digit by digit', async () => {
  const { speechSynthesizer } = await renderGuide();

  await pressButton('Listen');

  expect(speechSynthesizer.spokenUtterances).toContainEqual({
    language: 'en',
    text: 'Step 2. Ask for help. Call 8 0 0, 5 5 5, 0 1 0 0 today.',
  });
});

it('shares the guide in another language', async () => {
  const { externalApps } = await renderGuide();

  await pressButton('Share this guide');
  await pressButton('العربية');

  expect(externalApps.sharedTexts).toEqual([
    expect.stringContaining(ARABIC_GUIDE_TEXT.title),
  ]);
});

it('switches from Arabic to English, left to right', async () => {
  await renderGuide({ language: 'ar' });

  await pressButton('Show in English');

  expect(getLayoutDirection(screen.getByText('1. Read the letter'))).toBe(
    'ltr',
  );
  expect(getHeading('Who can help')).toBeOnTheScreen();
});

it('opens its sheets in English after the switch', async () => {
  await renderGuide({ language: 'ar', zip: null });
  await pressButton('Show in English');

  await pressButton('Find help near me');

  expect(getLayoutDirection(getButton('Use my location'))).toBe('ltr');
});

it('shows marked English when the translation is missing', async () => {
  await renderGuide({ language: 'es' });

  expect(getHeading('Sample guide (English)')).toBeOnTheScreen();
});

it('stores nothing when a guide is opened', async () => {
  const { keyValueStorage } = await renderGuide({ path: '/guides' });
  const setItem = jest.spyOn(keyValueStorage, 'setItem');

  await pressButton('Sample guide');

  expect(setItem).not.toHaveBeenCalled();
});

it('leads to the Guides tab from a guide that the feed withdrew', async () => {
  await renderGuide({ path: '/guide/ice-at-door' });

  await pressButton('See all guides');

  expect(getButton('Sample guide')).toBeOnTheScreen();
});
