import { screen } from '@testing-library/react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import { LANGUAGES, LOCALES } from '@/lib/i18n/languages';
import {
  CLINIC,
  HOTLINE,
  LAW_OFFICE,
  PANTRY,
} from '@test/factories/sampleCatalog';
import { decodeQrCode } from '@test/qrCode';
import { renderApp, renderResourceDetail } from '@test/renderApp';
import { getHeading, queryButton } from '@test/screenQueries';
import { pressButton, pressRadio } from '@test/userActions';

const PRIVATE_DATA = {
  savedItems: [
    { resource: CLINIC, label: 'Private label' },
    { resource: PANTRY },
  ],
  notes: [
    { resource: CLINIC, text: 'Private note' },
    { resource: LAW_OFFICE, text: 'Private note' },
  ],
};

/** Matches the label, the notes and the distances of PRIVATE_DATA. */
const PRIVATE_TEXT_PATTERN = /Private|1\.0|3\.0 /;

describe('one resource', () => {
  it.each([
    ['en', 'es'],
    ['es', 'ar'],
    ['ar', 'en'],
  ])(
    'is sent from the app in "%s" as public facts in "%s"',
    async (language, messageLanguage) => {
      const t = getTranslator(language);
      const { appLifecycle, externalApps } = await renderResourceDetail(
        CLINIC,
        { ...PRIVATE_DATA, language, isOffline: true },
      );

      await pressButton(t('share.title'));
      await pressButton(t('share.language'));
      await pressRadio(LOCALES[messageLanguage].endonym);
      await pressButton(t('share.send'));

      const [text] = externalApps.sharedTexts;
      expect(text).toContain(CLINIC.description[messageLanguage]);
      expect(text).toContain('(312) 555-0199');
      expect(text).not.toMatch(PRIVATE_TEXT_PATTERN);
      expect(appLifecycle.restartCount).toBe(0);
    },
  );

  it("is sent in the app's language by default", async () => {
    const t = getTranslator('es');
    const { externalApps } = await renderResourceDetail(CLINIC, {
      language: 'es',
    });

    await pressButton(t('share.title'));
    await pressButton(t('share.send'));

    expect(externalApps.sharedTexts[0]).toContain(CLINIC.description.es);
  });

  it('has a QR code with the public contact in the chosen language', async () => {
    await renderResourceDetail(CLINIC, PRIVATE_DATA);

    await pressButton('Share');
    await pressButton(getTranslator('en')('share.language'));
    await pressRadio('Español');

    const vCard = decodeQrCode();
    expect(vCard).toContain('FN:Clínica del Lago');
    expect(vCard).not.toMatch(PRIVATE_TEXT_PATTERN);
  });

  it('reports a share sheet that does not open', async () => {
    const { externalApps } = await renderResourceDetail(CLINIC);
    externalApps.isFailing = true;

    await pressButton('Share');
    await pressButton('Send as a message');

    expect(screen.getByText(/^We could not open sharing/)).toBeOnTheScreen();
  });
});

describe('the saved list', () => {
  it.each(LANGUAGES)(
    'is sent from the app in "%s" as the public facts of the saved resources only',
    async (language) => {
      const t = getTranslator(language);
      const { externalApps } = await renderApp({
        path: '/saved',
        language,
        isOffline: true,
        ...PRIVATE_DATA,
      });

      await pressButton(t('share.savedList'));
      await pressButton(t('share.language'));
      await pressRadio('Español');
      await pressButton(t('share.send'));

      const [text] = externalApps.sharedTexts;
      expect(text).toContain('Clínica del Lago');
      expect(text).toContain('Corner Pantry');
      expect(text).not.toContain('Bridge Law Office');
      expect(text).not.toMatch(PRIVATE_TEXT_PATTERN);
    },
  );

  it.each([
    ['nothing is saved', {}],
    ['no saved resource is listed', { ...PRIVATE_DATA, resources: [HOTLINE] }],
  ])('is not offered when %s', async (_description, options) => {
    await renderApp({ path: '/saved', ...options });

    expect(getHeading('Saved')).toBeOnTheScreen();
    expect(queryButton('Share my list')).toBeNull();
  });
});
