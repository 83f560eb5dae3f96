import { createPublicKey, verify } from 'node:crypto';
import { ApiError } from '../http/ApiError.js';
import { findBiometricKey, updateBiometricKey } from './sessionRepository.js';

const MODULUS_BITS = 2048;

const parsePublicKey = (der) => createPublicKey({ key: der, format: 'der', type: 'spki' });

function isSupportedKey(der) {
  try {
    const key = parsePublicKey(der);
    return (
      key.asymmetricKeyType === 'rsa' && key.asymmetricKeyDetails.modulusLength === MODULUS_BITS
    );
  } catch {
    return false;
  }
}

/** A biometric key belongs to one session. The phone signs with it only after a biometric check. */
export function createBiometricService({ pool }, { pins }) {
  return {
    async registerBiometricKey({ session, pin, publicKey, address }) {
      const der = Buffer.from(publicKey, 'base64');
      if (!isSupportedKey(der)) {
        throw new ApiError(
          400,
          'invalid_request',
          `publicKey is not a base64 DER SPKI RSA key with modulusLength=${MODULUS_BITS}`,
        );
      }
      await pins.verifyPin({ userId: session.userId, pin, address });
      await updateBiometricKey(pool, session.id, der);
    },

    deleteBiometricKey: (session) => updateBiometricKey(pool, session.id, null),

    /** Throws unless `signature` is the base64 RSA PKCS#1 v1.5 SHA-256 signature of `payload`. */
    async verifyBiometricSignature({ sessionId, payload, signature }) {
      const der = await findBiometricKey(pool, sessionId);
      const isValid =
        der !== null &&
        verify(
          'sha256',
          Buffer.from(payload),
          parsePublicKey(der),
          Buffer.from(signature, 'base64'),
        );
      if (!isValid) {
        throw new ApiError(
          422,
          'invalid_signature',
          `signature does not match a biometric key of sessionId=${sessionId}`,
        );
      }
    },
  };
}
