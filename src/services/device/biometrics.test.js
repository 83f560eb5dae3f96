import ReactNativeBiometrics from 'react-native-biometrics';
import { biometrics } from './biometrics';

jest.mock('react-native-biometrics');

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
  createSignature.mockResolvedValue({ success: false, error: 'User cancellation' });
  expect(
    await biometrics.signPayload({ payload: 'challenge', promptMessage: 'Unlock' }),
  ).toBeNull();
});
