import { createFakeServices } from '../../fakes/createFakeServices';
import { browserBiometrics } from './browserBiometrics';
import { browserImagePicker } from './browserImagePicker';
import { browserPasskeys } from './browserPasskeys';
import { browserQrScanner } from './browserQrScanner';
import { createBrowserConnection } from './createBrowserConnection';
import { getDeviceFlag } from './deviceFlags';

const TOAST_DURATION_MS = 2000;

function createBrowserStorage(keyPrefix) {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}

function showToast(text) {
  const toast = Object.assign(document.createElement('output'), {
    className: 'toast',
    textContent: text,
  });
  document.body.append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}

const getLanguageCode = (languageTag) => new Intl.Locale(languageTag).language;

const browserLocale = {
  findBestLanguage: (languageTags) =>
    languageTags.find((tag) => getLanguageCode(tag) === getLanguageCode(navigator.language)),
  getNumberSeparators() {
    const parts = new Intl.NumberFormat(navigator.language).formatToParts(10000.5);
    const getPart = (type) => parts.find((part) => part.type === type).value;
    return { decimalSeparator: getPart('decimal'), groupingSeparator: getPart('group') };
  },
};

export function createBrowserServices() {
  const fakes = createFakeServices();
  return {
    ...fakes,
    ...createBrowserConnection(),
    storage: createBrowserStorage('storage:'),
    secureStorage: createBrowserStorage('keychain:'),
    biometrics: browserBiometrics,
    passkeys: browserPasskeys,
    imagePicker: browserImagePicker,
    qrScanner: browserQrScanner,
    locale: browserLocale,
    deviceInfo: {
      ...fakes.deviceInfo,
      getDescription: async () => ({ name: 'Preview phone', platform: 'ios' }),
      isRooted: () => getDeviceFlag('isRooted'),
    },
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: (text) => navigator.clipboard.writeText(text),
    },
    share: { shareText: async (text) => showToast(`Share sheet: ${text}`) },
    toast: { showMessage: showToast },
    crashReporter: { ...fakes.crashReporter, captureError: (error) => reportError(error) },
  };
}
