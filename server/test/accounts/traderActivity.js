import { randomBytes } from 'node:crypto';
import { getAddress } from 'viem';
import { readEmailCode } from '../support/emails.js';
import { readBody } from '../support/trading.js';
import { uploadTestImage } from '../support/uploads.js';
import { createSoftwareAuthenticator } from './createSoftwareAuthenticator.js';

export const PIN = '135790';

export const createEvmAddress = () => getAddress(`0x${randomBytes(20).toString('hex')}`);

export async function registerPasskey(server, trader) {
  const options = await readBody(
    trader.api.post('/auth/passkey/register-options').send({ pin: PIN }),
  );
  const credential = createSoftwareAuthenticator(server.config.publicUrl).createCredential(options);
  return readBody(trader.api.post('/auth/passkey/register').send({ credential }));
}

/** Withdraws USDT on ERC20. Resolves with the `transfer`, and the `intentId` and `code` that confirmed it. */
export async function withdrawUsdt(server, trader, { amount, address = createEvmAddress() }) {
  const intent = { asset: 'USDT', network: 'ERC20', address, amount, isDeviceRooted: false };
  const { code, result } = await readEmailCode(server, trader.email, () =>
    readBody(trader.api.post('/withdrawal-intents').send(intent)),
  );
  const transfer = await readBody(
    trader.api.post('/withdrawals').send({ intentId: result.id, code, pin: PIN }),
  );
  return { transfer, intentId: result.id, code };
}

export async function openSupportRequest(trader, description = 'Description') {
  const request = {
    category: 'account',
    subject: 'Subject',
    description,
    attachments: [await uploadTestImage(trader)],
  };
  return readBody(trader.api.post('/support-requests').send(request));
}
