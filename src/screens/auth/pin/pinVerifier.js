import { MAX_PIN_FAILURES } from '@daric/trading-rules/credentials';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { KEYCHAIN_KEYS } from '../../../services/keychainKeys';

// Hermes has no JIT, so a server-sized count would take seconds per unlock. No count protects 10^6
// PINs from an offline search; the keychain and the failure count do that.
const ITERATION_COUNT = 500;
const SALT_BYTES = 16;

const derivePinHash = async (pin, salt) =>
  bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: ITERATION_COUNT }));

export const clearPinFailures = (secureStorage) =>
  secureStorage.removeItem(KEYCHAIN_KEYS.pinFailureCount);

export const deletePinVerifier = (secureStorage) =>
  secureStorage.removeItem(KEYCHAIN_KEYS.pinVerifier);

/** Stores a salted hash of a PIN that the server has accepted, so that the app unlocks offline. */
export async function savePinVerifier(secureStorage, pin) {
  const salt = bytesToHex(randomBytes(SALT_BYTES));
  const hash = await derivePinHash(pin, salt);
  await secureStorage.setItem(KEYCHAIN_KEYS.pinVerifier, JSON.stringify({ salt, hash }));
  await clearPinFailures(secureStorage);
}

/** Resolves with `{ isMatch, remainingAttempts }`, or with null if this device has no verifier. */
export async function checkPinOnDevice(secureStorage, pin) {
  const verifier = JSON.parse(await secureStorage.getItem(KEYCHAIN_KEYS.pinVerifier));
  if (!verifier) {
    return null;
  }
  const attemptNumber = Number(await secureStorage.getItem(KEYCHAIN_KEYS.pinFailureCount)) + 1;
  // Counted before the comparison, so that closing the app cannot undo a failure.
  await secureStorage.setItem(KEYCHAIN_KEYS.pinFailureCount, String(attemptNumber));

  const isMatch =
    attemptNumber <= MAX_PIN_FAILURES &&
    (await derivePinHash(pin, verifier.salt)) === verifier.hash;
  if (isMatch) {
    await clearPinFailures(secureStorage);
  }
  return { isMatch, remainingAttempts: Math.max(0, MAX_PIN_FAILURES - attemptNumber) };
}
