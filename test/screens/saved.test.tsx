import { screen } from '@testing-library/react-native';

import * as resourceBadges from '@/components/resource/resourceBadges';
import { getTranslator } from '@/lib/i18n/i18n';
import { CLINIC, PANTRY } from '@test/factories/sampleCatalog';
import { CLINIC_NOTE, SAVED_CLINIC } from '@test/factories/savedItems';
import { renderApp, renderResourceDetail } from '@test/renderApp';
import {
  getButton,
  getHeading,
  getNothingSavedHeading,
  getSelectedTab,
  getWriteFailureMessage,
  listCardTitles,
  listOutline,
} from '@test/screenQueries';
import {
  closeSheet,
  enterText,
  performAccessibilityAction,
  pressButton,
  pressCardButton,
  pressCheckbox,
  pressElement,
} from '@test/userActions';

function renderSaved(options) {
  return renderApp({ path: '/saved', savedItems: [SAVED_CLINIC], ...options });
}

function deleteCard(title) {
  return performAccessibilityAction(getButton(title), `Delete ${title}`);
}

it('leads to Nearby when nothing is saved', async () => {
  await renderSaved({ savedItems: [] });
  expect(getNothingSavedHeading()).toBeOnTheScreen();

  await pressButton('Find help nearby');

  expect(getSelectedTab()).toHaveAccessibleName('Nearby');
});

it('opens Resource detail from an item', async () => {
  await renderSaved();

  await pressButton('Family clinic');

  expect(getHeading('Lakeside Clinic')).toBeOnTheScreen();
});

it('shows the first line of a note', async () => {
  await renderSaved({
    notes: [{ resource: CLINIC, text: 'Tuesday\nBring papers' }],
  });

  expect(getButton('Family clinic')).toHaveAccessibleName(/\. Tuesday$/);
});

describe('saving', () => {
  it('keeps the label when the star is turned off and on', async () => {
    await renderResourceDetail(CLINIC, { savedItems: [SAVED_CLINIC] });

    await pressCheckbox('Saved');
    await pressCheckbox('Save');

    expect(getButton(/^My label: Family clinic/)).toBeOnTheScreen();
  });

  it('takes one tap and then offers a label', async () => {
    await renderResourceDetail(CLINIC);

    await pressCheckbox('Save');

    expect(screen.getByRole('checkbox', { name: 'Saved' })).toBeChecked();
    expect(getButton('Add label')).toBeOnTheScreen();
  });

  it('reports a failed write and does not look saved', async () => {
    const { keyValueStorage } = await renderResourceDetail(CLINIC);
    keyValueStorage.isDiskFull = true;

    await pressCheckbox('Save');

    expect(getWriteFailureMessage()).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Save' })).not.toBeChecked();
  });

  it.each(['/nearby', '/saved'])(
    'does not re-render the other rows of %s',
    async (path) => {
      // Each render of a row lists its badges.
      const listBadges = jest.spyOn(resourceBadges, 'listCostBadges');
      const listRenderedIds = () => listBadges.mock.calls.map(([{ id }]) => id);
      await renderApp({
        path,
        resources: [CLINIC, PANTRY],
        savedItems: [{ resource: PANTRY }],
        notes: [CLINIC_NOTE],
      });
      await pressButton('Lakeside Clinic');
      expect(listRenderedIds()).toContain(PANTRY.id);
      listBadges.mockClear();

      await pressCheckbox('Save');
      await pressButton('Back');

      expect(listRenderedIds()).not.toContain(PANTRY.id);
    },
  );
});

describe('a label', () => {
  async function typeLabel(label) {
    await performAccessibilityAction(
      getButton('Family clinic'),
      'Rename Family clinic',
    );
    await enterText('Label', label);
  }

  async function submitLabel(label) {
    await typeLabel(label);
    await pressButton('Save');
  }

  it('that is not saved stays in its sheet if the user keeps writing', async () => {
    await renderSaved();
    await typeLabel('Dentist');

    await closeSheet();
    await pressButton('Keep writing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Dentist');
  });

  it.each([
    [' Dentist for Omar ', 'Dentist for Omar'],
    ['', 'Lakeside Clinic'],
  ])('changed to "%s" makes the title "%s"', async (label, expectedTitle) => {
    await renderSaved();

    await submitLabel(label);

    expect(listCardTitles()).toEqual([expectedTitle]);
  });

  it('over 60 characters is kept, counted and refused', async () => {
    await renderSaved();

    await submitLabel('a'.repeat(61));

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('a'.repeat(61));
    expect(screen.getByText('61 / 60')).toBeOnTheScreen();
    expect(screen.getByText(/^This is too long/)).toBeOnTheScreen();
  });

  it('stays in the field after a failed write', async () => {
    const { keyValueStorage } = await renderSaved();
    keyValueStorage.isDiskFull = true;

    await submitLabel('Dentist');

    expect(getWriteFailureMessage()).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Dentist');
  });
});

describe('deleting', () => {
  it.each(['en', 'ar'])(
    'works in "%s" from the swipe action',
    async (language) => {
      const t = getTranslator(language);
      await renderSaved({ language });

      await pressElement(
        screen.getByText(t('common.delete'), { includeHiddenElements: true }),
      );

      expect(getHeading(t('saved.empty'))).toBeOnTheScreen();
    },
  );

  it('works with no gesture from Edit', async () => {
    await renderSaved();

    await pressButton('Edit');
    await pressCardButton('Delete Family clinic');

    expect(getNothingSavedHeading()).toBeOnTheScreen();
  });

  it('is undone with the label by Undo', async () => {
    await renderSaved();
    await deleteCard('Family clinic');
    expect(listCardTitles()).toEqual([]);

    await pressButton('Undo');

    expect(listCardTitles()).toEqual(['Family clinic']);
  });

  it('names the item and offers Undo on Resource detail too', async () => {
    await renderResourceDetail(CLINIC, { savedItems: [SAVED_CLINIC] });

    await pressCheckbox('Saved');

    expect(screen.getByRole('checkbox', { name: 'Save' })).not.toBeChecked();
    expect(
      screen.getByText('Removed from Saved: Family clinic'),
    ).toBeOnTheScreen();
    expect(getButton('Undo')).toBeOnTheScreen();
  });

  it('keeps the item and reports a failed write', async () => {
    const { keyValueStorage } = await renderSaved();
    keyValueStorage.isDiskFull = true;

    await deleteCard('Family clinic');

    expect(getWriteFailureMessage()).toBeOnTheScreen();
    expect(listCardTitles()).toEqual(['Family clinic']);
  });

  it('moves an item that has a note to the Notes section', async () => {
    await renderSaved({
      savedItems: [SAVED_CLINIC, { resource: PANTRY }],
      notes: [CLINIC_NOTE],
    });

    await deleteCard('Family clinic');

    expect(listOutline()).toEqual([
      '# Saved',
      '# 1 place',
      'Corner Pantry',
      '# Notes',
      'Lakeside Clinic',
    ]);
  });

  it('removes the note of an item in the Notes section', async () => {
    await renderSaved({ savedItems: [], notes: [CLINIC_NOTE] });

    await deleteCard('Lakeside Clinic');

    expect(screen.getByText('Note deleted: Lakeside Clinic')).toBeOnTheScreen();
    expect(getNothingSavedHeading()).toBeOnTheScreen();
  });
});
