import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

const deriveKey = (secretKey, purpose) =>
  Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));

/** Returns a function that gives the HMAC of a text, under a key used only for `purpose`. */
export function createKeyedHasher(secretKey, purpose) {
  const key = deriveKey(secretKey, purpose);
  return (text) => createHmac('sha256', key).update(text).digest('base64url');
}

/** Creates an authenticated cipher for JSON values, under a key used only for `purpose`. */
export function createJsonCipher(secretKey, purpose) {
  const key = deriveKey(secretKey, purpose);
  return {
    encryptJson(value) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, key, iv);
      const ciphertext = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      return Buffer.concat([iv, ciphertext, cipher.getAuthTag()]).toString('base64');
    },

    decryptJson(text) {
      const bytes = Buffer.from(text, 'base64');
      const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const ciphertext = bytes.subarray(IV_BYTES, -TAG_BYTES);
      return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
    },
  };
}
