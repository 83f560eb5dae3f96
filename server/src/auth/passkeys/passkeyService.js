import { runTransaction } from '../../db/queries.js';
import { ApiError } from '../../http/ApiError.js';
import { PASSKEY_SIGN_IN_LIMIT } from '../authRateLimits.js';
import {
  consumeChallenge,
  deletePasskey,
  findPasskeyByCredentialId,
  insertChallenge,
  insertPasskey,
  listPasskeys,
  recordPasskeyUse,
} from './passkeyRepository.js';
import { getRelyingParty } from './relyingParty.js';

// Loaded on first use, because it is the slowest import of the server.
const importWebAuthn = () => import('@simplewebauthn/server');

const CHALLENGE_TTL_MS = 5 * 60 * 1000;
const MAX_PASSKEY_COUNT = 20;

const createInvalidPasskeyError = (reason) =>
  new ApiError(422, 'invalid_passkey', `credential was refused: ${reason}`);

export function createPasskeyService({ config, pool, clock, services }, { pins, signIns }) {
  const relyingParty = getRelyingParty(config);

  function storeChallenge({ challenge }, sessionId) {
    const expiresAt = new Date(clock.now().getTime() + CHALLENGE_TTL_MS);
    return insertChallenge(pool, { challenge, sessionId, expiresAt });
  }

  /** Runs one of the library's two verifiers, which throw on most kinds of invalid response. */
  async function verifyCeremony(verifyResponse, { sessionId, ...options }) {
    const result = await verifyResponse({
      ...options,
      expectedChallenge: (challenge) =>
        consumeChallenge(pool, { challenge, sessionId, now: clock.now() }),
      expectedOrigin: relyingParty.origins,
      expectedRPID: relyingParty.id,
      requireUserVerification: true,
    }).catch((error) => {
      throw createInvalidPasskeyError(error.message);
    });
    if (!result.verified) {
      throw createInvalidPasskeyError('the signature is invalid');
    }
    return result;
  }

  return {
    async createRegistrationOptions({ session, pin, address }) {
      await pins.verifyPin({ userId: session.userId, pin, address });
      const passkeys = await listPasskeys(pool, session.userId);
      if (passkeys.length >= MAX_PASSKEY_COUNT) {
        throw new ApiError(
          409,
          'too_many_passkeys',
          `The account has maxCount=${MAX_PASSKEY_COUNT} passkeys`,
        );
      }
      const user = await services.accounts.findUser(session.userId);
      const { generateRegistrationOptions } = await importWebAuthn();
      const options = await generateRegistrationOptions({
        rpName: 'Daric',
        rpID: relyingParty.id,
        userID: new TextEncoder().encode(user.authId),
        userName: user.email,
        userDisplayName: user.email,
        timeout: CHALLENGE_TTL_MS,
        excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
        authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      });
      await storeChallenge(options, session.id);
      return options;
    },

    async registerPasskey(session, credential) {
      const { verifyRegistrationResponse } = await importWebAuthn();
      const { registrationInfo } = await verifyCeremony(verifyRegistrationResponse, {
        sessionId: session.id,
        response: credential,
      });
      const { userId, deviceName } = session;
      return runTransaction(pool, async (client) => {
        const passkey = await insertPasskey(client, {
          userId,
          credential: registrationInfo.credential,
          deviceName,
          createdAt: clock.now(),
        });
        if (!passkey) {
          throw createInvalidPasskeyError('its id is already registered');
        }
        await services.mail.enqueueMail(client, { userId, template: 'auth.passkeyAdded' });
        return passkey;
      });
    },

    async createAssertionOptions({ address }) {
      await services.rateLimits.consumeRateLimit(PASSKEY_SIGN_IN_LIMIT, { address });
      const { generateAuthenticationOptions } = await importWebAuthn();
      const options = await generateAuthenticationOptions({
        rpID: relyingParty.id,
        timeout: CHALLENGE_TTL_MS,
        userVerification: 'required',
      });
      await storeChallenge(options, null);
      return options;
    },

    async signInWithPasskey({ credential, device }) {
      const passkey = await findPasskeyByCredentialId(pool, credential.id);
      if (!passkey) {
        throw createInvalidPasskeyError('its id is not registered');
      }
      const { verifyAuthenticationResponse } = await importWebAuthn();
      const { authenticationInfo } = await verifyCeremony(verifyAuthenticationResponse, {
        sessionId: null,
        response: credential,
        credential: {
          id: credential.id,
          publicKey: new Uint8Array(passkey.publicKey),
          counter: Number(passkey.signatureCounter),
        },
      });
      await recordPasskeyUse(pool, passkey.id, {
        signatureCounter: authenticationInfo.newCounter,
        usedAt: clock.now(),
      });
      return signIns.signInUser(passkey.userId, device);
    },

    listPasskeys: (userId) => listPasskeys(pool, userId),

    async deletePasskey(userId, passkeyId) {
      if (!(await deletePasskey(pool, userId, passkeyId))) {
        throw new ApiError(404, 'not_found', `passkeyId=${passkeyId} does not exist`);
      }
    },
  };
}
