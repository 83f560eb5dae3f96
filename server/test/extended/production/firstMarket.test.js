import pg from 'pg';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { listBalances } from '../../../src/ledger/ledgerRepository.js';
import { SYSTEM_ACCOUNT_IDS } from '../../../src/ledger/systemAccounts.js';
import { startAnvil } from '../../support/chains/startAnvil.js';
import { mineUntil, mineUntilFinished } from '../../support/chains/testChain.js';
import { signInAdmin, signUpTrader } from '../../support/production/productionClients.js';
import {
  createProductionSetup,
  runScript,
  startProductionProcess,
} from '../../support/production/productionProcess.js';
import { listItems, placeOrder } from '../../support/trading.js';
import { getDepositAddress, requestWithdrawal } from '../../support/transfers.js';

const ADMIN_EMAIL = 'operator@daric.test';
const TRADER_EMAIL = 'trader@daric.test';
const NETWORK = 'ERC20';

async function fundAndOpenMarket({ admin, chain, pool }) {
  const treasuryPage = await admin.getPage(`/treasury?deposit=USDT-${NETWORK}`);
  const [address] = treasuryPage.match(/0x[0-9a-fA-F]{40}/);
  await chain.fundGas();
  await chain.sendPayment({ asset: 'ETH', address, amount: '100' });
  await chain.sendPayment({ asset: 'USDT', address, amount: '300000' });
  await mineUntil(
    chain,
    async () => (await listBalances(pool, SYSTEM_ACCOUNT_IDS.operator)).length === 2,
  );
  await admin.submitForm('/markets/ETH-USDT/pool', {
    baseAmount: '100',
    initialPrice: '3000',
    gridSpacingPct: '0.2',
  });
  await admin.submitForm('/markets/ETH-USDT/open');
}

async function approveVerification(admin) {
  const [path] = (await admin.getPage('/verifications')).match(/\/verifications\/\d+/);
  await admin.submitForm(`${path}/approve`);
}

async function depositUsdt(chain, trader, amount) {
  const { address } = await getDepositAddress(trader, { asset: 'USDT', network: NETWORK });
  await chain.sendPayment({ asset: 'USDT', address, amount });
  await mineUntilFinished(chain, trader, 'deposit');
}

async function expectNoDevFeatures(pool, trader) {
  await trader.api.get('/dev/emails').expect(404);
  for (const name of ['users', 'kyc', 'deposits', 'markets', 'prices']) {
    await trader.api.post(`/dev/${name}`).send({}).expect(404);
  }
  const { rows } = await pool.query(
    'SELECT email FROM staff UNION SELECT email FROM users ORDER BY email',
  );
  expect(rows).toEqual([{ email: ADMIN_EMAIL }, { email: TRADER_EMAIL }]);
  expect(await listItems(trader, '/markets')).toMatchObject([{ symbol: 'ETH-USDT' }]);
}

async function expectPrivateMetrics({ METRICS_PORT }, trader) {
  await trader.api.get('/metrics').expect(404);
  const { text } = await supertest(`http://127.0.0.1:${METRICS_PORT}`).get('/metrics').expect(200);
  expect(text).toContain('daric_engine_leader 1\n');
  expect(text).toContain('daric_open_sockets 0\n');
  expect(text).toMatch(/^daric_engine_queue_length \d+$/m);
  expect(text).toContain('_count{method="POST",route="/orders",status="200"} 1\n');
}

test('following docs/operations.md, a new trader deposits USDT, buys ETH and withdraws it', async () => {
  const chain = await startAnvil();
  onTestFinished(chain.stop);
  const setup = await createProductionSetup();
  const environment = { ...setup.environment, ...chain.environment };
  const pool = new pg.Pool({ connectionString: environment.DATABASE_URL });
  onTestFinished(() => pool.end());

  await runScript(environment, 'src/cli/migrate.js');
  await runScript(environment, 'src/cli/createAgent.js', '--email', ADMIN_EMAIL, '--role', 'admin');
  const server = await startProductionProcess(environment);
  const admin = await signInAdmin(setup, ADMIN_EMAIL);
  await fundAndOpenMarket({ admin, chain, pool });

  const trader = await signUpTrader(setup, TRADER_EMAIL);
  await approveVerification(admin);
  await depositUsdt(chain, trader, '5000');
  await placeOrder(trader, { symbol: 'ETH-USDT', side: 'buy', qty: '1' });
  const address = await chain.createRecipient();
  await requestWithdrawal(setup.smtpServer, trader, {
    asset: 'ETH',
    network: NETWORK,
    address,
    amount: '0.99',
  });
  await mineUntilFinished(chain, trader, 'withdrawal');

  expect(await chain.getBalance({ asset: 'ETH', address })).toBe('0.99');
  expect((await runScript(environment, 'src/cli/reconcile.js')).stdout).toBe(
    'The ledger reconciles.\n',
  );
  await expectNoDevFeatures(pool, trader);
  await expectPrivateMetrics(environment, trader);
  expect(await server.sendSignal('SIGTERM')).toBe(0);
  for (const privateText of [TRADER_EMAIL, trader.token, address]) {
    expect(server.getLog()).not.toContain(privateText);
  }
});
