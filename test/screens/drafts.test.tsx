import { screen } from '@testing-library/react-native';

import { CLINIC } from '@test/factories/sampleCatalog';
import { SAVED_CLINIC } from '@test/factories/savedItems';
import { renderApp, renderResourceDetail, restartApp } from '@test/renderApp';
import { getButton } from '@test/screenQueries';
import {
  closeSheet,
  enterText,
  navigateBack,
  pressButton,
} from '@test/userActions';

describe.each([
  { field: 'Note', button: 'Add note', leaveEditor: navigateBack },
  { field: 'Label', button: 'My label', leaveEditor: closeSheet },
])('the draft of a $field', ({ field, button, leaveEditor }) => {
  async function renderEditorWithDraft() {
    const adapters = await renderResourceDetail(CLINIC, {
      savedItems: [SAVED_CLINIC],
    });
    await pressButton(button);
    await enterText(field, 'Friday at 9');
    return adapters;
  }

  it('returns after the system has ended the app', async () => {
    const adapters = await renderEditorWithDraft();

    await restartApp(adapters, '/resource/clinic');
    await pressButton(/not saved yet/);

    expect(screen.getByLabelText(field)).toHaveDisplayValue('Friday at 9');
  });

  it('is deleted by "Leave"', async () => {
    const { keyValueStorage } = await renderEditorWithDraft();

    await leaveEditor();
    await pressButton('Leave');

    expect(keyValueStorage.getStoredText()).not.toContain('Friday');
  });

  it('is replaced by the saved text', async () => {
    const { keyValueStorage } = await renderEditorWithDraft();

    await pressButton('Save');

    expect(keyValueStorage.getStoredText().match(/Friday/g)).toHaveLength(1);
  });
});

it('lists the draft of a new note on Saved', async () => {
  const adapters = await renderApp({ path: '/note/clinic' });
  await enterText('Note', 'Friday at 9');

  await restartApp(adapters, '/saved');

  expect(getButton('Lakeside Clinic')).toHaveAccessibleName(
    /Note not saved yet\. Friday at 9$/,
  );
});
