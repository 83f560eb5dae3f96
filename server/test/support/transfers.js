import { listOpenAlerts } from '../../src/alerts/alertRepository.js';
import { readEmailCode } from './emails.js';
import { waitUntil } from './waitUntil.js';

export const TEST_PIN = '135790';

export async function getDepositAddress(trader, { asset, network }) {
  const { body } = await trader.api.get('/deposit-address').query({ asset, network }).expect(200);
  return body;
}

export async function listTransfers(trader, query = {}) {
  const { body } = await trader.api.get('/transfers').query(query).expect(200);
  return body.items;
}

/** Resolves with the trader's newest transfer that has every member of `expectedFields`. */
export function waitForTransfer(trader, expectedFields) {
  const isMatch = (transfer) =>
    Object.entries(expectedFields).every(([key, value]) => transfer[key] === value);
  return waitUntil(async () => (await listTransfers(trader)).find(isMatch));
}

export async function getBalance(trader, asset) {
  const { body } = await trader.api.get('/balances').expect(200);
  const { available = '0', locked = '0' } = body.items.find((item) => item.asset === asset) ?? {};
  return { available, locked };
}

/** Creates a withdrawal intent. Resolves with it and the `code` that was e-mailed for it. */
export async function createIntent(server, trader, withdrawal) {
  const { code, result } = await readEmailCode(server, trader.email, () =>
    trader.api
      .post('/withdrawal-intents')
      .send({ isDeviceRooted: false, ...withdrawal })
      .expect(200),
  );
  return { ...result.body, code };
}

/** Creates and confirms a withdrawal for a trader whose PIN is `TEST_PIN`. Resolves with the transfer. */
export async function requestWithdrawal(server, trader, withdrawal) {
  const { id, code } = await createIntent(server, trader, withdrawal);
  const { body } = await trader.api
    .post('/withdrawals')
    .send({ intentId: id, code, pin: TEST_PIN })
    .expect(200);
  return body;
}

export async function findOpenAlert(server, key) {
  const alerts = await listOpenAlerts(server.pool);
  return alerts.find((alert) => alert.key === key);
}
