import { waitUntil } from './waitUntil.js';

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
