import JailMonkey from 'jail-monkey';
import once from 'lodash/once';
import upperFirst from 'lodash/upperFirst';
import { Platform } from 'react-native';
import { getBrand, getModel, getVersion } from 'react-native-device-info';

export const deviceInfo = {
  // The user-assigned device name needs an entitlement on iOS and often holds a personal name.
  getDescription: async () => ({
    name: `${upperFirst(getBrand())} ${getModel()}`,
    platform: Platform.OS,
  }),
  // trustFall() would also report a device that can mock its location.
  // On Android each check starts subprocesses and blocks the JavaScript thread.
  isRooted: once(() => JailMonkey.isJailBroken()),
  getAppVersion: () => getVersion(),
};
