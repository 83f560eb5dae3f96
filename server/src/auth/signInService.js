import { isValidEmail, normalizeEmail } from '@daric/trading-rules/credentials';
import { findUserByEmail, insertUser } from '../accounts/userRepository.js';
import { runTransaction } from '../db/queries.js';
import { ApiError } from '../http/ApiError.js';
import { CODE_REQUEST_LIMIT } from './authRateLimits.js';

const UNKNOWN_DEVICE_NAME = '–';

const getCodeKey = (email) => `sign-in:${email}`;

export function parseEmail(text) {
  const email = normalizeEmail(text);
  if (!isValidEmail(email)) {
    throw new ApiError(
      400,
      'invalid_email',
      'email is not a single address of the form name@example.com',
    );
  }
  return email;
}

export function createSignInService({ pool, clock, services }, { sessions, emailCodes }) {
  /** Creates a session for an existing user and e-mails them about it. Returns the token. */
  async function addDevice(client, userId, device) {
    await services.mail.enqueueMail(client, {
      userId,
      template: 'auth.newDevice',
      values: { deviceName: device?.name ?? UNKNOWN_DEVICE_NAME, signedInAt: clock.now() },
    });
    return sessions.createSession(client, userId, device);
  }

  async function buildSignInResult({ token, isNewUser }) {
    const session = await sessions.authenticate(`Bearer ${token}`);
    return { token, isNewUser, user: await services.accounts.getAccount(session) };
  }

  return {
    /** Does the same work whether or not an account exists. */
    async sendSignInCode({ email: emailText, language, address }) {
      const email = parseEmail(emailText);
      await services.rateLimits.consumeRateLimit(CODE_REQUEST_LIMIT, { account: email, address });
      await runTransaction(pool, async (client) => {
        const user = await findUserByEmail(client, email);
        await services.mail.enqueueMail(client, {
          recipient: { email, language: user?.language ?? language ?? 'en' },
          template: 'auth.signInCode',
          values: { code: await emailCodes.issueEmailCode(client, getCodeKey(email)) },
        });
      });
    },

    /** Creates the account on its first sign-in. */
    async signInWithCode({ email: emailText, code, device, language, address }) {
      const email = parseEmail(emailText);
      await emailCodes.consumeCodeAttempt({ account: email, address });
      await emailCodes.verifyEmailCode(getCodeKey(email), code);
      const signIn = await runTransaction(pool, async (client) => {
        await emailCodes.consumeEmailCode(client, getCodeKey(email));
        const user = await findUserByEmail(client, email);
        if (user) {
          return { token: await addDevice(client, user.id, device), isNewUser: false };
        }
        const userId = await insertUser(client, { email, language, createdAt: clock.now() });
        return { token: await sessions.createSession(client, userId, device), isNewUser: true };
      });
      return buildSignInResult(signIn);
    },

    /** Signs in a user whom the caller has authenticated. */
    async signInUser(userId, device) {
      const token = await runTransaction(pool, (client) => addDevice(client, userId, device));
      return buildSignInResult({ token, isNewUser: false });
    },
  };
}
