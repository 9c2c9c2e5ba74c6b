import { screen } from '@testing-library/react-native';

import {
  createNationwideResource,
  createResource,
} from '@test/factories/resource';
import { PANTRY } from '@test/factories/sampleCatalog';
import { SAVED_CLINIC } from '@test/factories/savedItems';
import { renderApp } from '@test/renderApp';
import { getButton, getHeading, listCardTitles } from '@test/screenQueries';
import { doubleTap, pressButton } from '@test/userActions';

function getFirstDeleteButton() {
  return screen.getAllByLabelText(/^Delete ./, {
    includeHiddenElements: true,
  })[0];
}

it('deletes one row, which Undo restores', async () => {
  await renderApp({
    path: '/saved',
    savedItems: [SAVED_CLINIC, { resource: PANTRY }],
  });
  await pressButton('Edit');

  await doubleTap(getFirstDeleteButton(), getFirstDeleteButton);
  await pressButton('Undo');

  expect(listCardTitles()).toHaveLength(2);
});

it.each([
  ['confirm', () => getButton('Yes, clear everything')],
  [
    'dismiss',
    () => screen.getByLabelText('Close', { includeHiddenElements: true }),
  ],
])(
  'does not %s the dialog that it opens',
  async (_description, getSecondElement) => {
    await renderApp({ path: '/settings' });

    await doubleTap(getButton('Clear my data'), getSecondElement);

    expect(getHeading('Clear your data?')).toBeOnTheScreen();
  },
);

it('calls 911 with its second tap', async () => {
  const { externalApps } = await renderApp({ path: '/about' });

  await doubleTap(getButton('Back'), () => getButton('Call 911'));

  expect(externalApps.openedUrls).toEqual(['tel:911']);
});

it('calls 988 with its second tap', async () => {
  const { externalApps } = await renderApp({
    path: '/nearby',
    resources: [
      createNationwideResource({ name: { en: 'Lifeline' }, phone: '988' }),
    ],
  });

  await doubleTap(getButton('Lifeline'), () => getButton('Call'));

  expect(externalApps.openedUrls).toEqual(['tel:988']);
});

it("texts 988 from a local resource's tile with its second tap", async () => {
  const { externalApps } = await renderApp({
    path: '/resource/center',
    resources: [
      createResource({ id: 'center', phone: '988', textNumber: '988' }),
    ],
  });

  await doubleTap(getButton('Call'), () => getButton('Send a text'));

  expect(externalApps.composedMessages).toEqual([
    { number: '988', message: '' },
  ]);
});
