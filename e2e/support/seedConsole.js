import { createFakeAddress } from '../../server/dev/chain/fakeAddresses.js';
import { creditAccount } from '../../server/dev/creditAccount.js';
import { saveHoldingsSnapshot } from '../../server/src/agent-console/holdingsSnapshot.js';
import { raiseAlert } from '../../server/src/alerts/alertRepository.js';
import { SYSTEM_ACCOUNT_IDS } from '../../server/src/ledger/systemAccounts.js';
import { createTrader } from './console.js';
import { readEmailCode } from './emails.js';
import { expect, TEST_PIN } from './fixtures.js';
import { createRequest, createUpload } from './supportRequests.js';

async function seedVerification(server) {
  const { context, api } = server;
  const { userId } = await api.post('/dev/users', {
    email: 'applicant@example.com',
    kycStatus: 'none',
  });
  await context.services.verification.submitVerification(userId, {
    legalName: 'Sample Applicant',
    dateOfBirth: '1990-05-17',
    country: 'PT',
    documentUploadId: await createUpload(server, userId, 'document.png'),
    selfieUploadId: await createUpload(server, userId, 'selfie.png'),
  });
  const [verification] = await context.services.verification.listUserVerifications(userId);
  return verification;
}

/** Creates a credited deposit, a held one, and a withdrawal that awaits approval, which it returns. */
async function seedTransfers(server, trader) {
  const { address, memo } = await trader.api.get('/deposit-address?asset=XRP&network=XRP');
  await server.api.post('/dev/deposits', {
    asset: 'XRP',
    network: 'XRP',
    address,
    memo,
    amount: '1200',
  });
  await server.api.post('/dev/deposits', { asset: 'XRP', network: 'XRP', address, amount: '750' });
  const { code, result: intent } = await readEmailCode(server, trader.email, () =>
    trader.api.post('/withdrawal-intents', {
      asset: 'USDT',
      network: 'ERC20',
      address: createFakeAddress('ERC20', trader.userId),
      amount: '25000',
      isDeviceRooted: false,
    }),
  );
  await expect
    .poll(async () => (await server.context.services.wallet.listHeldDeposits({ limit: 1 })).items)
    .toHaveLength(1);
  return trader.api.post('/withdrawals', { intentId: intent.id, code, pin: TEST_PIN });
}

async function seedRequests(server, trader, withdrawal) {
  const request = await createRequest(trader, {
    category: 'withdrawal',
    subject: 'Withdrawal still pending',
    description: 'I asked for 25,000 USDT this morning and it has not been sent yet.',
    attachments: [await createUpload(server, trader.userId, 'IMG_2041.png')],
    reference: { type: 'transfer', id: withdrawal.id },
  });
  await server.api.post('/dev/support-replies', {
    requestId: request.id,
    text: 'Large withdrawals get a second look before we send them. Yours is next in line.',
  });
  await trader.api.post(`/support-requests/${request.id}/messages`, {
    clientMessageId: crypto.randomUUID(),
    text: 'Thanks. Do you need anything from me?',
  });
  await createRequest(trader, {
    subject: 'Forgot the destination tag',
    description: 'I sent 750 XRP without a tag. Can you find it?',
  });
  return request;
}

/** Gives every console page something to show. Returns the pages' paths by name. */
export async function seedConsole(server) {
  const { context } = server;
  const trader = await createTrader(server, {
    email: 'sample.trader@example.com',
    balances: { USDT: '48000' },
  });
  await trader.api.post('/orders', {
    clientOrderId: crypto.randomUUID(),
    symbol: 'BTC-USDT',
    side: 'buy',
    type: 'market',
    quoteQty: '9000',
  });
  const request = await seedRequests(server, trader, await seedTransfers(server, trader));
  const verification = await seedVerification(server);
  await creditAccount(context, SYSTEM_ACCOUNT_IDS.operator, { USDT: '250000', BTC: '4.5' });
  await raiseAlert(context.pool, {
    key: 'sample',
    message: 'The hot wallet of network=BTC cannot cover a withdrawal',
    raisedAt: context.clock.now(),
  });
  await context.services.ledger.runReconciliation();
  await saveHoldingsSnapshot(context);

  return {
    inbox: '/console/requests',
    'inbox-empty': '/console/requests?status=resolved',
    request: `/console/requests/${request.id}`,
    verifications: '/console/verifications',
    verification: `/console/verifications/${verification.id}`,
    traders: '/console/traders',
    trader: `/console/traders/${trader.userId}`,
    withdrawals: '/console/withdrawals',
    thresholds: '/console/withdrawals/thresholds',
    deposits: '/console/deposits',
    markets: '/console/markets',
    'spot-market': '/console/markets/BTC-USDT',
    'futures-market': '/console/markets/BTCUSDT',
    treasury: '/console/treasury?deposit=XRP-XRP',
    solvency: '/console/solvency',
    holdings: '/console/solvency/holdings',
    audit: '/console/audit',
    'not-found': '/console/unknown',
  };
}
