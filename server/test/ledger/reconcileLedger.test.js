import { spawnSync } from 'node:child_process';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { creditAccount } from '../../dev/creditAccount.js';
import { listOpenAlerts } from '../../src/alerts/alertRepository.js';
import { reconcileLedger } from '../../src/ledger/reconcileLedger.js';
import { SYSTEM_ACCOUNT_IDS } from '../../src/ledger/systemAccounts.js';
import { createFuturesFixture } from '../support/futuresFixture.js';
import { startTestServer } from '../support/startTestServer.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
  const { openPosition } = await createFuturesFixture(server);
  await openPosition();
});

afterAll(() => server.stop());

/** Each statement breaks the named check by the amount $1. */
const CORRUPTIONS = {
  entries_sum_to_zero: `
    INSERT INTO ledger_entries (created_at, account_id, asset, amount, type)
    VALUES (now(), '${SYSTEM_ACCOUNT_IDS.fees}', 'USDT', $1, 'trade_fee')`,
  balance_equals_entries: 'UPDATE balances SET available = available + $1',
  locked_equals_locks: "UPDATE orders SET locked_amount = locked_amount + $1 WHERE status = 'open'",
  long_qty_equals_short_qty: "UPDATE positions SET qty = qty + $1 WHERE side = 'long'",
  settlement_equals_entry_values:
    "UPDATE positions SET entry_value = entry_value + $1 WHERE side = 'long'",
};

async function corruptLedger(check) {
  await server.pool.query(CORRUPTIONS[check], ['0.00000001']);
  onTestFinished(() => server.pool.query(CORRUPTIONS[check], ['-0.00000001']));
}

function runCli() {
  return spawnSync(process.execPath, ['src/cli/reconcile.js'], {
    env: { DATABASE_URL: server.config.databaseUrl },
    encoding: 'utf8',
  });
}

test.each(Object.keys(CORRUPTIONS))('%s detects an error of 0.00000001', async (check) => {
  await corruptLedger(check);

  const { discrepancies } = await reconcileLedger(server.pool);

  expect(new Set(discrepancies.map((discrepancy) => discrepancy.check))).toEqual(new Set([check]));
});

test('the command exits with 0 for a consistent ledger', () => {
  expect(runCli()).toMatchObject({ status: 0, stdout: 'The ledger reconciles.\n' });
});

test('the command exits with 1 and names the failed check', async () => {
  await corruptLedger('locked_equals_locks');

  expect(runCli()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('check=locked_equals_locks'),
  });
});

test('a failed run is stored and raises an alert', async () => {
  await corruptLedger('balance_equals_entries');

  await server.services.ledger.runReconciliation();

  expect(await server.services.ledger.getLastReconciliation()).toMatchObject({ isBalanced: false });
  expect(await listOpenAlerts(server.pool)).toMatchObject([{ key: 'reconciliation' }]);
});

test('a transaction outside the engine cannot change the insurance fund', async () => {
  await expect(
    creditAccount(server, SYSTEM_ACCOUNT_IDS.insuranceFund, { USDT: '1' }),
  ).rejects.toThrow('only through engine commands');
});
