import type { Page } from '@playwright/test';

import { CHICAGO_ZIP, type Scene, tapButton } from './scene';
import { expect } from '../support/fixtures';
import { updatePreviewSettings } from '../support/preview';

const CLOSED_PANTRY = {
  resourceId: 'closed-pantry',
  resourceName: { en: 'Sample Pantry' },
};

export const AT_SAVED_LIST = {
  zip: CHICAGO_ZIP,
  path: '/saved',
  savedResources: [
    { resourceId: 'il-chicago-alivio', label: 'Family clinic' },
    { resourceId: 'il-chicago-nijc', label: 'Our lawyer' },
    { resourceId: 'il-chicago-literacy-chicago' },
    { ...CLOSED_PANTRY, label: 'Thursday pantry' },
  ],
  notes: [
    {
      resourceId: 'il-chicago-nijc',
      text: 'Tuesday at 10. Bring the court letter.',
    },
    { resourceId: 'us-court-case-line', text: 'Check again in March.' },
    { ...CLOSED_PANTRY, text: 'Bring two bags.' },
  ],
};

const AT_NOTE_EDITOR = { ...AT_SAVED_LIST, path: '/note/il-chicago-nijc' };

/** Drags the first row toward its start edge. */
export async function swipeFirstRow(page: Page): Promise<void> {
  const row = page.getByRole('button', { name: 'Family clinic' }).first();
  const { y, direction } = await row.evaluate((element) => ({
    y: element.getBoundingClientRect().y + 8,
    direction: getComputedStyle(element).direction,
  }));
  const x = (page.viewportSize()?.width ?? 0) / 2;

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(direction === 'rtl' ? x + 130 : x - 130, y, {
    steps: 10,
  });
  await page.mouse.up();
  await expect(row).not.toBeInViewport({ ratio: 0.9 });
}

export const SAVED_SCENES: Scene[] = [
  {
    name: 'saved',
    options: AT_SAVED_LIST,
    getExpectedText: () => 'Family clinic',
  },
  {
    name: 'saved-empty',
    options: { path: '/saved' },
    getExpectedText: (t) => t('saved.empty'),
  },
  {
    name: 'saved-swiped',
    options: AT_SAVED_LIST,
    interact: swipeFirstRow,
    getExpectedText: (t) => t('common.delete'),
  },
  {
    name: 'saved-editing-undo',
    options: AT_SAVED_LIST,
    interact: async (page, t) => {
      await tapButton(page, t('common.edit'));
      await page
        .getByRole('button', { name: t('common.delete') })
        .first()
        .click();
    },
    getExpectedText: (t) => t('common.undo'),
  },
  {
    name: 'saved-label-sheet',
    options: { ...AT_SAVED_LIST, path: '/resource/il-chicago-alivio' },
    interact: (page, t) => tapButton(page, t('saved.label')),
    getExpectedText: (t) => t('note.privacy'),
  },
  {
    name: 'saved-label-unsaved-dialog',
    options: { ...AT_SAVED_LIST, path: '/resource/il-chicago-alivio' },
    interact: async (page, t) => {
      await tapButton(page, t('saved.label'));
      await page.getByRole('textbox').fill('Dentist');
      await tapButton(page, t('common.close'));
    },
    getExpectedText: (t) => t('form.discardTitle'),
  },
  {
    name: 'saved-share-sheet',
    options: AT_SAVED_LIST,
    interact: (page, t) => tapButton(page, t('share.savedList')),
    getExpectedText: (t) => t('share.send'),
  },
  {
    name: 'note',
    options: AT_NOTE_EDITOR,
    getExpectedText: (t) => t('note.delete'),
  },
  {
    name: 'note-arabic-digits',
    options: AT_NOTE_EDITOR,
    interact: async (page) => {
      await page.getByRole('textbox').clear();
      await page
        .getByRole('textbox')
        .pressSequentially('رقم الطبيب 773-254-1400');
    },
    getExpectedText: () => '23 / 1000',
  },
  {
    name: 'note-draft',
    options: AT_NOTE_EDITOR,
    interact: async (page) => {
      await page.getByRole('textbox').fill('Wednesday at 9.');
      await page.goto('/resource/il-chicago-nijc');
      await page.getByText('Wednesday at 9.').scrollIntoViewIfNeeded();
    },
    getExpectedText: (t) => t('saved.draftTitle', { title: t('note.title') }),
  },
  {
    name: 'note-too-long',
    options: AT_NOTE_EDITOR,
    interact: async (page, t) => {
      await page.getByRole('textbox').fill('Bring the letter. '.repeat(60));
      await tapButton(page, t('common.save'));
    },
    getExpectedText: (t) => t('form.errors.too_long'),
  },
  {
    name: 'note-write-failed',
    options: AT_NOTE_EDITOR,
    interact: async (page, t) => {
      await updatePreviewSettings(page, { canWriteStorage: false });
      await page.getByRole('textbox').fill('Wednesday at 9.');
      await tapButton(page, t('common.save'));
    },
    getExpectedText: (t) => t('common.writeFailed'),
  },
  {
    name: 'note-unsaved-dialog',
    options: AT_NOTE_EDITOR,
    interact: async (page, t) => {
      await page.getByRole('textbox').fill('Wednesday at 9.');
      await tapButton(page, t('common.cancel'));
    },
    getExpectedText: (t) => t('form.discardTitle'),
  },
];
