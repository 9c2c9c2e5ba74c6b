export const messagingApp = {
  resetState() {
    this.isInstalled = true;
    this.composedMessages = [];
  },
};

/** Follows SMSModule.kt and SMSModule.swift. */
export const ExpoSMS = {
  async sendSMSAsync(addresses, message) {
    if (!messagingApp.isInstalled) {
      throw new Error('No messaging application available');
    }
    messagingApp.composedMessages.push({ addresses, message });
    return { result: 'unknown' };
  },
};
