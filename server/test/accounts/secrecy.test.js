import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createEmailAddress, requestSignInCode } from '../support/signIn.js';
import { startTestServer } from '../support/startTestServer.js';
import { readBody } from '../support/trading.js';
import { getDepositAddress, waitForTransfer } from '../support/transfers.js';
import { waitUntil } from '../support/waitUntil.js';
import { listTablesContaining } from './listTablesContaining.js';
import { PIN, withdrawUsdt } from './traderActivity.js';

const logLines = [];

let server;
beforeAll(async () => {
  const logger = createLogger({ logLevel: 'debug' }, { write: (line) => logLines.push(line) });
  server = await startTestServer({ logger, config: { areRateLimitsEnabled: true } });
});
afterAll(() => server.stop());

/** Lists the log lines that contain one of `secrets`, ignoring the numeric fields of pino. */
function listLinesContaining(secrets) {
  return logLines.filter((line) => {
    const { time, pid, ...fields } = JSON.parse(line);
    const text = JSON.stringify(fields).toLowerCase();
    return secrets.some((secret) => text.includes(secret.toLowerCase()));
  });
}

test('a sign-in, deposit and withdrawal log no PIN, code, token or address', async () => {
  const trader = await server.createTestUser({ pin: PIN });
  const { email } = trader;
  const signInCode = await requestSignInCode(server, email);
  const { token } = await readBody(
    server.api.post('/auth/verify').send({ email, code: signInCode }),
  );
  const usdt = { asset: 'USDT', network: 'ERC20' };
  const { address: depositAddress } = await getDepositAddress(trader, usdt);
  await server.services.devChain.sendDeposit({ ...usdt, address: depositAddress, amount: '100' });
  await waitForTransfer(trader, { type: 'deposit', status: 'completed' });
  const { transfer, code: withdrawalCode } = await withdrawUsdt(server, trader, { amount: '50' });
  await waitForTransfer(trader, { type: 'withdrawal', status: 'completed' });

  expect(logLines).not.toEqual([]);
  expect(
    listLinesContaining([
      PIN,
      signInCode,
      withdrawalCode,
      token,
      trader.token,
      email,
      depositAddress,
      transfer.address,
    ]),
  ).toEqual([]);
});

test('a database error is logged without the row that it quotes', async () => {
  const trader = await server.createTestUser();
  await server.pool.query(
    "ALTER TABLE users ADD CONSTRAINT failing_check CHECK (language <> 'tr')",
  );
  await trader.api.patch('/account').send({ language: 'tr' }).expect(500);

  expect(listLinesContaining(['failing_check'])).toHaveLength(1);
  expect(listLinesContaining([trader.email, trader.token])).toEqual([]);
});

describe('a sign-in code that the mail server refuses', () => {
  const email = createEmailAddress();
  let code;

  beforeAll(async () => {
    const refusal = Object.assign(new Error(`550 <${email}>: no such user`), {
      code: 'EENVELOPE',
      responseCode: 550,
    });
    const sendMail = vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(refusal);
    await server.api.post('/auth/code').send({ email }).expect(204);
    await waitUntil(() => listLinesContaining(['responseCode=550']).length > 0);
    [code] = sendMail.mock.calls.find(([mail]) => mail.to === email)[0].subject.match(/\d{6}/);
    return () => sendMail.mockRestore();
  });

  test('is logged without its recipient', () => {
    expect(listLinesContaining([email, code])).toEqual([]);
  });

  test('leaves its recipient in no table', async () => {
    expect(await listTablesContaining(server.pool, email)).toEqual([]);
  });

  test('awaits its retry encrypted', async () => {
    const { rows } = await server.pool.query('SELECT payload FROM graphile_worker._private_jobs');
    expect(rows).toContainEqual({ payload: { encryptedMail: expect.not.stringContaining(code) } });
  });
});
