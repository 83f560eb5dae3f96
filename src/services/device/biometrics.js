import ReactNativeBiometrics from 'react-native-biometrics';
import { assertBiometricSetUnchanged, recordBiometricSet } from './biometricSetMarker';

const SENSOR_TYPES = { FaceID: 'faceId', TouchID: 'touchId', Biometrics: 'biometrics' };

const client = new ReactNativeBiometrics({ allowDeviceCredentials: false });

export const biometrics = {
  async getSensorType() {
    const { available, biometryType } = await client.isSensorAvailable();
    return available ? SENSOR_TYPES[biometryType] : null;
  },
  async createKey() {
    const { publicKey } = await client.createKeys();
    await recordBiometricSet();
    return publicKey;
  },
  async deleteKey() {
    await client.deleteKeys();
  },
  async signPayload({ payload, promptMessage, cancelLabel }) {
    await assertBiometricSetUnchanged();
    const { success, signature } = await client.createSignature({
      payload,
      promptMessage,
      cancelButtonText: cancelLabel,
    });
    return success ? signature : null;
  },
};
