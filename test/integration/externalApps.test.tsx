import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import { CLINIC } from '@test/factories/sampleCatalog';
import { pressButton } from '@test/userActions';

import { launchAfterOnboarding, launchOnDevice } from './launchOnDevice';
import { operatingSystem } from './nativeModules/operatingSystem';

const t = getTranslator('en');

const DESTINATION = `${CLINIC.lat},${CLINIC.lon}`;
const APPLE_MAPS_URL = `https://maps.apple.com/?daddr=${DESTINATION}`;

describe('dialer', () => {
  it('opens with 911 from the first screen', async () => {
    await launchOnDevice();

    await pressButton(/911/);

    expect(operatingSystem.openedUrls).toEqual(['tel:911']);
  });

  it("opens with a resource's number", async () => {
    await launchAfterOnboarding('/resource/clinic');

    await pressButton('Call');

    expect(operatingSystem.openedUrls).toEqual(['tel:+13125550199']);
  });

  it('is replaced by the number when the system refuses the call', async () => {
    operatingSystem.urlSchemes = [];
    await launchAfterOnboarding('/resource/clinic');

    await pressButton('Call');

    expect(screen.getByText('The call did not start')).toBeOnTheScreen();
    expect(screen.getByText('(312) 555-0199')).toBeOnTheScreen();
  });
});

describe('directions', () => {
  it.each([
    [['geo', 'https'], `geo:0,0?q=${DESTINATION}(Lakeside%20Clinic)`],
    [
      ['https'],
      `https://www.google.com/maps/dir/?api=1&destination=${DESTINATION}`,
    ],
  ])('open on a phone that handles %j', async (urlSchemes, androidUrl) => {
    operatingSystem.urlSchemes = urlSchemes;
    await launchAfterOnboarding('/resource/clinic');

    await pressButton('Directions');

    expect(operatingSystem.openedUrls).toEqual([
      Platform.select({ ios: APPLE_MAPS_URL, android: androidUrl }),
    ]);
  });
});

describe('share sheet', () => {
  async function shareClinic() {
    await launchAfterOnboarding('/resource/clinic');
    await pressButton(t('share.title'));
    await pressButton(t('share.send'));
  }

  it('receives the website inside the message, because Android drops a url field', async () => {
    await shareClinic();

    expect(operatingSystem.sharedMessages).toEqual([
      expect.stringContaining('clinic.example'),
    ]);
  });

  it('can be dismissed with no error message', async () => {
    operatingSystem.shareResult = 'dismissed';

    await shareClinic();

    expect(screen.queryByText(t('share.failed'))).toBeNull();
  });

  it('reports its failure', async () => {
    operatingSystem.shareResult = 'failed';

    await shareClinic();

    expect(screen.getByText(t('share.failed'))).toBeOnTheScreen();
  });
});
