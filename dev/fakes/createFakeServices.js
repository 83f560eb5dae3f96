import { View } from 'react-native';

const doNothing = () => {};

export function createFakeStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

export function createFakeNetwork() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setHasNetwork: (hasNetwork) => listeners.forEach((listener) => listener(hasNetwork)),
  };
}

export function createFakeBiometrics({ sensorType = 'faceId' } = {}) {
  return {
    getSensorType: async () => sensorType,
    createKey: async () => btoa('public-key'),
    deleteKey: async () => {},
    signPayload: async ({ payload }) => btoa(`signature:${payload}`),
  };
}

function createFakeClipboard() {
  let clipboardText = '';
  return {
    getText: async () => clipboardText,
    setText(text) {
      clipboardText = text;
    },
  };
}

function createFakeToast() {
  const messages = [];
  return { messages, showMessage: (text) => messages.push(text) };
}

/** Creates in-memory device services. The caller supplies `transport`. */
export function createFakeServices(overrides) {
  return {
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    network: createFakeNetwork(),
    biometrics: createFakeBiometrics({ sensorType: null }),
    passkeys: {
      isSupported: () => true,
      createCredential: async () => null,
      getCredential: async () => null,
    },
    deviceInfo: {
      getDescription: async () => ({ name: 'Test phone', platform: 'ios' }),
      isRooted: () => false,
      getAppVersion: () => '0.1.0',
    },
    imagePicker: { pickImages: async () => [], takePhoto: async () => [] },
    qrScanner: { requestAccess: async () => 'denied', CameraView: View },
    clipboard: createFakeClipboard(),
    share: { shareText: async () => {} },
    toast: createFakeToast(),
    haptics: { trigger: doNothing },
    locale: {
      findBestLanguage: () => 'en',
      getNumberSeparators: () => ({ decimalSeparator: '.', groupingSeparator: ',' }),
    },
    crashReporter: { captureError: doNothing, setUserId: doNothing },
    splashScreen: { hide: doNothing },
    ...overrides,
  };
}
