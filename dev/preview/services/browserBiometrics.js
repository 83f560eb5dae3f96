import { getDeviceFlag } from './deviceFlags';

const PRIVATE_KEY_ITEM = 'keystore:biometricKey';

// The algorithm of react-native-biometrics, so that the server verifies a real signature.
const ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};

const encodeBase64 = (buffer) => btoa(String.fromCharCode(...new Uint8Array(buffer)));

export const browserBiometrics = {
  getSensorType: async () => (getDeviceFlag('lacksBiometrics') ? null : 'faceId'),
  async createKey() {
    const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, true, ['sign']);
    localStorage.setItem(
      PRIVATE_KEY_ITEM,
      JSON.stringify(await crypto.subtle.exportKey('jwk', privateKey)),
    );
    return encodeBase64(await crypto.subtle.exportKey('spki', publicKey));
  },
  deleteKey: async () => localStorage.removeItem(PRIVATE_KEY_ITEM),
  async signPayload({ payload }) {
    const jwk = JSON.parse(localStorage.getItem(PRIVATE_KEY_ITEM));
    const privateKey = await crypto.subtle.importKey('jwk', jwk, ALGORITHM, false, ['sign']);
    return encodeBase64(
      await crypto.subtle.sign(ALGORITHM, privateKey, new TextEncoder().encode(payload)),
    );
  },
};
