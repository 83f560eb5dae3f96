import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listOperations, loadApiContract } from '../../src/http/apiContract.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTestMarket, listItems, placeOrder, readBody } from '../support/trading.js';
import { uploadTestImage } from '../support/uploads.js';
import { openSupportRequest, PIN, registerPasskey, withdrawUsdt } from './traderActivity.js';

// Matches the inputs that name a stored resource. `client…Id` inputs are idempotency keys.
const ID_INPUT_PATTERN = /^(id|attachments|reference|(?!client)\w+Ids?)$/;

const contract = loadApiContract();
const privateOperations = listOperations(contract).filter(({ isPublic }) => !isPublic);

const resolveReference = (node) =>
  node?.$ref
    ? node.$ref
        .split('/')
        .slice(1)
        .reduce((parent, key) => parent[key], contract)
    : node;

function listIdInputs({ parameters = [], requestBody }) {
  const bodySchema = resolveReference(requestBody?.content['application/json']?.schema);
  const parameterNames = parameters.map((parameter) => resolveReference(parameter).name);
  return [...parameterNames, ...Object.keys(bodySchema?.properties ?? {})].filter((name) =>
    ID_INPUT_PATTERN.test(name),
  );
}

const idInputCases = privateOperations.flatMap((operation) =>
  listIdInputs(operation).map((inputName) => [`${operation.operationId}.${inputName}`, operation]),
);

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test.each(privateOperations)(
  '$operationId returns 401 without a token',
  async ({ method, path }) => {
    const { body } = await server.api[method](path.replace(/{\w+}/g, '1'));
    expect(body).toMatchObject({ status: 401, code: 'invalid_session' });
  },
);

/** Creates a trader who owns one resource of every kind, and returns the ids. */
async function createOwnedResources(market) {
  const owner = await server.createTestUser({ pin: PIN, balances: { USDT: '60000' } });
  const getFirstId = async (path) => (await listItems(owner, path))[0].id;
  const filledOrder = await placeOrder(owner, {
    symbol: market.futuresSymbol,
    side: 'buy',
    qty: '0.001',
    leverage: 2,
  });
  const openOrder = await placeOrder(owner, {
    symbol: market.spotSymbol,
    side: 'buy',
    price: '10000',
    qty: '0.01',
  });
  const quote = await readBody(
    owner.api
      .post('/convert/quote')
      .send({ fromAsset: 'USDT', toAsset: market.base, fromAmount: '10' }),
  );
  await readBody(owner.api.post('/convert/execute').send({ quoteId: quote.id }));
  const withdrawal = await withdrawUsdt(server, owner, { amount: '50000' });
  const supportRequest = await openSupportRequest(owner);
  return {
    device: await getFirstId('/devices'),
    passkey: (await registerPasskey(server, owner)).id,
    upload: await uploadTestImage(owner),
    openOrder: openOrder.id,
    filledOrder: filledOrder.id,
    position: await getFirstId('/positions'),
    quote: quote.id,
    ledgerEntry: await getFirstId('/ledger-entries'),
    transfer: withdrawal.transfer.id,
    withdrawalIntent: withdrawal.intentId,
    supportRequest: supportRequest.id,
    supportMessage: await getFirstId(`/support-requests/${supportRequest.id}/messages`),
  };
}

/** Builds, by `<operationId>.<input>`, a request that is valid except that the input is one of `ids`. */
function buildForeignRequests({ ids, market, applicant, ownIds }) {
  const supportRequest = { category: 'other', subject: 'Subject', description: 'Description' };
  const message = { clientMessageId: randomUUID(), text: 'Text' };
  const closingOrder = {
    clientOrderId: randomUUID(),
    symbol: market.futuresSymbol,
    side: 'sell',
    type: 'market',
    qty: '0.001',
  };
  const verification = {
    legalName: 'Test Trader',
    dateOfBirth: '1990-04-09',
    country: 'PT',
    documentUploadId: ownIds.upload,
    selfieUploadId: ownIds.upload,
  };
  const readMark = { id: ids.supportRequest, body: { messageId: ids.supportMessage } };
  return {
    'deleteDevice.id': { id: ids.device },
    'deletePasskey.id': { id: ids.passkey },
    'getUpload.id': { id: ids.upload },
    'submitVerification.documentUploadId': {
      sender: applicant,
      body: { ...verification, documentUploadId: ids.upload },
    },
    'submitVerification.selfieUploadId': {
      sender: applicant,
      body: { ...verification, selfieUploadId: ids.upload },
    },
    'getOrder.id': { id: ids.openOrder },
    'amendOrder.id': { id: ids.openOrder, body: { price: '11000' } },
    'cancelOrder.id': { id: ids.openOrder },
    'placeOrder.positionId': { body: { ...closingOrder, positionId: ids.position } },
    'listOrders.positionId': { query: { positionId: ids.position } },
    'listFills.orderId': { query: { orderId: ids.filledOrder } },
    'getPosition.id': { id: ids.position },
    'updatePosition.id': { id: ids.position, body: { tp: '70000' } },
    'executeQuote.quoteId': { body: { quoteId: ids.quote } },
    'getConversion.id': { id: ids.quote },
    'getLedgerEntry.id': { id: ids.ledgerEntry },
    'getTransfer.id': { id: ids.transfer },
    'cancelWithdrawal.id': { id: ids.transfer },
    'confirmWithdrawal.intentId': {
      body: { intentId: ids.withdrawalIntent, code: '000000', pin: PIN },
    },
    'createSupportRequest.attachments': { body: { ...supportRequest, attachments: [ids.upload] } },
    'createSupportRequest.reference': {
      body: { ...supportRequest, reference: { type: 'order', id: ids.openOrder } },
    },
    'getSupportRequest.id': { id: ids.supportRequest },
    'listSupportMessages.id': { id: ids.supportRequest },
    'sendSupportMessage.id': { id: ids.supportRequest, body: message },
    'sendSupportMessage.attachments': {
      id: ownIds.supportRequest,
      body: { ...message, attachments: [ids.upload] },
    },
    'markSupportRequestRead.id': readMark,
    'markSupportRequestRead.messageId': readMark,
    'resolveSupportRequest.id': { id: ids.supportRequest },
  };
}

describe("another user's id", () => {
  let trader;
  let requestsByInput;

  beforeAll(async () => {
    const market = await createTestMarket(server, { price: '64000' });
    const applicant = await server.createTestUser({ kycStatus: 'none' });
    trader = await server.createTestUser({ pin: PIN, balances: { USDT: '60000' } });
    const ownIds = {
      upload: await uploadTestImage(applicant),
      supportRequest: (await openSupportRequest(trader)).id,
    };
    requestsByInput = buildForeignRequests({
      ids: await createOwnedResources(market),
      market,
      applicant,
      ownIds,
    });
  });

  test.each(idInputCases)('in %s finds nothing', async (input, { method, path }) => {
    expect(Object.keys(requestsByInput), 'buildForeignRequests must cover each id input').toContain(
      input,
    );
    const { sender = trader, id, query, body } = requestsByInput[input];

    const response = await sender.api[method](path.replace('{id}', id))
      .query(query ?? {})
      .send(body);

    // A filter gives an empty list; any other input gives 404.
    expect(response.body).toMatchObject(query ? { items: [] } : { status: 404 });
  });
});
