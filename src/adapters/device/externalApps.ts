import { sendSMSAsync } from 'expo-sms';
import { Linking, Share } from 'react-native';

import type { ExternalApps } from '@/adapters/externalApps';

export const externalApps: ExternalApps = {
  async openUrl(url) {
    // canOpenURL fails for schemes that the native config does not declare, so it would block 911.
    await Linking.openURL(url);
  },
  async composeSms(number, message) {
    await sendSMSAsync(number, message);
  },
  openSystemSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
