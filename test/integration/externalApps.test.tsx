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
    ['By bus or train', 'r', 'transit'],
    ['On foot', 'w', 'walking'],
    ['By car', 'd', 'driving'],
  ])(
    '"%s" open with that mode and no origin',
    async (modeLabel, appleFlag, googleMode) => {
      await launchAfterOnboarding('/resource/clinic');

      await pressButton('Directions');
      await pressButton(modeLabel);

      expect(operatingSystem.openedUrls).toEqual([
        Platform.select({
          ios: `${APPLE_MAPS_URL}&dirflg=${appleFlag}`,
          android: `https://www.google.com/maps/dir/?api=1&destination=${DESTINATION}&travelmode=${googleMode}`,
        }),
      ]);
    },
  );

  it('open in any map app on an Android phone with no browser or Google Maps', async () => {
    operatingSystem.urlSchemes = Platform.select({
      ios: ['https'],
      android: ['geo'],
    });
    await launchAfterOnboarding('/resource/clinic');

    await pressButton('Directions');
    await pressButton('On foot');

    expect(operatingSystem.openedUrls).toEqual([
      Platform.select({
        ios: `${APPLE_MAPS_URL}&dirflg=w`,
        android: `geo:0,0?q=${DESTINATION}(Lakeside%20Clinic)`,
      }),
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
