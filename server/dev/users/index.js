import { randomUUID } from 'node:crypto';
import {
  insertUser,
  updateKycStatus,
  updateUserSettings,
} from '../../src/accounts/userRepository.js';
import { parseEmail } from '../../src/auth/signInService.js';
import { runTransaction } from '../../src/db/queries.js';
import { ApiError } from '../../src/http/ApiError.js';
import { createDevRouter } from '../createDevRouter.js';
import { creditAccount } from '../creditAccount.js';

const KYC_STATUSES = ['none', 'pending', 'verified', 'rejected'];
const REJECTION_REASON = 'The photo of your document is too blurred to read.';
const DEVICE = { name: 'Development device', platform: 'dev' };

function assertKycStatus(kycStatus) {
  if (!KYC_STATUSES.includes(kycStatus)) {
    throw new ApiError(
      400,
      'invalid_request',
      `kycStatus=${kycStatus} is not one of ${KYC_STATUSES}`,
    );
  }
}

const getRejectionReason = (kycStatus) => (kycStatus === 'rejected' ? REJECTION_REASON : null);

export function createDevUsersFeature(context) {
  const { pool, clock, services } = context;

  async function createUser({
    email: emailText = `${randomUUID()}@example.com`,
    kycStatus = 'verified',
    pin,
    balances = {},
  } = {}) {
    const email = parseEmail(emailText);
    assertKycStatus(kycStatus);
    if (await services.accounts.findUserByEmail(email)) {
      throw new ApiError(409, 'user_exists', `email=${email} already has an account`);
    }
    const now = clock.now();
    const user = await runTransaction(pool, async (client) => {
      const userId = await insertUser(client, { email, createdAt: now });
      await updateKycStatus(client, userId, kycStatus, getRejectionReason(kycStatus));
      await updateUserSettings(client, userId, {
        termsAcceptedAt: now,
        leverageRiskAcceptedAt: now,
      });
      return { userId, email, token: await services.auth.createSession(client, userId, DEVICE) };
    });
    if (pin) {
      await services.auth.setFirstPin({ userId: user.userId, pin });
    }
    await creditAccount(context, user.userId, balances);
    return user;
  }

  /** Reviews the pending submission, as an agent would; without one, it sets the status directly. */
  async function setKycStatus({ email = '', kycStatus } = {}) {
    assertKycStatus(kycStatus);
    const user = await services.accounts.findUserByEmail(email);
    if (!user) {
      throw new ApiError(404, 'not_found', `email=${email} has no account`);
    }
    const reason = getRejectionReason(kycStatus);
    const [submission] = await services.verification.listUserVerifications(user.id);
    const isPending = submission?.status === 'pending';
    if (isPending && kycStatus === 'verified') {
      await services.verification.approveVerification({ verificationId: submission.id });
    } else if (isPending && kycStatus === 'rejected') {
      await services.verification.rejectVerification({ verificationId: submission.id, reason });
    } else {
      await updateKycStatus(pool, user.id, kycStatus, reason);
      await services.accounts.publishAccountChange(user.id);
    }
    return { userId: user.id, kycStatus };
  }

  const router = createDevRouter();
  router.post('/dev/users', async (request, response) =>
    response.json(await createUser(request.body)),
  );
  router.post('/dev/kyc', async (request, response) =>
    response.json(await setKycStatus(request.body)),
  );
  return { service: { createUser, setKycStatus }, router };
}
