import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredential: 0x40 };

const hashBytes = (bytes) => hash('sha256', bytes, 'buffer');
const encodeBytes = (bytes) => Buffer.from(bytes).toString('base64url');

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [1, 2], // kty: EC2
      [3, -7], // alg: ES256
      [-1, 1], // crv: P-256
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** The signature counter stays 0, as it does for synchronized passkeys. */
const buildAuthenticatorData = (rpId, flags) =>
  Buffer.concat([hashBytes(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

/** Creates a WebAuthn authenticator with one ES256 credential, which reports `defaultOrigin`. */
export function createSoftwareAuthenticator(defaultOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const credential = { id: encodeBytes(rawId), rawId: encodeBytes(rawId), type: 'public-key' };

  return {
    createCredential({ challenge, rp }) {
      const authData = Buffer.concat([
        buildAuthenticatorData(
          rp.id,
          FLAGS.userPresent | FLAGS.userVerified | FLAGS.attestedCredential,
        ),
        Buffer.alloc(16), // AAGUID
        Buffer.from([0, rawId.length]),
        rawId,
        encodeCoseKey(publicKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      const clientData = JSON.stringify({
        type: 'webauthn.create',
        challenge,
        origin: defaultOrigin,
      });
      return {
        ...credential,
        response: {
          clientDataJSON: encodeBytes(clientData),
          attestationObject: encodeBytes(isoCBOR.encode(attestation)),
        },
      };
    },

    getCredential({ challenge, rpId }, { origin = defaultOrigin, isUserVerified = true } = {}) {
      const authData = buildAuthenticatorData(
        rpId,
        FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0),
      );
      const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin });
      const signature = sign(
        'sha256',
        Buffer.concat([authData, hashBytes(clientData)]),
        privateKey,
      );
      return {
        ...credential,
        response: {
          clientDataJSON: encodeBytes(clientData),
          authenticatorData: encodeBytes(authData),
          signature: encodeBytes(signature),
        },
      };
    },
  };
}
