import { randomUUID } from 'node:crypto';
import { createFakeAddress } from '../../../dev/chain/fakeAddresses.js';
import { listItems, placeOrder, readBody } from '../trading.js';
import { TEST_PIN } from '../transfers.js';
import { uploadTestImage } from '../uploads.js';

const ADDRESS = createFakeAddress('ERC20', 'recipient');
const ORDER = {
  symbol: 'BTCUSDT',
  side: 'buy',
  type: 'limit',
  price: '60000',
  qty: '0.01',
  leverage: 5,
};

// Values that pass the business rules, so that a request with one malformed field reaches its handler.
const VALUES_BY_NAME = {
  ...ORDER,
  address: ADDRESS,
  addressOrUri: ADDRESS,
  amount: '50',
  asset: 'USDT',
  country: 'PT',
  currentPin: TEST_PIN,
  dateOfBirth: '1990-01-01',
  from: '2024-01-01T00:00:00Z',
  fromAmount: '50',
  fromAsset: 'USDT',
  network: 'ERC20',
  pin: TEST_PIN,
  since: '2024-01-01T00:00:00Z',
  to: '2024-02-01T00:00:00Z',
  toAsset: 'BTC',
};

const RESOURCE_FACTORIES = {
  orders: (trader) => placeOrder(trader, ORDER),
  async positions(trader) {
    await placeOrder(trader, { ...ORDER, type: 'market', price: undefined });
    return (await listItems(trader, '/positions'))[0];
  },
  'support-requests': (trader) =>
    readBody(
      trader.api
        .post('/support-requests')
        .send({ category: 'other', subject: 'a', description: 'a' }),
    ),
};

/** Returns a value that matches a schema. An object has its required properties only. */
export function createSampleValue(name, schema, fixtureValues) {
  if (schema.type === 'object') {
    return Object.fromEntries(
      (schema.required ?? []).map((key) => [
        key,
        createSampleValue(key, schema.properties[key], fixtureValues),
      ]),
    );
  }
  const namedValue = { ...VALUES_BY_NAME, email: `${randomUUID()}@example.com`, ...fixtureValues }[
    name
  ];
  if (schema.enum) {
    return schema.enum.includes(namedValue) ? namedValue : schema.enum[0];
  }
  const text = new RegExp(schema.pattern ?? '').test('1') ? '1' : randomUUID();
  return (
    namedValue ?? { string: text, integer: 1, number: 1, boolean: false, array: [] }[schema.type]
  );
}

/** Creates a trader, and the ids of the records that the trader needs for `operation`. */
export async function createOperationFixture(server, { path, operationId }) {
  const isVerification = operationId === 'submitVerification';
  const trader = await server.createTestUser({
    kycStatus: isVerification ? 'none' : 'verified',
    pin: TEST_PIN,
    balances: { USDT: '1000000' },
  });
  const resource = await RESOURCE_FACTORIES[path.split('/')[1]]?.(trader);
  const values = { id: resource?.id };
  if (isVerification) {
    values.documentUploadId = await uploadTestImage(trader);
    values.selfieUploadId = await uploadTestImage(trader);
  }
  return { token: trader.token, values };
}
