import ReactNativeBiometrics from 'react-native-biometrics';
import { hasGenericPassword } from 'react-native-keychain';
import { biometrics } from './biometrics';

jest.mock('react-native-biometrics');
jest.mock('react-native-keychain', () => ({ hasGenericPassword: jest.fn() }));

const { createSignature, isSensorAvailable } = ReactNativeBiometrics.prototype;

test.each([
  [{ available: true, biometryType: 'FaceID' }, 'faceId'],
  [{ available: true, biometryType: 'Biometrics' }, 'biometrics'],
  [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, null],
])('getSensorType maps %j to %s', async (result, expectedSensorType) => {
  isSensorAvailable.mockResolvedValue(result);
  expect(await biometrics.getSensorType()).toBe(expectedSensorType);
});

test('signPayload resolves with null when the user cancels', async () => {
  hasGenericPassword.mockResolvedValue(true);
  createSignature.mockResolvedValue({ success: false, error: 'User cancellation' });
  expect(
    await biometrics.signPayload({ payload: 'challenge', promptMessage: 'Unlock' }),
  ).toBeNull();
});

test('signPayload rejects on iOS after the enrolled biometrics changed', async () => {
  hasGenericPassword.mockResolvedValue(false);
  createSignature.mockResolvedValue({ success: true, signature: 'signature' });
  await expect(biometrics.signPayload({ payload: 'challenge' })).rejects.toThrow(
    'biometrics changed',
  );
});
