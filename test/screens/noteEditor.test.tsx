import { fireEvent, screen } from '@testing-library/react-native';

import { createFeed } from '@test/factories/resource';
import { CLINIC, PANTRY } from '@test/factories/sampleCatalog';
import { renderApp, renderResourceDetail } from '@test/renderApp';
import {
  getButton,
  getHeading,
  getWriteFailureMessage,
} from '@test/screenQueries';
import {
  applyDeviceEvent,
  enterText,
  navigateBack,
  pressButton,
} from '@test/userActions';

const STORED_TEXT = 'Tuesday at 10';

/** Opens the editor of a stored note and replaces its text with `text`. */
async function renderEditorWithText(text) {
  const adapters = await renderResourceDetail(CLINIC, {
    notes: [{ resource: CLINIC, text: STORED_TEXT }],
  });
  await pressButton('My note');
  await enterText('Note', text);
  return adapters;
}

it('starts with the stored text', async () => {
  await renderApp({
    path: '/note/clinic',
    notes: [{ resource: CLINIC, text: STORED_TEXT }],
  });

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(STORED_TEXT);
});

it('saves from the header', async () => {
  await renderEditorWithText('Friday at 9');

  await pressButton('Save note');

  expect(getButton(/^My note: Friday at 9/)).toBeOnTheScreen();
});

describe('leaving', () => {
  it('asks nothing if the text is unchanged', async () => {
    await renderEditorWithText(`${STORED_TEXT} `);

    await pressButton('Cancel');

    expect(screen).toHavePathname('/resource/clinic');
  });

  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the header', () => pressButton('Back')],
    ['the system', navigateBack],
  ])(
    'through %s asks first if the text is unsaved',
    async (_description, leaveEditor) => {
      await renderEditorWithText('Friday at 9');

      await leaveEditor();

      expect(getHeading('Leave without saving?')).toBeOnTheScreen();
      expect(screen).toHavePathname('/note/clinic');
    },
  );

  it('is canceled by "Keep writing"', async () => {
    await renderEditorWithText('Friday at 9');
    await pressButton('Cancel');

    await pressButton('Keep writing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Friday at 9');
  });

  it('keeps the stored note after "Leave"', async () => {
    await renderEditorWithText('Friday at 9');
    await pressButton('Cancel');

    await pressButton('Leave');

    expect(screen).toHavePathname('/resource/clinic');
    expect(screen.getByText(STORED_TEXT)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('accepts 1000 code points', async () => {
    const text = '🍎'.repeat(1000);
    await renderEditorWithText(text);

    await pressButton('Save');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    ['0 / 1000', ' \u200b\n', 'Write something first'],
    ['1001 / 1000', 'a'.repeat(1001), /^This is too long/],
  ])(
    'keeps and refuses a text counted as %s',
    async (expectedCount, text, expectedMessage) => {
      await renderEditorWithText(text);

      await pressButton('Save');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByText(expectedCount)).toBeOnTheScreen();
      expect(screen.getByLabelText('Note')).toHaveProp('value', text);
    },
  );

  it('keeps the text and reports a failed write', async () => {
    const { keyValueStorage } = await renderEditorWithText('Friday at 9');
    keyValueStorage.isDiskFull = true;

    await pressButton('Save');

    expect(getWriteFailureMessage()).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Friday at 9');
  });

  it('says what to do when the notes have reached their size limit', async () => {
    await renderApp({
      path: '/note/clinic',
      notes: [{ resource: PANTRY, text: 'a'.repeat(1_999_700) }],
    });
    await enterText('Note', 'Friday at 9');

    await pressButton('Save');

    expect(screen.getByText(/Delete some notes/)).toBeOnTheScreen();
  });

  it('stores a phone number without the marks that order it on screen', async () => {
    const { keyValueStorage } = await renderEditorWithText('رقم 773-254');
    await enterText(
      'Note',
      `${screen.getByLabelText('Note').props.value}-1400`,
    );

    await pressButton('Save');

    expect(keyValueStorage.items.get('notes')).toContain('"رقم 773-254-1400"');
  });

  it('succeeds on a retry after a failed write', async () => {
    const { keyValueStorage } = await renderEditorWithText('Friday at 9');
    keyValueStorage.isDiskFull = true;
    await pressButton('Save');
    keyValueStorage.isDiskFull = false;

    await pressButton('Save');

    expect(screen.getByText('Friday at 9')).toBeOnTheScreen();
  });

  it('goes back one screen on a double tap', async () => {
    await renderEditorWithText('Friday at 9');

    fireEvent.press(getButton('Save'));
    await pressButton('Save');

    expect(screen).toHavePathname('/resource/clinic');
  });
});

describe('deleting', () => {
  it('is undone by Undo', async () => {
    await renderEditorWithText(STORED_TEXT);
    await pressButton('Delete note');

    await pressButton('Undo');

    expect(screen.getByText(STORED_TEXT)).toBeOnTheScreen();
  });

  it('is undone into an editor that was opened since', async () => {
    await renderEditorWithText(STORED_TEXT);
    await pressButton('Delete note');
    await pressButton('Add note');
    await enterText('Note', 'Friday at 9');

    await pressButton('Undo');
    await pressButton('Save');

    expect(screen.getByText(`${STORED_TEXT}\nFriday at 9`)).toBeOnTheScreen();
  });

  it('keeps the typed text and reports a failed write', async () => {
    const { keyValueStorage } = await renderEditorWithText('Friday at 9');
    keyValueStorage.isDiskFull = true;

    await pressButton('Delete note');

    expect(getWriteFailureMessage()).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Friday at 9');
  });
});

it('keeps the typed text when an update removes the resource', async () => {
  const adapters = await renderApp({ path: '/note/clinic', isOffline: true });
  await enterText('Note', 'Friday at 9');
  adapters.feedClient.response = createFeed({
    version: 6,
    resources: [PANTRY],
  });

  await applyDeviceEvent(() => {
    adapters.networkMonitor.setOffline(false);
    adapters.appLifecycle.setForeground(true);
  });

  expect(adapters.catalogDirectory.listFileNames()).toEqual(['catalog-6.db']);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Friday at 9');
});
