import { LANGUAGES } from '@/lib/i18n/languages';

function createEmitter() {
  const listeners = new Set();
  return {
    emitEvent: (...values) =>
      [...listeners].forEach((listener) => listener(...values)),
    getListenerCount: () => listeners.size,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function createFakeNetworkMonitor() {
  const { emitEvent, getListenerCount, subscribe } = createEmitter();
  let isOffline = false;
  return {
    getListenerCount,
    setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
      emitEvent(isOffline);
    },
    subscribe(listener) {
      listener(isOffline);
      return subscribe(listener);
    },
  };
}

export function createFakeAppLifecycle() {
  const { emitEvent, ...subscription } = createEmitter();
  const lifecycle = {
    ...subscription,
    restartCount: 0,
    isSplashScreenHidden: false,
    setStatus: emitEvent,
    setForeground: (isForeground) =>
      emitEvent(isForeground ? 'active' : 'background'),
    hideSplashScreen() {
      lifecycle.isSplashScreenHidden = true;
    },
    async restartApp() {
      lifecycle.restartCount += 1;
    },
  };
  return lifecycle;
}

export function createFakeErrorMonitor() {
  const { emitEvent, ...subscription } = createEmitter();
  return { ...subscription, emitError: emitEvent };
}

export function createFakeLocalization() {
  const localization = {
    languageCodes: ['en'],
    layoutDirection: 'ltr',
    getLanguageCodes: () => localization.languageCodes,
    setLayoutDirection(direction) {
      localization.layoutDirection = direction;
    },
  };
  return localization;
}

export function createFakeExternalApps() {
  function throwIfFailing() {
    if (externalApps.isFailing) {
      throw new Error('No app accepts the request');
    }
  }

  const externalApps = {
    openedUrls: [],
    composedMessages: [],
    sharedTexts: [],
    systemSettingsOpenCount: 0,
    isFailing: false,
    unsupportedSchemes: [],
    async openUrl(url) {
      throwIfFailing();
      if (
        externalApps.unsupportedSchemes.some((scheme) => url.startsWith(scheme))
      ) {
        throw new Error(`No app accepts ${url}`);
      }
      externalApps.openedUrls.push(url);
    },
    async composeSms(number, message) {
      throwIfFailing();
      externalApps.composedMessages.push({ number, message });
    },
    async openSystemSettings() {
      throwIfFailing();
      externalApps.systemSettingsOpenCount += 1;
    },
    async shareText(text) {
      throwIfFailing();
      externalApps.sharedTexts.push(text);
    },
  };
  return externalApps;
}

/** Speech moves on at `finishUtterance`, and ends at `finishSpeaking` or `stopSpeaking`. */
export function createFakeSpeechSynthesizer() {
  let request = null;

  function endSpeech() {
    synthesizer.isSpeaking = false;
    request?.resolve();
  }

  function startNextUtterance() {
    if (request.pendingIndexes.length === 0) {
      endSpeech();
    } else {
      request.onUtteranceStart(request.pendingIndexes.shift());
    }
  }

  function hasVoice({ language }) {
    return synthesizer.voiceLanguages.includes(language);
  }

  const synthesizer = {
    voiceLanguages: LANGUAGES,
    spokenUtterances: [],
    isSpeaking: false,
    isFailing: false,
    finishUtterance: startNextUtterance,
    finishSpeaking: endSpeech,
    stopSpeaking: endSpeech,
    listVoiceLanguages: async () => synthesizer.voiceLanguages,
    async speakUtterances(utterances, onUtteranceStart) {
      endSpeech();
      if (synthesizer.isFailing) {
        throw new Error('Speech engine failed');
      }
      const pendingIndexes = [...utterances.keys()].filter((index) =>
        hasVoice(utterances[index]),
      );
      synthesizer.spokenUtterances.push(...utterances.filter(hasVoice));
      synthesizer.isSpeaking = true;
      await new Promise((resolve) => {
        request = { pendingIndexes, onUtteranceStart, resolve };
        startNextUtterance();
      });
    },
  };
  return synthesizer;
}

export function createFakeFeedClient() {
  const feedClient = {
    /** A feed object, a raw body, an Error, null for HTTP 304, or a promise of one of them. */
    response: null,
    requestCount: 0,
    async downloadFeed() {
      feedClient.requestCount += 1;
      const response = await feedClient.response;
      if (response instanceof Error) {
        throw response;
      }
      if (response === null) {
        return null;
      }
      const body =
        typeof response === 'string' ? response : JSON.stringify(response);
      return [Buffer.from(body)];
    },
  };
  return feedClient;
}
