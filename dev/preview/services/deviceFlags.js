/** Properties of the simulated phone, with their labels in the dev panel. Each is false by default. */
export const DEVICE_FLAG_LABELS = {
  isRooted: 'Rooted device',
  isCameraDenied: 'Camera denied',
  lacksBiometrics: 'No biometric sensor',
};

export const getDeviceFlag = (name) => localStorage.getItem(`device:${name}`) === 'true';

export const setDeviceFlag = (name, value) => localStorage.setItem(`device:${name}`, value);
