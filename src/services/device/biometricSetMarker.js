import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  hasGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// Android invalidates the biometric key when a fingerprint is added. On iOS the key accepts a face
// added later, by anyone with the phone's passcode, so a keychain item that does not marks the change.
const service = 'com.daric.app.biometricSet';

export async function recordBiometricSet() {
  if (Platform.OS === 'ios') {
    await setGenericPassword('biometricSet', 'marker', {
      service,
      accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  }
}

/** Shows no prompt, because it does not read the item's value. */
export async function assertBiometricSetUnchanged() {
  if (Platform.OS === 'ios' && !(await hasGenericPassword({ service }))) {
    throw new Error('The enrolled biometrics changed after the key was created');
  }
}
