const appStateListeners = new Set();

export const operatingSystem = {
  resetState() {
    /** The URL schemes that an installed app handles. */
    this.urlSchemes = ['tel', 'sms', 'mailto', 'geo', 'https'];
    this.openedUrls = [];
    this.settingsOpenCount = 0;
    this.sharedMessages = [];
    /** 'shared', 'dismissed' or 'failed'. */
    this.shareResult = 'shared';
    this.layoutFlags = { allowRTL: true, forceRTL: false };
  },
  setAppState(appState) {
    [...appStateListeners].forEach((listener) => listener(appState));
  },
};

export const appStateMethods = {
  addEventListener(eventName, listener) {
    if (eventName === 'change') {
      appStateListeners.add(listener);
    }
    return { remove: () => appStateListeners.delete(listener) };
  },
};

/** Follows IntentModule.kt and RCTLinkingManager.mm. */
export const linkingMethods = {
  // The native configuration declares no other scheme.
  canOpenURL: async (url) => url.startsWith('https:'),
  async openURL(url) {
    if (!operatingSystem.urlSchemes.includes(url.split(':')[0])) {
      throw new Error(`Unable to open URL: ${url}`);
    }
    operatingSystem.openedUrls.push(url);
    return true;
  },
  async openSettings() {
    operatingSystem.settingsOpenCount += 1;
  },
};

/** Follows ShareModule.kt, which reports success as soon as the sheet opens. */
export const ShareModule = {
  async share({ message }) {
    if (operatingSystem.shareResult === 'failed') {
      throw new Error('Failed to open share dialog');
    }
    operatingSystem.sharedMessages.push(message);
    return { action: 'sharedAction' };
  },
};

/** Follows RCTActionSheetManager.mm. */
export const ActionSheetManager = {
  showShareActionSheetWithOptions({ message }, onFailure, onCompletion) {
    if (operatingSystem.shareResult === 'failed') {
      onFailure({ message: 'Activity failed' });
      return;
    }
    operatingSystem.sharedMessages.push(message);
    onCompletion(operatingSystem.shareResult === 'shared', null);
  },
};

export const i18nManagerMethods = {
  allowRTL(isAllowed) {
    operatingSystem.layoutFlags.allowRTL = isAllowed;
  },
  forceRTL(isForced) {
    operatingSystem.layoutFlags.forceRTL = isForced;
  },
};
