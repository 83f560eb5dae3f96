import { randomUUID } from 'node:crypto';
import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { mountRoutes } from '../../src/http/mountRoutes.js';
import { createLogger } from '../../src/logger.js';

const ORDER = {
  clientOrderId: randomUUID(),
  symbol: 'BTC-USDT',
  side: 'buy',
  type: 'market',
  qty: '1',
};

const admitAll = (request, response, next) => next();

function createApi(handlers = {}, { validateResponses = false } = {}) {
  const app = express();
  mountRoutes(app, {
    config: { validateResponses },
    logger: createLogger({ logLevel: 'silent' }),
    services: { auth: { authenticate: async () => ({}) } },
    admissionControl: { admitRequest: admitAll, admitUpload: admitAll },
    handlers,
    routers: [],
  });
  return supertest(app);
}

const api = createApi({ listOrders: ({ query }) => query });

test('a query parameter reaches the handler in its declared type', async () => {
  await api.get('/orders?limit=7&cursor=12').expect(200, { limit: 7, cursor: '12' });
});

test('an omitted query parameter takes its default', async () => {
  await api.get('/orders').expect(200, { limit: 50 });
});

test('a list that comes whole ignores paging parameters', async () => {
  const list = { items: [], nextCursor: null };
  await createApi({ listBalances: () => list })
    .get('/balances?limit=500')
    .expect(200, list);
});

test.each([
  ['/orders?limit=501', 'query/limit must be <= 500'],
  ['/orders?limit=1e999', 'query/limit must be <= 500'],
  ['/orders?limit=', 'query/limit must be integer'],
  ['/orders?limit=1&limit=2', 'query/limit must be integer'],
  ['/orders?userId=1', 'query must NOT have additional properties: userId'],
  ['/orders?kind=option', 'query/kind must be equal to one of the allowed values: spot, futures'],
  ['/portfolio', "query must have required property 'since'"],
  ['/portfolio?since=today', 'query/since must match format "date-time"'],
  ['/orders/first', 'path/id must match pattern'],
  ['/orders/007', 'path/id must match pattern'],
])('GET %s returns 400 and names the cause', async (url, expectedDetail) => {
  const { body } = await api.get(url).expect(400);
  expect(body.detail).toContain(expectedDetail);
});

test('a JSON number is not accepted as a decimal string', async () => {
  const { body } = await api.post('/orders').send({ ...ORDER, qty: 0.1 });
  expect(body).toMatchObject({ code: 'invalid_request', detail: 'body/qty must be string' });
});

test('a body of another media type returns 415', async () => {
  await api.post('/orders').type('form').send(ORDER).expect(415);
});

test('a truncated multipart body returns 400', async () => {
  await api.post('/uploads').type('multipart/form-data; boundary=x').send('--x\r\n').expect(400);
});

test('an undeclared method returns 405 with the declared ones', async () => {
  await api.put('/fills').expect(405).expect('Allow', 'GET');
});

test('with validateResponses, a result outside the contract returns 500', async () => {
  const validatingApi = createApi(
    { listOrders: () => ({ items: 1 }) },
    { validateResponses: true },
  );
  await validatingApi.get('/orders').expect(500);
});

test("GET /health/live accepts the cache-busting parameter of a phone's probe", async () => {
  const response = await createApi({ getLiveness() {} }).get('/health/live?_=1799526000000');
  expect(response.status).toBe(204);
});

test.each([
  ['get', '/orders'],
  ['post', '/auth/verify'],
])('the response to %s %s may not be cached', async (method, path) => {
  await api[method](path).expect('Cache-Control', 'no-store');
});
