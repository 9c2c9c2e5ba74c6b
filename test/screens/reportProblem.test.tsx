import { screen } from '@testing-library/react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import { LANGUAGES } from '@/lib/i18n/languages';
import { CLINIC } from '@test/factories/sampleCatalog';
import { renderResourceDetail } from '@test/renderApp';
import { getHeading, queryButton } from '@test/screenQueries';
import { pressButton } from '@test/userActions';

const appConfig = { editorEmail: 'editor@publisher.example' };

it("is not offered without an editor's address", async () => {
  await renderResourceDetail(CLINIC);

  expect(getHeading('Lakeside Clinic')).toBeOnTheScreen();
  expect(queryButton('Report a problem')).toBeNull();
});

it("says first that the editor will see the sender's address", async () => {
  const { externalApps } = await renderResourceDetail(CLINIC, { appConfig });

  await pressButton('Report a problem');

  expect(screen.getByText(/will see your e-mail address/)).toBeOnTheScreen();
  expect(externalApps.openedUrls).toEqual([]);
});

it.each([
  ['en', 'closed', 'It has closed'],
  ['en', 'other', 'Something else'],
  ['es', 'wrong_phone', 'Wrong phone number'],
  ['ar', 'wrong_address', 'Wrong address'],
])(
  'in "%s" opens an e-mail with only the resource, the reason "%s" and the version',
  async (language, reason, expectedReason) => {
    const t = getTranslator(language);
    const { externalApps } = await renderResourceDetail(CLINIC, {
      appConfig,
      language,
      isOffline: true,
    });

    await pressButton(t('report.title'));
    await pressButton(t(`report.reasons.${reason}`));

    expect(externalApps.openedUrls.map(decodeURIComponent)).toEqual([
      'mailto:editor@publisher.example?subject=Candil report: clinic&body=' +
        `Resource: Lakeside Clinic\r\nId: clinic\r\nReason: ${expectedReason}\r\nCatalog version: 5`,
    ]);
  },
);

it.each(LANGUAGES)(
  `in "%s" shows the editor's address on a phone with no mail app`,
  async (language) => {
    const t = getTranslator(language);
    const { externalApps } = await renderResourceDetail(CLINIC, {
      appConfig,
      language,
    });
    externalApps.unsupportedSchemes = ['mailto:'];

    await pressButton(t('report.title'));
    await pressButton(t('report.reasons.closed'));

    expect(getHeading(t('linkFailure.email.title'))).toBeOnTheScreen();
    expect(screen.getByText(/editor@publisher\.example/)).toBeOnTheScreen();
  },
);
