import { screen } from '@testing-library/react-native';

import { ABUSE_HOTLINE, HOTLINE } from '@test/factories/sampleCatalog';
import { renderApp, renderResourceDetail } from '@test/renderApp';
import { getHeading } from '@test/screenQueries';
import { pressButton, pressCardButton } from '@test/userActions';

const TEXT_LINE = {
  ...HOTLINE,
  name: { en: 'Text Line' },
  phone: undefined,
  textNumber: '55502',
  textKeyword: 'HOME',
};

function getHistoryWarning() {
  return screen.getByText(/stay in this phone's history/);
}

describe('an abuse hotline', () => {
  it.each([
    ['Call', '(800) 555-0133'],
    ['Send a text', '55501'],
    ['Website', 'https://hotline.example/'],
  ])('warns before "%s" and shows %s', async (buttonName, expectedText) => {
    const { externalApps } = await renderResourceDetail(ABUSE_HOTLINE);

    await pressButton(buttonName);

    expect(getHistoryWarning()).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(externalApps).toMatchObject({
      openedUrls: [],
      composedMessages: [],
    });
  });

  it.each(['/nearby', '/emergency', '/saved'])(
    'warns before a call from its row on %s',
    async (path) => {
      await renderApp({
        path,
        resources: [ABUSE_HOTLINE],
        savedItems: [{ resource: ABUSE_HOTLINE }],
      });

      await pressCardButton('Call Harbor Hotline');

      expect(getHistoryWarning()).toBeOnTheScreen();
    },
  );

  it.each([
    ['Call', { openedUrls: ['tel:+18005550133'] }],
    [
      'Send a text to 55501',
      { composedMessages: [{ number: '55501', message: 'START' }] },
    ],
  ])(
    'is reached by "%s" in the warning',
    async (buttonName, expectedRequests) => {
      const { externalApps } = await renderResourceDetail(ABUSE_HOTLINE);
      await pressButton('Call');

      await pressButton(buttonName);

      expect(externalApps).toMatchObject(expectedRequests);
    },
  );

  it.each(['911', '988'])(
    'with the number %s is dialed at once',
    async (phone) => {
      const { externalApps } = await renderResourceDetail({
        ...ABUSE_HOTLINE,
        phone,
      });

      await pressButton('Call');

      expect(externalApps.openedUrls).toEqual([`tel:${phone}`]);
    },
  );
});

describe('an ordinary line with no voice number', () => {
  it('starts a text with its keyword from its row', async () => {
    const { externalApps } = await renderApp({
      path: '/nearby',
      resources: [TEXT_LINE],
    });

    await pressCardButton('Send a text to Text Line');

    expect(externalApps.composedMessages).toEqual([
      { number: '55502', message: 'HOME' },
    ]);
  });

  it('lists its keyword and number on Resource detail', async () => {
    await renderResourceDetail(TEXT_LINE);

    expect(screen.getByText('Send HOME to 55502')).toBeOnTheScreen();
  });

  it('shows its keyword if the phone cannot send texts', async () => {
    const { externalApps } = await renderResourceDetail(TEXT_LINE);
    externalApps.isFailing = true;

    await pressButton('Send a text');

    expect(getHeading('We could not start a text message')).toBeOnTheScreen();
    expect(screen.getByText('Start with the word HOME')).toBeOnTheScreen();
  });
});
