import { randomUUID } from 'node:crypto';
import { insertAccount } from '../../src/ledger/ledgerRepository.js';
import { createDevRouter } from '../createDevRouter.js';
import { creditAccount } from '../creditAccount.js';

export function createDevUsersFeature(context) {
  const { pool, clock, services } = context;

  async function createUser({
    email = `${randomUUID()}@example.com`,
    kycStatus = 'verified',
    balances = {},
  } = {}) {
    const userId = await insertAccount(pool, 'trader');
    await pool.query(
      `INSERT INTO users (id, email, kyc_status, created_at, terms_accepted_at, leverage_risk_accepted_at)
       VALUES ($1, $2, $3, $4, $4, $4)`,
      [userId, email, kycStatus, clock.now()],
    );
    await creditAccount(context, userId, balances);
    return { userId, email, token: await services.auth.createSession(pool, userId) };
  }

  const router = createDevRouter();
  router.post('/dev/users', async (request, response) =>
    response.json(await createUser(request.body)),
  );
  return { service: { createUser }, router };
}
