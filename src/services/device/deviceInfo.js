import JailMonkey from 'jail-monkey';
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
  isRooted: () => JailMonkey.isJailBroken(),
  getAppVersion: () => getVersion(),
};
