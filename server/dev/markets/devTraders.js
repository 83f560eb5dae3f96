import { randomUUID } from 'node:crypto';

/** Ledger accounts without a user. The ids are fixed so that a restart reuses the accounts. */
export const DEV_TRADER_IDS = {
  priceMaker: '00000000-0000-4000-8000-00000000d001',
  priceTaker: '00000000-0000-4000-8000-00000000d002',
  simulatedMaker: '00000000-0000-4000-8000-00000000d003',
  simulatedTaker: '00000000-0000-4000-8000-00000000d004',
};

export async function insertDevTraders(db) {
  await db.query(
    "INSERT INTO accounts (id, kind) SELECT unnest($1::uuid[]), 'trader' ON CONFLICT DO NOTHING",
    [Object.values(DEV_TRADER_IDS)],
  );
}

/** Sends `order`, a POST /orders body without `clientOrderId`, to the engine. */
export function placeDevOrder({ services }, userId, order) {
  return services.engine.execute('placeOrder', { userId, clientOrderId: randomUUID(), ...order });
}
