import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import Toast from 'react-native-simple-toast';
import { biometrics } from './biometrics';
import { createCrashReporter } from './crashReporter';
import { deviceInfo } from './deviceInfo';
import { imagePicker } from './imagePicker';
import { locale } from './locale';
import { createNetwork } from './network';
import { passkeys } from './passkeys';
import { qrScanner } from './qrScanner';
import { secureStorage } from './secureStorage';
import { transport } from './transport';

const HAPTIC_METHODS = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
};

const MAX_SHORT_TOAST_LENGTH = 40;

const showToast = (text) =>
  Toast.show(text, text.length > MAX_SHORT_TOAST_LENGTH ? Toast.LONG : Toast.SHORT);

/** @returns {import('../deviceServices').DeviceServices} */
export function createDeviceServices(config) {
  return {
    crashReporter: createCrashReporter(config),
    storage: createAsyncStorage('daric'),
    secureStorage,
    transport,
    network: createNetwork(config),
    biometrics,
    passkeys,
    deviceInfo,
    imagePicker,
    qrScanner,
    locale,
    clipboard: {
      getText: () => Clipboard.getString(),
      setText: (text) => Clipboard.setString(text),
    },
    share: { shareText: (text) => Share.share({ message: text }) },
    toast: { showMessage: showToast },
    haptics: { trigger: (type) => HapticFeedback.trigger(HAPTIC_METHODS[type]) },
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
  };
}
